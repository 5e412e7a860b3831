import { parseArgs } from 'node:util';

import { readTrackFile } from './readTrackFile';
import { runCommand } from './runCommand';
import { compareRuns } from '../../src/domain/comparison/compareRuns';
import { replayFixes } from '../../src/domain/recorder/replay';
import type { TrackPoint } from '../../src/domain/run';

const USAGE = 'Usage: npm run -s compare -- BASE_FILE OTHER_FILE';

function recordRun(path: string): TrackPoint[] {
  const runs = replayFixes(readTrackFile(path), { mode: 'manual', autoRearm: false });
  if (runs.length === 0) {
    throw new Error(`${path}: no run was recorded; the track is too slow or too short`);
  }
  return runs[0];
}

runCommand(() => {
  const { positionals: paths } = parseArgs({ allowPositionals: true });
  if (paths.length !== 2) throw new Error(USAGE);

  const comparison = compareRuns(recordRun(paths[0]), recordRun(paths[1]));
  return {
    overlapRatio: comparison.overlapRatio,
    timeDifferenceS: comparison.timeDifferenceS,
    matches: comparison.matches.map(({ baseTimestampMs, otherTimestampMs }) => ({
      baseTimestampMs,
      otherTimestampMs,
    })),
    sectors: comparison.sectors,
    corners: comparison.corners.map(({ apexTimestampMs, turnDirection, timeDifferenceS }) => ({
      apexTimestampMs,
      turnDirection,
      timeDifferenceS,
    })),
  };
});
