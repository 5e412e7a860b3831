import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import type MapView from 'react-native-maps';

import { GoogleMap } from './GoogleMap';
import type { CapturableMapProps } from '../../components/map/types';

/** Offline, the map reports neither loaded tiles nor an error. */
const CAPTURE_TIMEOUT_MS = 6000;

type CaptureOutcome = 'ready' | 'failed';

/** Calls either `onCaptureReady` or `onCaptureError`, once. */
export function CapturableGoogleMap({
  onCaptureReady,
  onCaptureError,
  ...mapProps
}: CapturableMapProps): ReactElement {
  const [outcome, setOutcome] = useState<CaptureOutcome | null>(null);
  const [snapshotUri, setSnapshotUri] = useState<string | null>(null);
  const markReady = useCallback(() => setOutcome((current) => current ?? 'ready'), []);
  const markFailed = useCallback(() => setOutcome((current) => current ?? 'failed'), []);

  const reportOutcome = useEffectEvent(() => {
    if (outcome === 'ready') onCaptureReady();
    else onCaptureError();
  });
  useEffect(() => {
    if (outcome !== null) reportOutcome();
  }, [outcome]);

  useEffect(() => {
    const timer = setTimeout(markFailed, CAPTURE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [markFailed]);

  // view-shot captures a live map on iOS only. Android needs an image of the map in its place.
  const prepareCapture = useCallback(
    (map: MapView) => {
      if (Platform.OS === 'ios') markReady();
      else map.takeSnapshot({ format: 'png', result: 'file' }).then(setSnapshotUri, markFailed);
    },
    [markReady, markFailed],
  );

  if (snapshotUri === null) return <GoogleMap {...mapProps} onTilesLoaded={prepareCapture} />;
  return (
    <Image
      source={{ uri: snapshotUri }}
      style={StyleSheet.absoluteFill}
      fadeDuration={0}
      onLoad={markReady}
      onError={markFailed}
    />
  );
}
