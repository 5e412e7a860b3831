import { blur } from 'd3-array';

/** Standard deviation of the Gaussian window, along the road. */
const SMOOTHING_LENGTH_M = 120;
/** GPS error explains no more than this; a larger deviation is a real difference of line. */
const MAX_CORRECTION_M = 10;

/**
 * Smooths the differences between two odometers, sampled evenly across `lengthM`. Odometers that
 * come from device speeds differ by an almost constant offset on one road, so what varies is mostly
 * position error. The correction tapers to zero at the first and last offsets.
 */
export function smoothOffsets(offsetsM: Float64Array, lengthM: number): Float64Array {
  const lastIndex = offsetsM.length - 1;
  const radius = lastIndex * Math.min(0.25, SMOOTHING_LENGTH_M / lengthM);
  const blurredM = blur(offsetsM.slice(), radius);
  const startCorrectionM = blurredM[0] - offsetsM[0];
  const endCorrectionM = blurredM[lastIndex] - offsetsM[lastIndex];
  const getTaper = (stepsFromEnd: number): number => Math.max(0, 1 - stepsFromEnd / (2 * radius));

  return offsetsM.map((offsetM, index) => {
    const taperM =
      startCorrectionM * getTaper(index) + endCorrectionM * getTaper(lastIndex - index);
    const correctionM = blurredM[index] - offsetM - taperM;
    return offsetM + Math.max(-MAX_CORRECTION_M, Math.min(MAX_CORRECTION_M, correctionM));
  });
}
