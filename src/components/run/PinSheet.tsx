import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPinTitle } from './pinMarkers';
import type { Pin } from '../../domain/run';
import { useUnits } from '../../hooks/useSettings';
import { SPACING } from '../../theme';
import { formatDistance, formatSpeed } from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';
import { Button } from '../Button';
import { Figure, FigureRow } from '../Figure';
import { Sheet } from '../overlays/Sheet';

interface PinSheetProps {
  pins: readonly Pin[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PinSheet({ pins, index, onIndexChange, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const pin = pins[index];

  return (
    <Sheet title={getPinTitle(pins, index, units)} hasBackdrop={false} onClose={onClose}>
      <FigureRow>
        <Figure
          label={t('common.figures.topSpeed')}
          color="accent"
          {...formatSpeed(pin.maxSpeedSoFarMps, units)}
        />
        <Figure label={t('common.figures.average')} {...formatSpeed(pin.avgSpeedSoFarMps, units)} />
        <Figure label={t('common.figures.distance')} {...formatDistance(pin.cumDistanceM, units)} />
        <Figure label={t('common.figures.time')} value={formatDuration(pin.elapsedS)} />
      </FigureRow>
      <View style={styles.actions}>
        <Button
          label={t('runs.pins.previous')}
          variant="secondary"
          isDisabled={index === 0}
          onPress={() => onIndexChange(index - 1)}
          style={styles.action}
        />
        <Button
          label={t('runs.pins.next')}
          variant="secondary"
          isDisabled={index === pins.length - 1}
          onPress={() => onIndexChange(index + 1)}
          style={styles.action}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.lg },
  action: { flex: 1 },
});
