import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildPhaseTrack } from '../../simulator/phaseTrack';
import { descendBy } from '../../testing/trackPhases';

const directory = mkdtempSync(join(tmpdir(), 'dropline-replay-'));
const csvPath = join(directory, 'ride.csv');

function runReplay(...args: string[]) {
  const scriptPath = join(__dirname, '../replay.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...args], {
    encoding: 'utf8',
  });
}

beforeAll(() => {
  const rows = buildPhaseTrack([descendBy(60)]).map((fix) =>
    [fix.t, fix.lat, fix.lng, fix.altitudeM, fix.speedMps, fix.accuracyM].join(),
  );
  writeFileSync(
    csvPath,
    ['timestamp_ms,lat,lng,altitude_m,speed_mps,accuracy_m', ...rows].join('\n'),
  );
});

afterAll(() => rmSync(directory, { recursive: true }));

it('prints the runs as JSON', () => {
  expect(JSON.parse(runReplay(csvPath, '--mode', 'auto').stdout)).toEqual([
    {
      startedAt: '2026-06-13T07:12:00.000Z',
      endedAt: '2026-06-13T07:13:00.000Z',
      distanceM: expect.closeTo(600),
      movingTimeS: 60,
      maxSpeedMps: 10,
      avgSpeedMps: expect.closeTo(10),
      verticalDropM: 60,
      segmentCount: 1,
      pinCount: 4,
    },
  ]);
});

it.each([
  ['a missing file', ['absent.csv', '--mode', 'auto'], /^absent.csv: ENOENT.*\n$/],
  ['an unknown mode', [csvPath, '--mode', 'fast'], /^--mode must be auto or manual, not "fast"\n$/],
  [
    '--auto-rearm in manual mode',
    [csvPath, '--mode', 'manual', '--auto-rearm'],
    /^--auto-rearm requires --mode auto\n$/,
  ],
])('exits with status 1 and one line on stderr for %s', (_, args, message) => {
  expect(runReplay(...args)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
