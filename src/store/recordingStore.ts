import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinate } from '../domain/geo';
import { isSkippingClimb } from '../domain/recorder/endings';
import type { RecordingOutcome, RecordingSession } from '../domain/recorder/session';
import { getMovingTrack, type RecorderState } from '../domain/recorder/state';
import { EMPTY_TRACE, updateTrace } from '../domain/recorder/trace';
import { diffTracks, getTopSpeedMps, type Track } from '../domain/recorder/track';
import type { RecordingMode, Run } from '../domain/run';
import type { Thresholds } from '../domain/settings';

export interface DayProgress {
  /** Oldest first. */
  runIds: string[];
  runCount: number;
  verticalDropM: number | null;
}

interface RecorderSnapshot {
  status: RecorderState['status'];
  mode: RecordingMode | null;
  autoRearm: boolean;
  thresholds: Thresholds | null;
  speedMps: number;
  maxSpeedMps: number;
  distanceM: number;
  movingTimeS: number;
  /** Of the latest fix, also when it was rejected as inaccurate. */
  accuracyM: number | null;
  armedAtMs: number | null;
  lastFixReceivedAtMs: number | null;
  hasPoints: boolean;
  isSkippingClimb: boolean;
}

/** What the screens see of the recording service. An object keeps its identity until it changes. */
export interface RecordingSnapshot extends RecorderSnapshot {
  trace: Coordinate[];
  hasWriteFailed: boolean;
  day: DayProgress;
  /** Oldest first. */
  outcomes: RecordingOutcome[];
}

interface RecordingStore {
  store: StoreApi<RecordingSnapshot>;
  /** Mirrors `session` together with `changes` in one store update. */
  publishSession(session: RecordingSession, changes: Partial<RecordingSnapshot>): void;
}

const IDLE_SNAPSHOT: RecorderSnapshot = {
  status: 'idle',
  mode: null,
  autoRearm: false,
  thresholds: null,
  speedMps: 0,
  maxSpeedMps: 0,
  distanceM: 0,
  movingTimeS: 0,
  accuracyM: null,
  armedAtMs: null,
  lastFixReceivedAtMs: null,
  hasPoints: false,
  isSkippingClimb: false,
};

export function computeDayProgress(runs: readonly Run[]): DayProgress {
  const dropsM = runs.flatMap((run) => run.verticalDropM ?? []);
  return {
    runIds: runs.map((run) => run.id),
    runCount: runs.length,
    verticalDropM: dropsM.length > 0 ? dropsM.reduce((sum, dropM) => sum + dropM) : null,
  };
}

function createSnapshot({ recorder, lastFixReceivedAtMs }: RecordingSession): RecorderSnapshot {
  if (recorder.status === 'idle') return IDLE_SNAPSHOT;

  const waiting: RecorderSnapshot = {
    ...IDLE_SNAPSHOT,
    ...recorder.config,
    status: 'waiting',
    speedMps: recorder.motion?.speedMps ?? 0,
    accuracyM: recorder.lastFix?.accuracyM ?? null,
    armedAtMs: recorder.armedAtMs,
    lastFixReceivedAtMs,
    isSkippingClimb: recorder.status !== 'interrupted' && isSkippingClimb(recorder),
  };
  const track = getMovingTrack(recorder);
  // A fast lift starts and discards a recording every 20 m of climb. The rider sees one wait.
  if (track === null || waiting.isSkippingClimb) return waiting;

  return {
    ...waiting,
    status: recorder.status,
    maxSpeedMps: getTopSpeedMps(track),
    distanceM: track.distanceM,
    movingTimeS: track.movingTimeS,
    hasPoints: true,
  };
}

export function createRecordingStore(): RecordingStore {
  let trace = EMPTY_TRACE;
  let tracedTrack: Track | null = null;
  const store = createStore<RecordingSnapshot>(() => ({
    ...IDLE_SNAPSHOT,
    trace: trace.vertices,
    hasWriteFailed: false,
    day: computeDayProgress([]),
    outcomes: [],
  }));

  return {
    store,

    publishSession(session, changes) {
      const { track } = session.recorder;
      if (track !== tracedTrack) trace = updateTrace(trace, diffTracks(tracedTrack, track));
      tracedTrack = track;
      store.setState({ ...createSnapshot(session), trace: trace.vertices, ...changes });
    },
  };
}
