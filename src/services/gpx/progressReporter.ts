const MAX_BLOCKING_TIME_MS = 50;

export interface ProgressOptions {
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Lets pending renders and touches run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns a function to await between the steps of long work. A yield costs up to a frame, so it
 * yields only after MAX_BLOCKING_TIME_MS.
 */
export function createProgressReporter({
  onProgress,
}: ProgressOptions): (progress: number) => Promise<void> {
  let lastYieldMs = -Infinity;
  return async (progress) => {
    onProgress?.(progress);
    if (performance.now() - lastYieldMs < MAX_BLOCKING_TIME_MS) return;
    await yieldToEventLoop();
    lastYieldMs = performance.now();
  };
}
