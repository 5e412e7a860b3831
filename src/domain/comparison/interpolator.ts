import { interpolateNumber } from '../geo';

export type Interpolator = (input: number) => number;

/**
 * Piecewise-linear function through (`inputs[i]`, `outputs[i]`), constant beyond its ends.
 * `inputs` must not decrease. Each search starts where the last one ended, so a pass along a route
 * takes linear time.
 */
export function createInterpolator(
  inputs: ArrayLike<number>,
  outputs: ArrayLike<number>,
): Interpolator {
  const lastIndex = inputs.length - 1;
  let index = 0;
  return (input) => {
    if (input <= inputs[0]) return outputs[0];
    if (input >= inputs[lastIndex]) return outputs[lastIndex];
    while (inputs[index] > input) index--;
    while (inputs[index + 1] <= input) index++;
    const fraction = (input - inputs[index]) / (inputs[index + 1] - inputs[index]);
    return interpolateNumber(outputs[index], outputs[index + 1], fraction);
  };
}
