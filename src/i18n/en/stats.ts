export const stats = {
  period: 'Period',
  periods: { allTime: 'All time', last30Days: 'Last 30 days' },
  movingTime: 'Moving time',
  verticalDrop: 'Vertical drop',
  bestAverage: 'Best average',
  longestRun: 'Longest run',
  noRuns: 'Record a run to set one',
} as const;
