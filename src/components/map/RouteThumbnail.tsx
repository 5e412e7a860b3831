import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { RouteLine } from './RouteLine';
import { createUniformPadding, fitViewport } from './viewport';
import type { Coordinate } from '../../domain/geo';
import { RADIUS, useTheme, type ColorName } from '../../theme';

const PADDING = createUniformPadding(9);

interface RouteThumbnailProps {
  coordinates: readonly Coordinate[];
  size?: number;
  color?: ColorName;
  hasBackground?: boolean;
}

export function RouteThumbnail({
  coordinates,
  size = 56,
  color = 'accent',
  hasBackground = true,
}: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const viewport = fitViewport(coordinates, { width: size, height: size }, PADDING);
  return (
    <View
      aria-hidden
      style={hasBackground && { borderRadius: RADIUS.tile, backgroundColor: colors.background }}
    >
      <Svg width={size} height={size}>
        <RouteLine
          coordinates={coordinates}
          color={colors[color]}
          width={hasBackground ? 2 : 3}
          viewport={viewport}
        />
      </Svg>
    </View>
  );
}
