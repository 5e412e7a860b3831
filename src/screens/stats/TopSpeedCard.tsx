import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccentGradient } from '../../components/AccentGradient';
import { AppText } from '../../components/AppText';
import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { Touchable } from '../../components/Touchable';
import type { Run } from '../../domain/run';
import { useUnits } from '../../hooks/useSettings';
import { useOpenTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { RADIUS, SPACING } from '../../theme';
import { formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

/** Opens the fastest run, or the Record tab when the period has no run. */
export function TopSpeedCard({ run }: { run: Run | null }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const navigation = useRootNavigation();
  const openTab = useOpenTab();

  return (
    <Touchable
      onPress={() =>
        run ? navigation.navigate('RunDetail', { runId: run.id }) : openTab('Record')
      }
    >
      <AccentGradient style={styles.card}>
        <View style={styles.text}>
          <Figure
            label={t('common.figures.topSpeed')}
            variant="headlineFigure"
            color="onAccentFill"
            labelColor="onAccentFill"
            {...formatSpeed(run?.maxSpeedMps ?? 0, units)}
          />
          <View style={styles.link}>
            <AppText
              variant="secondaryStrong"
              color="onAccentFill"
              numberOfLines={1}
              style={styles.linkText}
            >
              {run ? joinDetails(run.name, run.spotName) : t('stats.noRuns')}
            </AppText>
            <Icon name="chevron-right" size={10} color="onAccentFill" />
          </View>
        </View>
        {run && (
          <RouteThumbnail
            coordinates={run.thumbnail}
            size={96}
            color="onAccentFill"
            hasBackground={false}
          />
        )}
      </AccentGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.lg },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  linkText: { flexShrink: 1 },
});
