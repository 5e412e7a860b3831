import type { Fix } from '../run';
import { computeMedian, MEDIAN_POINT_COUNT } from './altitudeMedian';
import { extendProfile } from './altitudeProfile';
import { findLapStart, hasCompletedLap, isOnLift, isReturningToTop } from './climb';
import { endRecording } from './endings';
import { createTransition, type ArmedState, type Transition } from './state';

/** Ends an Auto Stop recording when the rider climbs, also while paused on a slow lift. */
export function applyClimbRules(previous: ArmedState, fix: Fix): Transition {
  if (previous.config.mode === 'manual' || fix.altitudeM === null) {
    return createTransition(previous);
  }

  const { track, status, config } = previous;
  const recentAltitudesM = [...previous.recentAltitudesM, fix.altitudeM].slice(-MEDIAN_POINT_COUNT);
  if (track === null || recentAltitudesM.length < MEDIAN_POINT_COUNT) {
    return createTransition({ ...previous, recentAltitudesM });
  }

  const sample = {
    t: fix.t,
    lat: fix.lat,
    lng: fix.lng,
    altitudeM: computeMedian(recentAltitudesM),
  };
  const profile =
    status === 'recording' ? extendProfile(previous.profile, sample) : previous.profile;
  const state = { ...previous, recentAltitudesM, profile };
  if (profile === null) return createTransition(state);

  const lapStart = findLapStart(profile, track.firstPoint, state.previousLapStart);
  if (config.autoRearm && hasCompletedLap(profile, sample, lapStart)) {
    return endRecording({ ...state, previousLapStart: lapStart }, 'lap', fix.t);
  }
  if (!isOnLift(profile, sample)) return createTransition(state);

  const isLap = config.autoRearm && isReturningToTop(profile, sample);
  return endRecording(state, isLap ? 'lap' : 'lift', fix.t);
}
