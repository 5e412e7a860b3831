import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RunRow } from '../../components/run/RunRow';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import type { ImportCandidate } from '../../services/gpx/gpxImport';
import { createStylesHook, RADIUS } from '../../theme';
import { formatDistance, formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

const CHECKBOX_SIZE = 24;

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function CandidateRow({ candidate, isSelected, onToggle }: CandidateRowProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { formatShortDate, formatTime } = useRunDates();
  const distance = formatDistance(candidate.distanceM, units);

  return (
    <RunRow
      role="checkbox"
      aria-checked={isSelected}
      thumbnail={candidate.thumbnail}
      title={candidate.name}
      details={`${formatShortDate(candidate)}\n${joinDetails(formatTime(candidate), distance.text)}`}
      figure={formatSpeed(candidate.maxSpeedMps, units)}
      accessory={
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Icon name="check" size={11} color="onAccentFill" />}
        </View>
      }
      onPress={onToggle}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
}));
