import { expect } from '@playwright/test';

import { createUniqueName, testContract } from './fixtures';
import { buildRemotePoints } from './tracks';
import { DEFAULT_START_TIMESTAMP_MS } from '../../dev/simulator/ride';
import type { LeaderboardQuery } from '../../src/api/types';
import { createRider, uploadRun, type Backend } from '../support/accounts';

async function createSpot(backend: Backend) {
  const { api } = await createRider('Viewer', backend);
  const other = await createRider('Other', backend);
  const spotName = createUniqueName('Hill');
  const earlierPoints = buildRemotePoints(30, 12, DEFAULT_START_TIMESTAMP_MS - 60_000);

  await uploadRun(other.api, { spotName, name: '50 km/h', points: buildRemotePoints(50, 11) });
  const { spot } = await uploadRun(api, { spotName, name: 'Own', points: buildRemotePoints(30) });
  await uploadRun(other.api, { spotName, name: 'Earlier', sport: 'ski', points: earlierPoints });
  return { api, spotId: spot.id };
}

const ORDER_CASES: [string, LeaderboardQuery, string[]][] = [
  ['ranks by top speed, with ties to the earlier run', {}, ['50 km/h', 'Earlier', 'Own']],
  ['ranks by time', { by: 'time' }, ['Own', '50 km/h', 'Earlier']],
  ['filters by sport', { sport: 'ski' }, ['Earlier']],
  ['filters by friends', { friends: true }, ['Own']],
  ['keeps the best run per rider', { bestPerRider: true }, ['50 km/h', 'Own']],
];

for (const [behaviour, query, expectedNames] of ORDER_CASES) {
  testContract(`a leaderboard ${behaviour}`, async (backend) => {
    const { api, spotId } = await createSpot(backend);

    const { items } = await api.getLeaderboard(spotId, query);

    expect(items.map(({ run }) => run.name)).toEqual(expectedNames);
  });
}

testContract('every page has the record and the own entry', async (backend) => {
  const { api, spotId } = await createSpot(backend);

  const leaderboard = await api.getLeaderboard(spotId, { by: 'time', offset: 2 });

  expect(leaderboard).toMatchObject({
    items: [{ rank: 3, value: 12 }],
    recordValue: 10,
    ownEntry: { rank: 1, run: { name: 'Own' } },
  });
});
