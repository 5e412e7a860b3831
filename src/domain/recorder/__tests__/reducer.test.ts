import { buildPhaseTrack, type TrackPhase } from '../../../../dev/simulator/phaseTrack';
import { DEFAULT_START_TIMESTAMP_MS } from '../../../../dev/simulator/ride';
import {
  climbBy,
  descendBy,
  getTimeSpanS,
  rideFor,
  standFor,
} from '../../../../dev/testing/trackPhases';
import { DEFAULT_SETTINGS } from '../../settings';
import { reduceRecorder } from '../reducer';
import {
  createArmedState,
  type RecorderConfig,
  type RecorderState,
  type Transition,
} from '../state';

const HOUR_MS = 3_600_000;

function createWaitingState(config: Partial<RecorderConfig> = {}) {
  return createArmedState(
    { mode: 'auto', autoRearm: false, thresholds: DEFAULT_SETTINGS, ...config },
    DEFAULT_START_TIMESTAMP_MS,
  );
}

function reducePhases(state: RecorderState, phases: TrackPhase[], delayMs = 0) {
  const fixes = buildPhaseTrack(phases, { startTimestampMs: DEFAULT_START_TIMESTAMP_MS + delayMs });
  return reduceRecorder(state, { type: 'fixes', fixes });
}

function reduceTick(state: RecorderState, elapsedMs: number) {
  return reduceRecorder(state, {
    type: 'tick',
    timestampMs: DEFAULT_START_TIMESTAMP_MS + elapsedMs,
  });
}

function summarizeTransition({ state, outcomes }: Transition) {
  return [state.status, ...outcomes.map((outcome) => outcome.type)];
}

it('does not mutate its input state', () => {
  const { state } = reducePhases(createWaitingState(), [descendBy(10)]);
  const json = JSON.stringify(state);

  reducePhases(state, [descendBy(30), standFor(10)]);

  expect(JSON.stringify(state)).toBe(json);
});

it('ignores fixes from before it was armed', () => {
  const waiting = createWaitingState();

  expect(reducePhases(waiting, [rideFor(30)], -31_000).state).toBe(waiting);
});

it('discards the run on cancel', () => {
  const { state } = reducePhases(createWaitingState(), [rideFor(30)]);

  expect(summarizeTransition(reduceRecorder(state, { type: 'cancel' }))).toEqual(['idle']);
});

it('reports noDescent when Auto Stop is finished on a lift', () => {
  const { state } = reducePhases(createWaitingState(), [climbBy(35, 18)]);

  const transition = reduceRecorder(state, { type: 'finish' });

  expect(summarizeTransition(transition)).toEqual(['idle', 'noDescent']);
});

describe('too-short run', () => {
  it.each([
    ['under 20 m', rideFor(6, { speedKmh: 11 })],
    ['under 5 s', rideFor(3)],
  ])('returns to waiting after an automatic stop %s', (_, phase) => {
    const transition = reducePhases(createWaitingState(), [phase, standFor(6)]);

    expect(summarizeTransition(transition)).toEqual(['waiting', 'tooShort']);
  });

  it('returns to idle after finish', () => {
    const { state } = reducePhases(createWaitingState({ mode: 'manual' }), [rideFor(3)]);

    const transition = reduceRecorder(state, { type: 'finish' });

    expect(summarizeTransition(transition)).toEqual(['idle', 'tooShort']);
  });
});

describe('time limits', () => {
  it('finishes a run at 3 h', () => {
    const { state, outcomes } = reducePhases(createWaitingState(), [rideFor(10_810)]);

    expect(state.status).toBe('idle');
    expect(outcomes.map((outcome) => 'points' in outcome && getTimeSpanS(outcome.points))).toEqual([
      [0, 10_800],
    ]);
  });

  it('finishes a paused run at 3 h without further fixes', () => {
    const { state } = reducePhases(createWaitingState({ mode: 'manual' }), [
      rideFor(30),
      standFor(6),
    ]);

    expect(summarizeTransition(reduceTick(state, 3 * HOUR_MS + 1))).toEqual([
      'idle',
      'runFinished',
    ]);
  });

  it('keeps a day armed when one of its runs reaches 3 h', () => {
    const phases = [rideFor(10_801, { climbRateMps: -0.1 })];

    const transition = reducePhases(createWaitingState({ autoRearm: true }), phases);

    expect(summarizeTransition(transition)).toEqual(['waiting', 'runFinished']);
  });

  it('keeps waiting for 3 h', () => {
    expect(summarizeTransition(reduceTick(createWaitingState(), 3 * HOUR_MS))).toEqual(['waiting']);
  });

  it('disarms after over 3 h of waiting', () => {
    const transition = reducePhases(createWaitingState(), [standFor(1)], 3 * HOUR_MS);

    expect(summarizeTransition(transition)).toEqual(['idle', 'waitingTimedOut']);
  });

  it('ends a day after 12 h and saves its last run', () => {
    const state = [2, 4, 6, 8, 10, 11.9].reduce<RecorderState>(
      (previous, hour) => reducePhases(previous, [descendBy(10)], hour * HOUR_MS).state,
      createWaitingState({ autoRearm: true }),
    );

    const transition = reduceTick(state, 12 * HOUR_MS + 1);

    expect(summarizeTransition(transition)).toEqual(['idle', 'runFinished', 'dayEnded']);
  });
});
