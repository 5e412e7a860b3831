import { expect } from '@playwright/test';

import { createUniqueName, expectErrorCode, testContract } from './fixtures';
import { buildRemotePoints } from './tracks';
import { createRider, uploadRun, type Backend } from '../support/accounts';

async function createRiderPair(backend: Backend) {
  const viewer = await createRider('Viewer', backend);
  const other = await createRider(createUniqueName('Rider É'), backend);
  const { run } = await uploadRun(other.api, { points: buildRemotePoints() });
  return { api: viewer.api, viewer, other, run };
}

testContract('search ignores case and accents', async (backend) => {
  const { api, other } = await createRiderPair(backend);

  const { items } = await api.searchRiders(other.displayName.replace('Rider É', 'DER e'));

  expect(items).toEqual([
    { uid: other.uid, displayName: other.displayName, runCount: 1, isFollowing: false },
  ]);
});

testContract('following adds the rider to the list and the feed', async (backend) => {
  const { api, other, run } = await createRiderPair(backend);

  await api.followRider(other.uid);

  expect((await api.listFollowedRiders()).items).toMatchObject([{ uid: other.uid }]);
  expect((await api.getFeed()).items).toEqual([run]);
});

testContract('unfollowing empties the feed', async (backend) => {
  const { api, other } = await createRiderPair(backend);
  await api.followRider(other.uid);

  await api.unfollowRider(other.uid);

  expect((await api.getFeed()).items).toEqual([]);
});

testContract('following the own account is refused', async (backend) => {
  const { api, uid } = await createRider('Viewer', backend);

  await expectErrorCode(api.followRider(uid), 'forbidden');
});

testContract('a block hides the blocker’s runs from the blocked rider', async (backend) => {
  const { api, viewer, other, run } = await createRiderPair(backend);

  await other.api.blockRider(viewer.uid);

  await expectErrorCode(api.getRun(run.remoteId), 'not_found');
});

testContract('a block replaces a follow', async (backend) => {
  const { api, other } = await createRiderPair(backend);
  await api.followRider(other.uid);

  await api.blockRider(other.uid);

  expect((await api.listBlockedRiders()).items).toMatchObject([
    { uid: other.uid, isFollowing: false },
  ]);
});

testContract('unblocking shows the rider’s runs again', async (backend) => {
  const { api, other, run } = await createRiderPair(backend);
  await api.blockRider(other.uid);

  await api.unblockRider(other.uid);

  expect((await api.getRun(run.remoteId)).run).toEqual(run);
});
