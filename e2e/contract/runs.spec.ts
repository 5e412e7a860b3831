import { expect } from '@playwright/test';

import { expectErrorCode, testContract } from './fixtures';
import { buildRemotePoints } from './tracks';
import { createRider, uploadRun } from '../support/accounts';

const points = buildRemotePoints(36, 10);
const clientRunId = crypto.randomUUID();

testContract('an upload gets its totals from the track', async (backend) => {
  const { api, uid } = await createRider('Owner', backend);

  const { run } = await uploadRun(api, { points, name: 'Fløya "fast" 🛹', sport: 'ski' });

  expect(run).toMatchObject({
    name: 'Fløya "fast" 🛹',
    sport: 'ski',
    ownerUid: uid,
    ownerName: 'Owner',
    distanceM: expect.closeTo(100, 1),
    movingTimeS: 10,
    maxSpeedMps: 10,
  });
});

testContract('the track is returned as it was uploaded', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const { run } = await uploadRun(api, { points });

  expect(await api.getTrack(run.remoteId)).toEqual({ version: 1, points });
});

testContract('a repeated upload gives one public run', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const { run } = await uploadRun(api, { points, clientRunId });

  await uploadRun(api, { points, clientRunId });

  expect((await api.listUploads()).items).toMatchObject([{ remoteId: run.remoteId, clientRunId }]);
});

testContract('a track of 1 point is refused', async (backend) => {
  const { api } = await createRider('Owner', backend);

  await expectErrorCode(uploadRun(api, { points: points.slice(0, 1) }), 'invalid_track');
});

testContract('the owner deletes a run', async (backend) => {
  const { api } = await createRider('Owner', backend);
  const { run } = await uploadRun(api, { points });

  await api.deleteRun(run.remoteId);

  await expectErrorCode(api.getRun(run.remoteId), 'not_found');
});

testContract('another rider cannot delete a run', async (backend) => {
  const owner = await createRider('Owner', backend);
  const other = await createRider('Other', backend);
  const { run } = await uploadRun(owner.api, { points });

  await expectErrorCode(other.api.deleteRun(run.remoteId), 'forbidden');
});

testContract('deleting by clientRunId is idempotent', async (backend) => {
  const { api } = await createRider('Owner', backend);
  await uploadRun(api, { points, clientRunId });

  await api.deleteUpload(clientRunId);
  await api.deleteUpload(clientRunId);

  expect((await api.listUploads()).items).toEqual([]);
});

testContract('uploads are paged, latest first', async (backend) => {
  const { api } = await createRider('Owner', backend);
  await uploadRun(api, { points, name: 'First' });
  await uploadRun(api, { points, name: 'Second' });

  const pages = [await api.listUploads({ limit: 1 }), await api.listUploads({ offset: 1 })];

  expect(pages).toMatchObject([
    { items: [{ name: 'Second' }], nextOffset: 1 },
    { items: [{ name: 'First' }], nextOffset: null },
  ]);
});
