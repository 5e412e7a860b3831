import { bisector } from 'd3-array';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeGap } from './describeResult';
import { AppText } from '../../components/AppText';
import type { ChartSeries } from '../../components/chart/ChartPlot';
import { DistanceChart } from '../../components/chart/DistanceChart';
import type { PointMatch } from '../../domain/comparison/types';
import { useUnits } from '../../hooks/useSettings';
import { useTheme, type Theme } from '../../theme';

/** About the error of a matched time. */
const MIN_EXTENT_S = [-0.5, 0.5] as const;
/** The gap jumps about while the riders crawl through the first and last metres of a run. */
const END_MARGIN_M = 20;

const distanceBisector = bisector((match: PointMatch) => match.baseDistanceM);

interface GapChartProps {
  matches: readonly PointMatch[];
  cursor: PointMatch | null;
  onCursorChange: (cursor: PointMatch) => void;
}

function removeEndMargins(matches: readonly PointMatch[]): PointMatch[] {
  const last = matches[matches.length - 1];
  const innerMatches = matches.filter(
    ({ baseDistanceM }) =>
      Math.min(baseDistanceM, last.baseDistanceM - baseDistanceM) > END_MARGIN_M,
  );
  return [matches[0], ...innerMatches, last];
}

/** The line rises while the base run gains time. */
function createLeadSeries(matches: readonly PointMatch[], colors: Theme['colors']): ChartSeries {
  return {
    points: matches.map((match) => ({ x: match.baseDistanceM, y: -match.gapS })),
    color: colors.positive,
    belowBaselineColor: colors.negative,
    baseline: 0,
    minExtent: MIN_EXTENT_S,
  };
}

export function GapChart({
  matches: allMatches,
  cursor,
  onCursorChange,
}: GapChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const units = useUnits();
  const matches = useMemo(() => removeEndMargins(allMatches), [allMatches]);
  const series = useMemo(() => [createLeadSeries(matches, colors)], [matches, colors]);
  const cursorText = cursor ? describeGap(cursor, units) : t('compare.gap.hint');
  return (
    <>
      <DistanceChart
        label={t('compare.gap.label')}
        series={series}
        totalDistanceM={matches[matches.length - 1].baseDistanceM}
        cursorDistanceM={cursor?.baseDistanceM ?? null}
        cursorText={cursorText}
        onCursorChange={(distanceM) =>
          onCursorChange(matches[distanceBisector.center(matches, distanceM)])
        }
      />
      <AppText
        variant={cursor ? 'secondaryStrong' : 'secondary'}
        color={cursor ? 'text' : 'textMuted'}
        align="center"
      >
        {cursorText}
      </AppText>
    </>
  );
}
