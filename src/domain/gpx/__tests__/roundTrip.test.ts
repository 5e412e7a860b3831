import { gpx as convertToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';

import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { convertToTrackPoints } from '../../../../dev/simulator/ride';
import { wrapLongitude } from '../../geo';
import { SPORTS } from '../../run';
import { createDocumentSplitter } from '../documentSplitter';
import { findGpxRuns } from '../findGpxRuns';
import { formatGpxDocument, formatGpxTrack } from '../formatGpx';
import type { GpxRun } from '../gpxRun';
import { completeTask } from '../incrementalTask';

const RUN: GpxRun = {
  name: 'Forest line',
  sport: 'mountain_bike',
  mode: 'manual',
  utcOffsetMinutes: 120,
  spotName: 'Bormio',
  countryCode: 'IT',
  points: convertToTrackPoints(buildPhaseTrack([{ speedKmh: 36, durationS: 20 }])),
};

const formatRuns = (...runs: GpxRun[]) => formatGpxDocument(runs.map(formatGpxTrack));
const findRuns = (text: string) => completeTask(findGpxRuns(text));

const generateNumber = (min: number, max: number) =>
  fc.integer({ min: 1, max: 999_982 }).map((step) => min + ((max - min) * step) / 999_983);

const nameArbitrary = fc
  .string({
    unit: fc.oneof(
      fc.constantFrom('<', '&', '"', "'", ']]>', '&lt;', ' ', '👩‍👧'),
      fc.string({ unit: 'grapheme', maxLength: 1 }),
    ),
    maxLength: 10,
  })
  .map((name) => name.trim())
  .filter((name) => name !== '');

const sampleArbitrary = fc.record({
  speedMps: fc.option(generateNumber(0, 44)),
  accuracyM: fc.option(generateNumber(0, 30)),
  altitudeM: fc.option(generateNumber(-400, 8000)),
});

const pointsArbitrary = fc
  .record({
    startMs: fc.integer({ min: Date.UTC(2005, 0), max: Date.UTC(2040, 0) }),
    lat: generateNumber(-70, 70),
    lng: fc.oneof(generateNumber(-180, 180), fc.constantFrom(179.999, 1.2345678901234e-7)),
    segments: fc.array(fc.array(sampleArbitrary, { minLength: 7 }), { minLength: 1, maxLength: 4 }),
  })
  .map(({ startMs, lat, lng, segments }) =>
    segments
      .flatMap((samples, index) => samples.map((sample) => ({ ...sample, segment: index + 1 })))
      .map((sample, index) => ({
        ...sample,
        t: startMs + index * 1001,
        lat: lat + index * 0.0001,
        lng: wrapLongitude(lng + index * 0.0002),
      })),
  );

const runArbitrary = fc.record({
  name: nameArbitrary,
  sport: fc.constantFrom(...SPORTS),
  mode: fc.constantFrom('auto', 'manual'),
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  spotName: fc.option(nameArbitrary),
  countryCode: fc.constantFrom('IT', 'NO', null),
  points: pointsArbitrary,
});

describe('export, then import', () => {
  it('restores any run exactly', () => {
    const property = fc.property(runArbitrary, (run) => {
      expect(findRuns(formatRuns(run)).runs).toEqual([run]);
    });

    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  it('replaces a character that XML cannot hold with a space', () => {
    expect(formatRuns({ ...RUN, name: 'Forest\0line' })).toContain('<name>Forest line</name>');
  });

  it('writes a longitude near 0 without an exponent', () => {
    const points = RUN.points.map((point) => ({ ...point, lng: 5e-7 }));

    expect(formatRuns({ ...RUN, points })).toMatch(/lon="0\.000000\d+"/);
  });

  it('applies run detection to an export whose times were edited out of order', () => {
    const text = formatRuns({ ...RUN, points: [...RUN.points].reverse() });

    expect(findRuns(text).method).not.toBe('restored');
  });

  it('writes a file that another GPX library reads', () => {
    const { features } = convertToGeoJson(
      new DOMParser().parseFromString(formatRuns(RUN), 'text/xml'),
    );

    expect(features).toMatchObject([
      {
        properties: { name: 'Forest line' },
        geometry: {
          coordinates: RUN.points.map(({ lng, lat, altitudeM }) => [lng, lat, altitudeM]),
        },
      },
    ]);
  });
});

describe('createDocumentSplitter', () => {
  const multiByteRun = { ...RUN, name: '🏂'.repeat(60) };
  const twoRunSizeBytes = Buffer.byteLength(formatRuns(multiByteRun, multiByteRun));

  function countRunsPerDocument(maxSizeBytes: number) {
    const splitter = createDocumentSplitter(maxSizeBytes);
    return [...Array(3).fill(multiByteRun).map(splitter.addRun), splitter.finishDocument()]
      .filter((text) => text !== null)
      .map((text) => findRuns(text).runs.length);
  }

  it('fills a document up to exactly maxSizeBytes', () => {
    expect(countRunsPerDocument(twoRunSizeBytes)).toEqual([2, 1]);
  });

  it('starts a new document for a run that exceeds maxSizeBytes by one byte', () => {
    expect(countRunsPerDocument(twoRunSizeBytes - 1)).toEqual([1, 1, 1]);
  });
});
