import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import type { Size } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme';

interface SolidPathsProps {
  linePath: string;
  areaPath: string | null;
  color: string;
  strokeWidth?: number;
}

interface SeriesPathsProps extends SolidPathsProps {
  belowBaselineColor?: string;
  /** In points from the top. */
  baselineY: number;
  size: Size;
}

function SolidPaths({ linePath, areaPath, color, strokeWidth = 2 }: SolidPathsProps): ReactElement {
  return (
    <>
      {areaPath !== null && <Path d={areaPath} fill={color} fillOpacity={0.16} />}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

export function SeriesPaths({
  belowBaselineColor,
  baselineY,
  size,
  ...paths
}: SeriesPathsProps): ReactElement {
  const { colors } = useTheme();
  const aboveId = useId();
  const belowId = useId();
  if (belowBaselineColor === undefined) return <SolidPaths {...paths} />;

  return (
    <>
      <Defs>
        <ClipPath id={aboveId}>
          <Rect width={size.width} height={baselineY} />
        </ClipPath>
        <ClipPath id={belowId}>
          <Rect y={baselineY} width={size.width} height={size.height - baselineY} />
        </ClipPath>
      </Defs>
      <Line x2={size.width} y1={baselineY} y2={baselineY} stroke={colors.border} />
      <G clipPath={`url(#${aboveId})`}>
        <SolidPaths {...paths} />
      </G>
      <G clipPath={`url(#${belowId})`}>
        <SolidPaths {...paths} color={belowBaselineColor} />
      </G>
    </>
  );
}
