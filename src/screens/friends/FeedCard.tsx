import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicRun } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Figure } from '../../components/Figure';
import { IconChip } from '../../components/IconChip';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { SPORT_ICONS } from '../../components/run/SportPicker';
import { Touchable } from '../../components/Touchable';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';
import { formatDistance, formatSpeed } from '../../utils/formatMeasurement';
import { formatDuration } from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';

const THUMBNAIL_SIZE = 124;

export const FeedCard = memo(function FeedCard({ run }: { run: PublicRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const units = useUnits();
  const { formatDateTime } = useRunDates();

  return (
    <Touchable
      onPress={() => navigation.navigate('PublicRun', { remoteId: run.remoteId })}
      style={styles.card}
    >
      <View style={styles.line}>
        <Avatar name={run.ownerName} />
        <View style={styles.rider}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {run.ownerName}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {joinDetails(formatDateTime(run), run.spotName)}
          </AppText>
        </View>
        <View role="img" aria-label={t(`common.sports.${run.sport}`)}>
          <IconChip icon={SPORT_ICONS[run.sport]} tone="info" />
        </View>
      </View>
      <View style={styles.line}>
        <View style={styles.summary}>
          <AppText variant="button" numberOfLines={2}>
            {run.name}
          </AppText>
          <Figure
            label={t('common.figures.topSpeed')}
            variant="largeFigure"
            color="accent"
            {...formatSpeed(run.maxSpeedMps, units)}
          />
          <View style={styles.figures}>
            <Figure label={t('common.figures.time')} value={formatDuration(run.movingTimeS)} />
            <Figure
              label={t('common.figures.distance')}
              {...formatDistance(run.distanceM, units)}
            />
          </View>
        </View>
        <RouteThumbnail coordinates={decodeThumbnail(run.thumbnail)} size={THUMBNAIL_SIZE} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rider: { flex: 1, gap: 2 },
  summary: { flex: 1, gap: SPACING.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, rowGap: SPACING.sm },
});
