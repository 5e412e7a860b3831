import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Papa from 'papaparse';

import { buildPhaseTrack } from '../../simulator/phaseTrack';

const directory = mkdtempSync(join(tmpdir(), 'dropline-compare-'));

/** 200 m north, then 200 m east. */
function writeTrackFile(speedKmh: number) {
  const leg = { speedKmh, durationS: 720 / speedKmh };
  const rows = buildPhaseTrack([leg, { ...leg, headingDegrees: 90 }]).map((fix) => ({
    timestamp_ms: fix.t,
    lat: fix.lat,
    lng: fix.lng,
    altitude_m: fix.altitudeM,
    speed_mps: fix.speedMps,
    accuracy_m: fix.accuracyM,
  }));
  const path = join(directory, `${speedKmh}.csv`);
  writeFileSync(path, Papa.unparse(rows));
  return path;
}

function runCompare(...paths: string[]) {
  const args = ['--import', 'tsx', join(__dirname, '../compare.ts'), ...paths];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

afterAll(() => rmSync(directory, { recursive: true }));

it('prints the comparison as JSON', () => {
  const timestampMs = expect.any(Number);

  const { stdout } = runCompare(writeTrackFile(45), writeTrackFile(36));

  expect(JSON.parse(stdout)).toEqual({
    overlapRatio: 1,
    timeDifferenceS: -8,
    matches: Array(33).fill({ baseTimestampMs: timestampMs, otherTimestampMs: timestampMs }),
    sectors: Array(8).fill({
      startTimestampMs: timestampMs,
      endTimestampMs: timestampMs,
      outcome: 'faster',
    }),
    corners: [
      {
        apexTimestampMs: timestampMs,
        turnDirection: 'right',
        timeDifferenceS: expect.closeTo(-0.6, 1),
      },
    ],
  });
});

it.each([
  ['a single file', [36], /^Usage: .*\n$/],
  ['a file that records no run', [36, 4], /^.*4\.csv: no run was recorded.*\n$/],
])('exits with status 1 and one line on stderr for %s', (_, speedsKmh, message) => {
  const { status, stderr } = runCompare(...speedsKmh.map(writeTrackFile));

  expect(status).toBe(1);
  expect(stderr).toMatch(message);
});
