import { parseTrackCsv } from './parseTrackCsv';
import { clearImplausibleAltitudes } from '../../src/domain/gpx/altitudePlausibility';
import { parseGpxFixes } from '../../src/domain/gpx/gpxFixes';
import type { Fix } from '../../src/domain/run';

/** Reads `text` as GPX when `fileName` ends in .gpx, and as CSV otherwise. */
export function parseTrackText(fileName: string, text: string): Fix[] {
  const fixes = /\.gpx$/i.test(fileName)
    ? parseGpxFixes(text)
    : clearImplausibleAltitudes(parseTrackCsv(text));
  if (fixes.length === 0) throw new Error('the file has no fixes');
  return fixes;
}
