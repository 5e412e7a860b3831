import { buildNewRun, createRepositoriesWithRuns } from '../../../dev/testing/newRuns';
import { descendBy, rideFor } from '../../../dev/testing/trackPhases';
import type { RunRepository } from '../runRepository';

let runs: RunRepository;

function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

beforeEach(async () => {
  ({ runs } = await createRepositoriesWithRuns(
    buildNewRun('fastest', {
      startedAt: '2026-06-01T10:00Z',
      phases: [rideFor(28), rideFor(2, { speedKmh: 72 })],
    }),
    buildNewRun('longest', { startedAt: '2026-06-02T10:00Z', phases: [descendBy(100)] }),
    buildNewRun('elsewhere', {
      startedAt: '2026-06-02T11:00Z',
      start: { lat: 50, lng: -123 },
      phases: [rideFor(20, { speedKmh: 54 })],
    }),
  ));
});

describe('lists', () => {
  it('starts with the newest runs', () => {
    expect(runs.listRuns({ offset: 0, limit: 2 })).toMatchObject({
      runs: [{ id: 'elsewhere' }, { id: 'longest' }],
      nextOffset: 2,
    });
  });

  it('has no nextOffset on a full last page', () => {
    expect(runs.listRuns({ offset: 2, limit: 1 })).toMatchObject({
      runs: [{ id: 'fastest' }],
      nextOffset: null,
    });
  });

  it('returns existing runs in the order of the given ids', () => {
    expect(getIds(runs.getRunsByIds(['longest', 'deleted', 'fastest']))).toEqual([
      'longest',
      'fastest',
    ]);
  });

  it('sorts comparison candidates on the same hill before newer ones', () => {
    const [base] = runs.getRunsByIds(['longest']);

    expect(runs.listComparisonCandidates(base, { offset: 0, limit: 10 }).runs).toMatchObject([
      { id: 'fastest', isSameHill: true },
      { id: 'elsewhere', isSameHill: false },
    ]);
  });

  it.each([
    ['10:01:39', ['longest']],
    ['10:01:40', []],
  ])('finds the runs that overlap %s to 11:00', (startTime, expectedIds) => {
    const startMs = Date.parse(`2026-06-02T${startTime}Z`);

    const overlappingRuns = runs.findOverlappingRuns(startMs, Date.parse('2026-06-02T11:00Z'));

    expect(getIds(overlappingRuns)).toEqual(expectedIds);
  });
});

describe('totals', () => {
  it('sums every run of a requested day', () => {
    expect(runs.getDayTotals(['2026-06-02', '2026-06-02'])).toEqual({
      '2026-06-02': {
        runCount: 2,
        distanceM: expect.closeTo(1300),
        movingTimeS: 120,
        maxSpeedMps: 15,
        verticalDropM: 100,
      },
    });
  });

  it('finds the personal best of each sport', () => {
    runs.setSport('longest', 'ski');

    expect(runs.getPersonalBestRunIds()).toEqual({ longboard: 'fastest', ski: 'longest' });
  });

  it('computes lifetime stats', () => {
    expect(runs.getStats()).toMatchObject({
      runCount: 3,
      distanceM: expect.closeTo(1620),
      movingTimeS: 150,
      topSpeedRun: { id: 'fastest' },
      bestAverageRun: { id: 'elsewhere' },
      longestRun: { id: 'longest' },
    });
  });

  it('excludes runs before sinceTimestampMs from the stats', () => {
    expect(runs.getStats(Date.parse('2026-06-02T10:00Z'))).toMatchObject({
      runCount: 2,
      topSpeedRun: { id: 'elsewhere' },
    });
  });

  it('returns zeroed stats for a period without runs', () => {
    expect(runs.getStats(Date.parse('2027-01-01T00:00Z'))).toEqual({
      runCount: 0,
      distanceM: 0,
      movingTimeS: 0,
      maxSpeedMps: 0,
      verticalDropM: null,
      topSpeedRun: null,
      bestAverageRun: null,
      longestRun: null,
    });
  });
});
