import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicRunDetail } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconChip } from '../../components/IconChip';
import { Touchable } from '../../components/Touchable';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';

/** A public run's rank, which opens its spot. */
export function RankRow({ detail }: { detail: PublicRunDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { speedRank, spot } = detail;
  const rank = t('upload.public.rank', { rank: speedRank, runCount: spot.runCount });

  return (
    <Touchable
      aria-label={t('upload.public.openLeaderboard', { rank, spot: spot.name })}
      onPress={() => navigation.navigate('Spot', { spotId: spot.id })}
      style={styles.row}
    >
      <IconChip icon="medal" size={44} />
      <View style={styles.text}>
        <AppText variant="figure">{rank}</AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {t('upload.public.rankDescription', { spot: spot.name })}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textMuted" size={12} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1 },
});
