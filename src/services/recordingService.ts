import type { StoreApi } from 'zustand/vanilla';

import type { Clock, LocationProvider } from './platformServices';
import { createRecordingStorage, type RecordingStorageDependencies } from './recordingStorage';
import { reduceRecorder } from '../domain/recorder/reducer';
import { reduceSession, type FinishedRun, type RecordingSession } from '../domain/recorder/session';
import {
  isAcceptingFixes,
  type RecorderConfig,
  type RecorderEvent,
} from '../domain/recorder/state';
import type { Fix, Sport } from '../domain/run';
import {
  computeDayProgress,
  createRecordingStore,
  type DayProgress,
  type RecordingSnapshot,
} from '../store/recordingStore';

/** Android delivers the batches that it queued for a dead process 1 s after JavaScript starts. */
const QUEUED_BATCH_DELAY_MS = 2500;

export interface ArmOptions extends RecorderConfig {
  sport: Sport;
}

export interface RecordingServiceDependencies extends RecordingStorageDependencies {
  location: Pick<LocationProvider, 'startUpdates' | 'stopUpdates'>;
  clock: Clock;
  createUuid(): string;
  getNotification(): { title: string; body: string };
}

/** State changes are synchronous, so a batch of fixes and a command cannot interleave. */
export interface RecordingService {
  store: StoreApi<RecordingSnapshot>;
  /** Does nothing unless idle. Rejects, and is idle again, when location updates cannot start. */
  arm(options: ArmOptions): Promise<void>;
  handleFixes(fixes: readonly Fix[]): void;
  /** Saves the unfinished run and disarms: "Finish", "End day" and "Resume review". */
  finish(): void;
  /** Discards the unfinished run and disarms. The runs that a day has saved stay. */
  cancel(): void;
  /** Applies the time limits, retries a failed write and starts or stops location updates. */
  reconcile(): Promise<void>;
  acknowledgeOutcome(id: number): void;
  /** Reads the day's runs again, after one was deleted. */
  reloadDay(): void;
}

/** Create one for each JavaScript runtime, shared by the location task and the screens. */
export function createRecordingService(
  dependencies: RecordingServiceDependencies,
): RecordingService {
  const { repositories, location, clock, crashReporter, createUuid, getNotification } =
    dependencies;
  const storage = createRecordingStorage(dependencies);
  const { store, publishSession } = createRecordingStore();
  const restart: RecorderEvent = { type: 'restart', timestampMs: clock.getTimestampMs() };
  let { session } = reduceSession(storage.initialSession, restart, createUuid);
  let loadedDayRunIds = session.dayRunIds;
  let locationQueue = Promise.resolve();

  function loadDay(): DayProgress {
    loadedDayRunIds = session.dayRunIds;
    return computeDayProgress(repositories.runs.getRunsByIds(session.dayRunIds));
  }

  function commitSession(next: RecordingSession, finishedRuns: FinishedRun[] = []): void {
    session = next;
    const { hasWriteFailed, hasUnsavedRuns } = storage.writeSession(session, finishedRuns);
    // The day and the outcomes name runs that the screens then read from the database.
    if (hasUnsavedRuns) return publishSession(session, { hasWriteFailed, outcomes: [] });

    const day = session.dayRunIds === loadedDayRunIds ? store.getState().day : loadDay();
    publishSession(session, { hasWriteFailed, day, outcomes: session.outcomes });
  }

  /** Calls are queued, so that a slow stop cannot end the updates of the next Arm. */
  function syncLocationUpdates(): Promise<void> {
    const result = locationQueue.then(() =>
      isAcceptingFixes(session.recorder)
        ? location.startUpdates(getNotification())
        : location.stopUpdates(),
    );
    locationQueue = result.catch((error: unknown) => crashReporter.reportError(error));
    return result;
  }

  function dispatchEvent(event: RecorderEvent, changes: Partial<RecordingSession> = {}): void {
    const wasAcceptingFixes = isAcceptingFixes(session.recorder);
    const next = reduceSession({ ...session, ...changes }, event, createUuid);
    commitSession(next.session, next.finishedRuns);
    if (wasAcceptingFixes && !isAcceptingFixes(session.recorder)) void syncLocationUpdates();
  }

  function createTick(): RecorderEvent {
    return { type: 'tick', timestampMs: clock.getTimestampMs() };
  }

  publishSession(session, { day: loadDay(), outcomes: session.outcomes });

  return {
    store,

    async arm({ sport, ...config }) {
      if (session.recorder.status !== 'idle') return;

      const timestampMs = clock.getTimestampMs();
      dispatchEvent({ type: 'arm', config, timestampMs }, { sport, lastFixReceivedAtMs: null });
      try {
        await syncLocationUpdates();
      } catch (error) {
        dispatchEvent({ type: 'cancel' });
        throw error;
      }
    },

    handleFixes(fixes) {
      if (!isAcceptingFixes(session.recorder)) {
        void syncLocationUpdates();
        return;
      }
      // An imported point may lack an accuracy, but from a device that means no position lock.
      const locatedFixes = fixes.filter(({ accuracyM }) => accuracyM !== null && accuracyM > 0);
      if (locatedFixes.length === 0) return;

      const lastFixReceivedAtMs = clock.getTimestampMs();
      dispatchEvent({ type: 'fixes', fixes: locatedFixes }, { lastFixReceivedAtMs });
    },

    finish: () => dispatchEvent({ type: 'finish' }),
    cancel: () => dispatchEvent({ type: 'cancel' }),

    async reconcile() {
      const isOverdue = reduceRecorder(session.recorder, createTick()).state !== session.recorder;
      if (isOverdue) await new Promise((resolve) => setTimeout(resolve, QUEUED_BATCH_DELAY_MS));

      dispatchEvent(createTick());
      void syncLocationUpdates();
      await locationQueue;
    },

    acknowledgeOutcome(id) {
      const outcomes = session.outcomes.filter((outcome) => outcome.id !== id);
      commitSession({ ...session, outcomes });
    },

    reloadDay: () => store.setState({ day: loadDay() }),
  };
}
