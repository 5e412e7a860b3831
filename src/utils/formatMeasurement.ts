import {
  convertDistance,
  convertKmhToMps,
  convertLength,
  convertSpeed,
  type UnitSystem,
} from '../domain/units';
import { i18n } from '../i18n';

/** A formatted quantity. `text` is `value` and `unit` joined for use in a sentence. */
export interface Measurement {
  value: string;
  unit: string;
  text: string;
}

type FractionDigitCount = 0 | 1 | 2;

const NUMBER_FORMATS = [0, 1, 2].map(
  (digitCount) =>
    new Intl.NumberFormat('en', {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    }),
);

export function formatNumber(value: number, digitCount: FractionDigitCount = 0): string {
  return NUMBER_FORMATS[digitCount].format(value);
}

function createMeasurement(value: string, unit: string): Measurement {
  return { value, unit, text: `${value} ${unit}` };
}

export function formatSpeed(
  speedMps: number,
  units: UnitSystem,
  digitCount: FractionDigitCount = 1,
): Measurement {
  const value = formatNumber(convertSpeed(speedMps, units), digitCount);
  return createMeasurement(value, i18n.t(`common.units.${units}.speed`));
}

/** Thresholds are whole km/h, so only mph needs a fraction digit. */
export function formatThresholdSpeed(speedKmh: number, units: UnitSystem): Measurement {
  return formatSpeed(convertKmhToMps(speedKmh), units, units === 'metric' ? 0 : 1);
}

export function formatDistance(
  distanceM: number,
  units: UnitSystem,
  digitCount: FractionDigitCount = 2,
): Measurement {
  const value = formatNumber(convertDistance(distanceM, units), digitCount);
  return createMeasurement(value, i18n.t(`common.units.${units}.distance`));
}

/** Formats an altitude, drop or accuracy radius. */
export function formatLength(lengthM: number, units: UnitSystem): Measurement {
  const value = formatNumber(convertLength(lengthM, units));
  return createMeasurement(value, i18n.t(`common.units.${units}.length`));
}
