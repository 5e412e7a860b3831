import { bisector, extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { downsamplePoints, type ChartPoint } from './downsamplePoints';
import { SeriesPaths } from './SeriesPaths';
import type { Size } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme';

const MAX_SERIES_POINT_COUNT = 300;
const CURSOR_RADIUS = 5;
/** Space at each edge, so that the cursor's dot is never clipped. */
export const PLOT_INSET = CURSOR_RADIUS + 1;

export interface ChartSeries {
  /** At least one point, in ascending order of `x`. */
  points: readonly ChartPoint[];
  color: string;
  /** Fills between the line and this `y`, and includes it in the series' own scale. */
  baseline?: number;
  /** Draws the baseline, and the part of the series below it in this colour. */
  belowBaselineColor?: string;
  /** Values that the scale includes, so that it does not magnify noise. */
  minExtent?: readonly [number, number];
  strokeWidth?: number;
}

interface SeriesShape {
  scaleY: ScaleLinear<number, number>;
  linePath: string;
  areaPath: string | null;
  baselineY: number;
}

interface ChartPlotProps {
  series: readonly ChartSeries[];
  maxX: number;
  cursorX: number | null;
  size: Size;
}

const xBisector = bisector((point: ChartPoint) => point.x);

function computeShape(
  { points, baseline, minExtent }: ChartSeries,
  scaleX: ScaleLinear<number, number>,
  height: number,
): SeriesShape {
  const vertices = downsamplePoints(points, MAX_SERIES_POINT_COUNT);
  const [minY = 0, maxY = 0] = extent([
    baseline ?? NaN,
    ...(minExtent ?? []),
    ...vertices.map((point) => point.y),
  ]);
  const scaleY = scaleLinear([minY, maxY], [height - PLOT_INSET, PLOT_INSET]);
  const positions = vertices.map(({ x, y }): [number, number] => [scaleX(x), scaleY(y)]);
  return {
    scaleY,
    linePath: line()(positions) ?? '',
    areaPath: baseline === undefined ? null : area().y0(scaleY(baseline))(positions),
    baselineY: scaleY(baseline ?? minY),
  };
}

function getColorAt(
  { color, baseline = 0, belowBaselineColor = color }: ChartSeries,
  y: number,
): string {
  return y < baseline ? belowBaselineColor : color;
}

export function ChartPlot({ series, maxX, cursorX, size }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const scaleX = useMemo(
    () => scaleLinear([0, maxX], [PLOT_INSET, size.width - PLOT_INSET]),
    [maxX, size.width],
  );
  const shapes = useMemo(
    () => series.map((entry) => ({ ...entry, ...computeShape(entry, scaleX, size.height) })),
    [series, scaleX, size.height],
  );
  const mainShape = shapes[shapes.length - 1];
  const cursor =
    cursorX === null ? null : mainShape.points[xBisector.center(mainShape.points, cursorX)];

  return (
    <Svg {...size}>
      {shapes.map((shape, index) => (
        <SeriesPaths key={index} {...shape} size={size} />
      ))}
      {cursor && (
        <>
          <Line
            x1={scaleX(cursor.x)}
            x2={scaleX(cursor.x)}
            y2={size.height}
            stroke={colors.textMuted}
            strokeDasharray="3 3"
          />
          <Circle
            cx={scaleX(cursor.x)}
            cy={mainShape.scaleY(cursor.y)}
            r={CURSOR_RADIUS}
            fill={getColorAt(mainShape, cursor.y)}
            stroke={colors.text}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}
