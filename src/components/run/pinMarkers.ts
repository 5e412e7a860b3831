import type { Pin } from '../../domain/run';
import type { UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatDistance } from '../../utils/formatMeasurement';
import type { MapMarker } from '../map/types';

/** A long run shows every nth pin; the pin sheet still steps through all of them. */
const MAX_PIN_MARKER_COUNT = 40;

function getPinIcon(index: number, pinCount: number): 'start' | 'finish' | 'pin' {
  if (index === 0) return 'start';
  return index === pinCount - 1 ? 'finish' : 'pin';
}

export function getPinTitle(pins: readonly Pin[], index: number, units: UnitSystem): string {
  const icon = getPinIcon(index, pins.length);
  return icon === 'pin'
    ? i18n.t('runs.pins.title', { distance: formatDistance(pins[index].cumDistanceM, units).text })
    : i18n.t(`common.map.${icon}`);
}

export function createPinMarkers(
  pins: readonly Pin[],
  units: UnitSystem,
  onPress?: (index: number) => void,
): MapMarker[] {
  const stride = Math.ceil(pins.length / MAX_PIN_MARKER_COUNT);
  return pins
    .map((pin, index) => ({
      id: `pin-${index}`,
      coordinate: pin,
      icon: getPinIcon(index, pins.length),
      accessibilityLabel: getPinTitle(pins, index, units),
      onPress: onPress && ((): void => onPress(index)),
    }))
    .filter((marker, index) => marker.icon !== 'pin' || index % stride === 0);
}
