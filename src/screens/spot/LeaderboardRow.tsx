import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatResult, type Ranking } from './formatResult';
import type { LeaderboardEntry } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRunDates } from '../../hooks/useRunDates';
import { useSession } from '../../hooks/useSession';
import { useUnits } from '../../hooks/useSettings';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { createStylesHook, SPACING, type ColorName } from '../../theme';
import { formatNumber } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

const MEDAL_COLORS: ColorName[] = ['gold', 'silver', 'bronze'];

function Rank({ rank }: { rank: number }): ReactElement {
  return rank <= MEDAL_COLORS.length ? (
    <Icon name="medal" size={20} color={MEDAL_COLORS[rank - 1]} />
  ) : (
    <AppText variant="button" color="textMuted">
      {formatNumber(rank)}
    </AppText>
  );
}

interface LeaderboardRowProps extends Ranking {
  entry: LeaderboardEntry;
  hasAvatar: boolean;
}

export const LeaderboardRow = memo(function LeaderboardRow({
  entry,
  hasAvatar,
  ...ranking
}: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const styles = useStyles();
  const units = useUnits();
  const { account } = useSession();
  const { formatShortDate } = useRunDates();

  const { rank, run } = entry;
  const isOwn = run.ownerUid === account?.uid;
  const { value, unit, gap } = formatResult(entry, ranking, units);
  const details = joinDetails(t(`common.sports.${run.sport}`), formatShortDate(run));
  const accessibilityLabel = joinDetails(
    t('spots.leaderboard.rank', { rank }),
    isOwn ? t('spots.leaderboard.you') : run.ownerName,
    unit ? `${value} ${unit}` : value,
    gap,
    details,
  );

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('PublicRun', { remoteId: run.remoteId })}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={styles.rank}>
        <Rank rank={rank} />
      </View>
      {hasAvatar && <Avatar name={run.ownerName} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.rider}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {run.ownerName}
            </AppText>
            {isOwn && <Badge label={t('spots.leaderboard.you')} />}
          </View>
          <View style={styles.measurement}>
            <AppText variant="figure">{value}</AppText>
            {unit && (
              <AppText variant="captionStrong" color="textMuted">
                {unit}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" color="textMuted" numberOfLines={1} style={styles.details}>
            {details}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {gap}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.md },
  // Weaker than the accent tint, so that the badge on it keeps a contrast of 4.5:1.
  ownRow: { backgroundColor: `${colors.accentFill}14` },
  rank: { minWidth: 26, alignItems: 'center' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rider: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  details: { flex: 1 },
  measurement: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
}));
