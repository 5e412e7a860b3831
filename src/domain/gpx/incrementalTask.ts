/** Synchronous work in short steps. After each step it yields its progress, from 0 to 1. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export function completeTask<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Runs `task` as the part of a larger task that lies between the progress `from` and `to`. */
export function* scaleProgress<Result>(
  task: IncrementalTask<Result>,
  from: number,
  to: number,
): IncrementalTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield from + (to - from) * step.value;
    step = task.next();
  }
  return step.value;
}
