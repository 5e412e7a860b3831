import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { MAX_START_ACCURACY_M } from '../../domain/recorder/startTrigger';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';

const SIGNAL_TIMEOUT_MS = 15_000;
const SIGNAL_CHECK_INTERVAL_MS = 1000;

export type GpsSignal =
  | { quality: 'unknown' | 'off' | 'searching' | 'lost' }
  | { quality: 'ready' | 'weak'; accuracyM: number };

function classifyAccuracy(accuracyM: number | null): GpsSignal {
  if (accuracyM === null) return { quality: 'searching' };
  return { quality: accuracyM <= MAX_START_ACCURACY_M ? 'ready' : 'weak', accuracyM };
}

/** The signal before Arm. GPS runs only while the Record screen is visible. */
export function useIdleGpsSignal(hasPermission: boolean): GpsSignal {
  const { location, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [accuracyM, setAccuracyM] = useState<number | null>(null);
  const isWatching = hasPermission && isFocused && isAppActive;

  useEffect(() => {
    if (!isWatching) return;
    const subscription = location.watchAccuracy(setAccuracyM).catch(crashReporter.reportError);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isWatching, location, crashReporter]);

  return hasPermission ? classifyAccuracy(accuracyM) : { quality: 'unknown' };
}

/** The signal of an active recording, from the fixes that reached the recorder. */
export function useRecordingGpsSignal(): GpsSignal {
  const { clock, recording } = useServices();
  const accuracyM = useRecording((snapshot) => snapshot.accuracyM);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      const { lastFixReceivedAtMs, armedAtMs } = recording.store.getState();
      const nowMs = clock.getTimestampMs();
      setHasTimedOut(nowMs - (lastFixReceivedAtMs ?? armedAtMs ?? nowMs) > SIGNAL_TIMEOUT_MS);
    }, SIGNAL_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, recording]);

  return hasTimedOut ? { quality: 'lost' } : classifyAccuracy(accuracyM);
}
