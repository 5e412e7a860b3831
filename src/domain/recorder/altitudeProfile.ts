import type { Coordinate } from '../geo';

/** A position and time with its median altitude. */
export interface AltitudeSample extends Coordinate {
  t: number;
  altitudeM: number;
}

/** The extremes of a sequence of samples. Its largest fall leads from `top` to `bottom`. */
export interface AltitudeProfile {
  highest: AltitudeSample;
  lowest: AltitudeSample;
  top: AltitudeSample;
  bottom: AltitudeSample;
}

export function getLargestFallM({ top, bottom }: AltitudeProfile): number {
  return top.altitudeM - bottom.altitudeM;
}

export function extendProfile(
  profile: AltitudeProfile | null,
  sample: AltitudeSample,
): AltitudeProfile {
  if (profile === null) return { highest: sample, lowest: sample, top: sample, bottom: sample };

  const highest = sample.altitudeM >= profile.highest.altitudeM ? sample : profile.highest;
  const lowest = sample.altitudeM < profile.lowest.altitudeM ? sample : profile.lowest;
  return highest.altitudeM - sample.altitudeM > getLargestFallM(profile)
    ? { highest, lowest, top: highest, bottom: sample }
    : { highest, lowest, top: profile.top, bottom: profile.bottom };
}
