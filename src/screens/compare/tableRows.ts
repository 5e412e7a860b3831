import type { RunPair } from './comparedRun';
import { formatGap, type Difference } from './formatDifference';
import type { Corner } from '../../domain/comparison/types';
import { convertDistance, convertSpeed, type UnitSystem } from '../../domain/units';
import { i18n } from '../../i18n';
import { formatNumber } from '../../utils/formatMeasurement';
import { formatPreciseDuration } from '../../utils/formatTime';

export interface TableRow {
  label: string;
  base: string;
  other: string;
  difference: Difference;
}

interface Quantity {
  digitCount: 1 | 2;
  /** The sign of a difference that favours the base; 0 when neither does. */
  betterSign: -1 | 0 | 1;
  formatValue?: (value: number) => string;
  formatMagnitude?: (magnitude: number) => string;
}

const TIME: Quantity = {
  digitCount: 1,
  betterSign: -1,
  formatValue: formatPreciseDuration,
  formatMagnitude: formatGap,
};
const SPEED: Quantity = { digitCount: 1, betterSign: 1 };
const DISTANCE: Quantity = { digitCount: 2, betterSign: 0 };

/** Rounds before subtracting, so that the three figures of a row add up. */
function createRow(label: string, values: [number, number], quantity: Quantity): TableRow {
  const {
    digitCount,
    betterSign,
    formatValue = (value: number): string => formatNumber(value, digitCount),
    formatMagnitude = formatValue,
  } = quantity;
  const [base, other] = values.map((value) => Number(value.toFixed(digitCount)));
  const sign = Math.sign(base - other);
  const magnitude = formatMagnitude(Math.abs(base - other));

  const difference: Difference = { text: magnitude, tone: 'textMuted' };
  if (sign !== 0) difference.text = `${sign < 0 ? '−' : '+'}${magnitude}`;
  if (sign * betterSign !== 0) difference.tone = sign === betterSign ? 'positive' : 'negative';
  return { label, base: formatValue(base), other: formatValue(other), difference };
}

function createSpeedRow(
  labelKey: 'topSpeed' | 'averageSpeed' | 'entrySpeed' | 'minSpeed' | 'exitSpeed',
  baseMps: number,
  otherMps: number,
  units: UnitSystem,
): TableRow {
  const label = i18n.t(`compare.table.${labelKey}`, {
    unit: i18n.t(`common.units.${units}.speed`),
  });
  return createRow(label, [convertSpeed(baseMps, units), convertSpeed(otherMps, units)], SPEED);
}

export function createTotalsRows({ base, other }: RunPair, units: UnitSystem): TableRow[] {
  return [
    createRow(i18n.t('common.figures.time'), [base.movingTimeS, other.movingTimeS], TIME),
    createSpeedRow('topSpeed', base.maxSpeedMps, other.maxSpeedMps, units),
    createSpeedRow('averageSpeed', base.avgSpeedMps, other.avgSpeedMps, units),
    createRow(
      i18n.t('compare.table.distance', { unit: i18n.t(`common.units.${units}.distance`) }),
      [convertDistance(base.distanceM, units), convertDistance(other.distanceM, units)],
      DISTANCE,
    ),
  ];
}

export function createCornerRows(
  { baseSpeeds, otherSpeeds }: Corner,
  units: UnitSystem,
): TableRow[] {
  return [
    createSpeedRow('entrySpeed', baseSpeeds.entrySpeedMps, otherSpeeds.entrySpeedMps, units),
    createSpeedRow('minSpeed', baseSpeeds.minSpeedMps, otherSpeeds.minSpeedMps, units),
    createSpeedRow('exitSpeed', baseSpeeds.exitSpeedMps, otherSpeeds.exitSpeedMps, units),
  ];
}
