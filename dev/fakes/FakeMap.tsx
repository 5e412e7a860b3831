import { range } from 'd3-array';
import { curveBasis, line } from 'd3-shape';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RoutePlot } from '../../src/components/map/RoutePlot';
import type { CapturableMapProps, MapProps } from '../../src/components/map/types';
import { useTheme } from '../../src/theme';

const BACKDROP_SIZE = 400;
const SATELLITE_COLOR = '#1C2E22';
const TILE_LOAD_DELAY_MS = 400;

const CONTOURS_PATH = range(0, BACKDROP_SIZE + 1, 26)
  .map((baseY) =>
    range(-40, BACKDROP_SIZE + 80, 40).map((x): [number, number] => [
      x,
      baseY + 13 * Math.sin(x / 52 + baseY / 70) + 7 * Math.sin(x / 31 - baseY / 45),
    ]),
  )
  .map((points) => line().curve(curveBasis)(points))
  .join(' ');

/** The route plot on decorative contours, which mark where the Google map's tiles go. */
export function FakeMap(props: MapProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = props.mapType === 'satellite' ? SATELLITE_COLOR : colors.mapBackground;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BACKDROP_SIZE} ${BACKDROP_SIZE}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={CONTOURS_PATH} fill="none" stroke={colors.textMuted} strokeOpacity={0.14} />
      </Svg>
      <RoutePlot {...props} />
    </View>
  );
}

export function FakeCapturableMap({
  onCaptureReady,
  ...mapProps
}: CapturableMapProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(onCaptureReady, TILE_LOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onCaptureReady]);
  return <FakeMap {...mapProps} />;
}
