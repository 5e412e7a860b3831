import { scaleLinear } from 'd3-scale';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const getDiameterForFrameHeight = scaleLinear([640, 900], [168, 272]).clamp(true);

/** Outer diameter of the Arm button and the waiting ring, which shrink on short screens. */
export function useDialDiameter(): number {
  return Math.round(getDiameterForFrameHeight(useSafeAreaFrame().height));
}
