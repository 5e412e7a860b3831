import { parseArgs } from 'node:util';

import { readTrackFile } from './readTrackFile';
import { runCommand } from './runCommand';
import { computePins } from '../../src/domain/pins';
import { replayFixes } from '../../src/domain/recorder/replay';
import type { Run, RunSummary, TrackPoint } from '../../src/domain/run';
import { computeRunSummary, splitSegments } from '../../src/domain/runSummary';

const USAGE = 'Usage: npm run -s replay -- FILE --mode auto|manual [--auto-rearm]';

interface RunReport extends RunSummary, Pick<Run, 'startedAt' | 'endedAt'> {
  segmentCount: number;
  pinCount: number;
}

function createRunReport(points: readonly TrackPoint[]): RunReport {
  return {
    startedAt: new Date(points[0].t).toISOString(),
    endedAt: new Date(points[points.length - 1].t).toISOString(),
    ...computeRunSummary(points),
    segmentCount: splitSegments(points).length,
    pinCount: computePins(points).length,
  };
}

runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      mode: { type: 'string', default: 'auto' },
      'auto-rearm': { type: 'boolean', default: false },
    },
  });
  const { mode, 'auto-rearm': autoRearm } = values;
  if (positionals.length !== 1) throw new Error(USAGE);
  if (mode !== 'auto' && mode !== 'manual') {
    throw new Error(`--mode must be auto or manual, not "${mode}"`);
  }
  if (autoRearm && mode !== 'auto') throw new Error('--auto-rearm requires --mode auto');

  return replayFixes(readTrackFile(positionals[0]), { mode, autoRearm }).map(createRunReport);
});
