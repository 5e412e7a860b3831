export interface Random {
  sampleUniform(min: number, max: number): number;
  /** Zero mean. */
  sampleNormal(standardDeviation: number): number;
}

/** Mulberry32, so that a seed gives the same sequence in Node, Chromium and Hermes. */
export function createRandom(seed: number): Random {
  let state = seed;

  function sampleUnitInterval(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    sampleUniform: (min, max) => min + (max - min) * sampleUnitInterval(),
    // Box-Muller transform.
    sampleNormal: (standardDeviation) =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - sampleUnitInterval())) *
      Math.cos(2 * Math.PI * sampleUnitInterval()),
  };
}

/**
 * Returns a sampler of a first-order Gauss-Markov process: noise that drifts slowly, and whose
 * autocorrelation falls to 1/e after `correlationSampleCount` samples.
 */
export function createDriftSampler(
  random: Random,
  standardDeviation: number,
  correlationSampleCount: number,
): () => number {
  const correlation = Math.exp(-1 / correlationSampleCount);
  const innovation = standardDeviation * Math.sqrt(1 - correlation ** 2);
  let value = random.sampleNormal(standardDeviation);
  return () => {
    value = correlation * value + random.sampleNormal(innovation);
    return value;
  };
}
