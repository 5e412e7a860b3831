/** What is wrong with a file. `line` counts from 1. */
export type GpxProblem =
  | { code: 'tooLarge'; sizeMb: number; limitMb: number }
  | { code: 'malformed'; line: number }
  | { code: 'invalidTime' | 'invalidCoordinate'; line: number; value: string }
  | { code: keyof typeof FIXED_MESSAGES };

const FIXED_MESSAGES = {
  unreadable: 'The file could not be read as text',
  empty: 'The file is empty',
  notText: 'The file is not UTF-8 text',
  notGpx: 'The file is not GPX: it does not start with a <gpx> element',
  truncated: 'The GPX file is truncated: it ends before </gpx>',
  noPoints: 'The GPX file has no track points',
  waypointsOnly: 'The GPX file has only waypoints and no track',
  noTimes: 'The GPX file has a route without times',
  noMovement: 'The GPX track has too little movement for a run',
};

function describeProblem(problem: GpxProblem): string {
  switch (problem.code) {
    case 'tooLarge':
      return `The file size of ${problem.sizeMb} MB exceeds the limit of ${problem.limitMb} MB`;
    case 'malformed':
      return `The GPX file has malformed XML on line ${problem.line}`;
    case 'invalidTime':
      return `The time ${JSON.stringify(problem.value)} on line ${problem.line} is not ISO 8601`;
    case 'invalidCoordinate':
      return `The coordinate ${JSON.stringify(problem.value)} on line ${problem.line} is not a number`;
    default:
      return FIXED_MESSAGES[problem.code];
  }
}

export class GpxError extends Error {
  readonly problem: GpxProblem;

  constructor(problem: GpxProblem) {
    super(describeProblem(problem));
    this.name = 'GpxError';
    this.problem = problem;
  }
}
