import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { RoutePlot } from './RoutePlot';
import type { MapProps } from './types';
import { useTheme } from '../../theme';

const GRID_SPACING = 20;

/** A map without tiles, for builds without a Google Maps key and for the offline share card. */
export function RoutePlotMap(props: MapProps): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapBackground }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={GRID_SPACING}
            height={GRID_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle
              cx={GRID_SPACING / 2}
              cy={GRID_SPACING / 2}
              r={1}
              fill={colors.textMuted}
              opacity={0.25}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <RoutePlot {...props} />
    </View>
  );
}
