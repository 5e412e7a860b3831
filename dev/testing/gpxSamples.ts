import type { Fix } from '../../src/domain/run';
import type { PickedFile } from '../../src/services/platformServices';
import { buildPhaseTrack } from '../simulator/phaseTrack';

/** A `<trk>` as another app writes it. `header` is the markup before its segment. */
export function formatSampleTrack(fixes: readonly Fix[], header = ''): string {
  const points = fixes.map(({ t, lat, lng, altitudeM, speedMps }) => {
    const elevation = altitudeM === null ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
    const speed =
      speedMps === null ? '' : `<extensions><speed>${speedMps.toFixed(2)}</speed></extensions>`;
    return `    <trkpt lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">
      ${elevation}<time>${new Date(t).toISOString()}</time>${speed}
    </trkpt>\n`;
  });
  return `  <trk>${header}<trkseg>\n${points.join('')}  </trkseg></trk>\n`;
}

export function formatSampleGpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1">
${body}</gpx>\n`;
}

/** Descents of 1,000 m and 200 m of drop at 10 m/s, each followed by a lift ride. */
export function buildLiftServedDay(descentCount: number): Fix[] {
  const lap = [
    { speedKmh: 0, durationS: 20 },
    { speedKmh: 36, durationS: 100, climbRateMps: -2, headingDegrees: 180 },
    { speedKmh: 0, durationS: 30 },
    { speedKmh: 18, durationS: 200, climbRateMps: 1, headingDegrees: 0 },
  ];
  return buildPhaseTrack(Array.from({ length: descentCount }, () => lap).flat());
}

export function createPickedFile(text: string, name = 'ride.gpx'): PickedFile {
  return { name, sizeBytes: new TextEncoder().encode(text).length, readText: async () => text };
}
