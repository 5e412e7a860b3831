import { TEXT_LIMITS } from '../limits';
import { normalizeFixes } from '../recorder/fixValidation';
import { isTooShort } from '../recorder/runPoints';
import { SPORTS } from '../run';
import { EXPORT_MARKER_ELEMENT, type GpxRun } from './gpxRun';
import { parseName, parseNumber } from './gpxValues';
import type { GpxTrack } from './parseGpx';

const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

function parseUtcOffset(text: string | undefined): number {
  const minutes = Math.round(parseNumber(text) ?? 0);
  return Math.abs(minutes) <= MAX_UTC_OFFSET_MINUTES ? minutes : 0;
}

/**
 * The run that this app exported as `track`. Null for another app's track, and for an export that
 * was edited into points that the recorder could not have saved.
 */
export function restoreRun({ fields, points }: GpxTrack): GpxRun | null {
  if (!fields.has(EXPORT_MARKER_ELEMENT)) return null;

  const fixes = normalizeFixes(points);
  const isInTimeOrder = points.every(({ t }, index) => index === 0 || t > points[index - 1].t);
  if (fixes.length < points.length || !isInTimeOrder || isTooShort(points)) return null;

  const countryCode = fields.get('countryCode') ?? '';
  return {
    name: parseName(fields.get('name'), TEXT_LIMITS.runName),
    sport: SPORTS.find((sport) => sport === fields.get('type')) ?? null,
    mode: fields.get('mode') === 'manual' ? 'manual' : 'auto',
    utcOffsetMinutes: parseUtcOffset(fields.get('utcOffsetMinutes')),
    spotName: parseName(fields.get('spotName'), TEXT_LIMITS.spotName),
    countryCode: COUNTRY_CODE_PATTERN.test(countryCode) ? countryCode : null,
    points: fixes.map((fix, index) => ({ ...fix, segment: points[index].segment })),
  };
}
