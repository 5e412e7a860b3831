import { expect } from '@playwright/test';

import { createUniqueName, expectErrorCode, testContract } from './fixtures';
import { buildRemotePoints, REMOTE_START } from './tracks';
import { createRider, uploadRun } from '../support/accounts';

const points = buildRemotePoints();

testContract('city lookup needs no token', async (backend) => {
  const city = await backend.createApi(null).getCity({ lat: 50.1, lng: -122.95 });

  expect(city).toEqual({ name: 'Whistler', countryCode: 'CA', countryName: 'Canada' });
});

testContract('the open ocean has no city', async (backend) => {
  const city = await backend.createApi(null).getCity({ lat: -45, lng: -130 });

  expect(city).toEqual({ name: null, countryCode: null, countryName: null });
});

testContract('names that differ in case and accents are one spot', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const name = createUniqueName('Cote');
  const { spot } = await uploadRun(api, { points, spotName: name });

  await uploadRun(api, { points, spotName: name.replace('Cote', 'CÔTE') });

  expect(await api.getSpot(spot.id)).toMatchObject({ name, runCount: 2 });
});

testContract('Near me lists a spot only within 50 km', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const { spot } = await uploadRun(api, { points, spotName: createUniqueName('Hill') });
  const { lat, lng } = REMOTE_START;

  const from44Km = await api.listSpots({ scope: 'near', lat: lat + 0.4, lng });
  const from56Km = await api.listSpots({ scope: 'near', lat: lat + 0.5, lng });

  expect(from44Km.items.map(({ id }) => id)).toContain(spot.id);
  expect(from56Km.items).toEqual([]);
});

testContract('a spot is removed with its last run', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const { run, spot } = await uploadRun(api, { points, spotName: createUniqueName('Hill') });

  await api.deleteRun(run.remoteId);

  await expectErrorCode(api.getSpot(spot.id), 'not_found');
});
