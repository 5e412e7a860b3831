import type { ImageRequireSource } from 'react-native';

import { MARKER_SIZES } from './markerSizes';
import type { MarkerIcon } from './types';

/** A square image that is anchored at its centre. `size` is its side in points. */
interface MarkerImage {
  source: ImageRequireSource;
  size: number;
}

const ICON_SOURCES: Record<Extract<MarkerIcon, string>, ImageRequireSource> = {
  pin: require('../../../assets/markers/pin.png'),
  start: require('../../../assets/markers/start.png'),
  finish: require('../../../assets/markers/finish.png'),
  rider: require('../../../assets/markers/rider.png'),
  otherRider: require('../../../assets/markers/other-rider.png'),
  spot: require('../../../assets/markers/spot.png'),
};

// Metro bundles an asset only when its path is a string literal.
const CORNER_SOURCES: ImageRequireSource[] = [
  require('../../../assets/markers/corner-1.png'),
  require('../../../assets/markers/corner-2.png'),
  require('../../../assets/markers/corner-3.png'),
  require('../../../assets/markers/corner-4.png'),
  require('../../../assets/markers/corner-5.png'),
  require('../../../assets/markers/corner-6.png'),
  require('../../../assets/markers/corner-7.png'),
  require('../../../assets/markers/corner-8.png'),
  require('../../../assets/markers/corner-9.png'),
  require('../../../assets/markers/corner-10.png'),
  require('../../../assets/markers/corner-11.png'),
  require('../../../assets/markers/corner-12.png'),
  require('../../../assets/markers/corner-13.png'),
  require('../../../assets/markers/corner-14.png'),
  require('../../../assets/markers/corner-15.png'),
  require('../../../assets/markers/corner-16.png'),
  require('../../../assets/markers/corner-17.png'),
  require('../../../assets/markers/corner-18.png'),
  require('../../../assets/markers/corner-19.png'),
  require('../../../assets/markers/corner-20.png'),
  require('../../../assets/markers/corner-21.png'),
  require('../../../assets/markers/corner-22.png'),
  require('../../../assets/markers/corner-23.png'),
  require('../../../assets/markers/corner-24.png'),
  require('../../../assets/markers/corner-25.png'),
  require('../../../assets/markers/corner-26.png'),
  require('../../../assets/markers/corner-27.png'),
  require('../../../assets/markers/corner-28.png'),
  require('../../../assets/markers/corner-29.png'),
  require('../../../assets/markers/corner-30.png'),
  require('../../../assets/markers/corner-31.png'),
  require('../../../assets/markers/corner-32.png'),
  require('../../../assets/markers/corner-33.png'),
  require('../../../assets/markers/corner-34.png'),
  require('../../../assets/markers/corner-35.png'),
  require('../../../assets/markers/corner-36.png'),
  require('../../../assets/markers/corner-37.png'),
  require('../../../assets/markers/corner-38.png'),
  require('../../../assets/markers/corner-39.png'),
  require('../../../assets/markers/corner-40.png'),
  require('../../../assets/markers/corner-41.png'),
  require('../../../assets/markers/corner-42.png'),
  require('../../../assets/markers/corner-43.png'),
  require('../../../assets/markers/corner-44.png'),
  require('../../../assets/markers/corner-45.png'),
  require('../../../assets/markers/corner-46.png'),
  require('../../../assets/markers/corner-47.png'),
  require('../../../assets/markers/corner-48.png'),
  require('../../../assets/markers/corner-49.png'),
  require('../../../assets/markers/corner-50.png'),
];

/** A corner whose number has no image is drawn as a plain pin. */
export function getMarkerImage(icon: MarkerIcon): MarkerImage {
  if (typeof icon === 'string') return { source: ICON_SOURCES[icon], size: MARKER_SIZES[icon] };
  if (icon.cornerNumber > CORNER_SOURCES.length) return getMarkerImage('pin');
  return { source: CORNER_SOURCES[icon.cornerNumber - 1], size: MARKER_SIZES.corner };
}
