import { buildPhaseTrack } from '../../../../dev/simulator/phaseTrack';
import { descendBy, getTimeSpanS } from '../../../../dev/testing/trackPhases';
import { feedReplay, finishReplay, replayFixes, startReplay, type ReplayOptions } from '../replay';

const ALL_DAY: ReplayOptions = { mode: 'auto', autoRearm: true };
const FIRST_DAY = buildPhaseTrack([descendBy(30)]);
const SECOND_DAY = FIRST_DAY.map((fix) => ({ ...fix, t: fix.t + 86_400_000 }));

it('returns no runs without fixes', () => {
  expect(replayFixes([], ALL_DAY)).toEqual([]);
});

it('joins fixes fed in chunks into one run', () => {
  const chunks = [FIRST_DAY.slice(0, 2), FIRST_DAY.slice(2)];

  const runs = finishReplay(chunks.reduce(feedReplay, startReplay(ALL_DAY)));

  expect(runs.map(getTimeSpanS)).toEqual([[0, 30]]);
});

it('ignores the fixes after the recorder disarms', () => {
  expect(replayFixes([...FIRST_DAY, ...SECOND_DAY], ALL_DAY).map(getTimeSpanS)).toEqual([[0, 30]]);
});

it('reads the ride after a stale fix from the day before', () => {
  const runs = replayFixes([FIRST_DAY[0], ...SECOND_DAY], ALL_DAY);

  expect(runs.map(getTimeSpanS)).toEqual([[86_400, 86_430]]);
});

it('reads every day with rearmsWhenIdle', () => {
  const runs = replayFixes([...FIRST_DAY, ...SECOND_DAY], { ...ALL_DAY, rearmsWhenIdle: true });

  expect(runs.map(getTimeSpanS)).toEqual([
    [0, 30],
    [86_400, 86_430],
  ]);
});
