import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLiftRide, generateRide } from './rides';
import type { Fix } from '../../src/domain/run';
import type { Clock } from '../../src/services/platformServices';
import { createFakeLocation, type FakeLocation } from '../fakes/fakeLocation';

const TICK_INTERVAL_MS = 200;
const STANDING_FIX_INTERVAL_MS = 1000;

export interface PlaybackState {
  /** The ride in progress, or the next one. Only the differences of its timestamps are used. */
  ride: Fix[];
  rideIndex: number;
  rideCount: number;
  /** The file name, while `ride` is a loaded recording. */
  recordingName: string | null;
  isRiding: boolean;
  playbackRate: number;
  /** How far fast playback has moved the simulated clock ahead of the real one. */
  clockOffsetMs: number;
}

export interface Simulator {
  location: FakeLocation;
  clock: Clock;
  store: StoreApi<PlaybackState>;
  startTicking(handleFixes: (fixes: Fix[]) => void): void;
  stopTicking(): void;
  startRiding(): void;
  stopRiding(): void;
  loadRecording(recordingName: string, fixes: Fix[]): void;
}

/** Plays rides into the recorder in place of GPS. Between rides, the rider stands still. */
export function createSimulator(): Simulator {
  const location = createFakeLocation();
  const store = createStore<PlaybackState>(() => ({
    ride: generateRide(1),
    rideIndex: 0,
    rideCount: 1,
    recordingName: null,
    isRiding: false,
    playbackRate: 5,
    clockOffsetMs: 0,
  }));
  const clock: Clock = { getTimestampMs: () => Date.now() + store.getState().clockOffsetMs };
  let lastFixTimestampMs = 0;
  let tickTimer: ReturnType<typeof setInterval> | undefined;

  function queueNextRide(liftStart?: Fix): void {
    const rideCount = store.getState().rideCount + 1;
    const descent = generateRide(rideCount);
    const ride = liftStart ? [...createLiftRide(liftStart, descent[0]), ...descent] : descent;
    store.setState({ ride, rideCount, rideIndex: 0, recordingName: null, isRiding: false });
  }

  /** Returns the next fix, or null when it is not due yet. */
  function takeDueFix(): Fix | null {
    const { ride, rideIndex, isRiding } = store.getState();
    const nextIndex = isRiding ? rideIndex + 1 : rideIndex;
    const intervalMs = isRiding ? ride[nextIndex].t - ride[rideIndex].t : STANDING_FIX_INTERVAL_MS;
    if (lastFixTimestampMs + intervalMs > clock.getTimestampMs()) return null;

    lastFixTimestampMs += intervalMs;
    if (!isRiding) return { ...ride[rideIndex], t: lastFixTimestampMs, speedMps: 0 };
    store.setState({ rideIndex: nextIndex, isRiding: nextIndex < ride.length - 1 });
    return { ...ride[nextIndex], t: lastFixTimestampMs };
  }

  function advancePlayback(): Fix[] {
    const { isRiding, playbackRate, clockOffsetMs } = store.getState();
    if (isRiding)
      store.setState({ clockOffsetMs: clockOffsetMs + (playbackRate - 1) * TICK_INTERVAL_MS });

    const fixes: Fix[] = [];
    for (let fix = takeDueFix(); fix; fix = takeDueFix()) fixes.push(fix);

    const { accuracyM } = location.store.getState();
    if (accuracyM === null) return [];
    return fixes.map((fix) => ({ ...fix, accuracyM: Math.max(fix.accuracyM ?? 0, accuracyM) }));
  }

  location.store.subscribe(({ isUpdating }, previous) => {
    if (isUpdating === previous.isUpdating) return;
    lastFixTimestampMs = clock.getTimestampMs();
    if (!isUpdating && store.getState().rideIndex > 0) queueNextRide();
  });

  return {
    location,
    clock,
    store,
    startTicking(handleFixes) {
      lastFixTimestampMs = clock.getTimestampMs();
      tickTimer = setInterval(() => {
        const fixes = location.store.getState().isUpdating ? advancePlayback() : [];
        if (fixes.length > 0) handleFixes(fixes);
      }, TICK_INTERVAL_MS);
    },
    stopTicking: () => clearInterval(tickTimer),
    startRiding() {
      const { ride, rideIndex, recordingName } = store.getState();
      if (rideIndex === ride.length - 1)
        queueNextRide(recordingName === null ? ride[rideIndex] : undefined);
      store.setState({ isRiding: true });
    },
    stopRiding: () => store.setState({ isRiding: false }),
    loadRecording(recordingName, fixes) {
      if (fixes.length < 2) throw new Error(`${recordingName} has fewer than 2 fixes.`);
      store.setState({ ride: fixes, rideIndex: 0, recordingName, isRiding: false });
    },
  };
}
