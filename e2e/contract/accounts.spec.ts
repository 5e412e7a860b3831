import { expect } from '@playwright/test';

import { expectErrorCode, testContract } from './fixtures';
import { buildRemotePoints } from './tracks';
import { createEmailAddress, createRider, uploadRun } from '../support/accounts';

testContract('a new account has no display name', async (backend) => {
  const email = createEmailAddress();
  const code = await backend.requestCode(email);

  const { profile } = await backend.createApi(null).verifyCode(email, code);

  expect(profile).toMatchObject({ email, displayName: null, following: [] });
});

testContract('an address in another case signs in to the same account', async (backend) => {
  const { uid, email } = await createRider('Rider One', backend);
  const code = await backend.requestCode(email.toUpperCase());

  const { profile } = await backend.createApi(null).verifyCode(email.toUpperCase(), code);

  expect(profile).toMatchObject({ uid, displayName: 'Rider One' });
});

testContract('a wrong code is refused', async (backend) => {
  const email = createEmailAddress();
  const wrongCode = (await backend.requestCode(email)) === '000000' ? '111111' : '000000';

  await expectErrorCode(backend.createApi(null).verifyCode(email, wrongCode), 'code_incorrect');
});

testContract('a code works once', async (backend) => {
  const email = createEmailAddress();
  const code = await backend.requestCode(email);
  await backend.createApi(null).verifyCode(email, code);

  await expectErrorCode(backend.createApi(null).verifyCode(email, code), 'code_expired');
});

testContract('an upload requires a display name', async (backend) => {
  const email = createEmailAddress();
  const code = await backend.requestCode(email);
  const { token } = await backend.createApi(null).verifyCode(email, code);

  await expectErrorCode(uploadRun(backend.createApi(token)), 'display_name_required');
});

testContract('a display name of 1 character is refused', async (backend) => {
  const { api } = await createRider('Rider One', backend);

  await expectErrorCode(api.updateProfile('R'), 'invalid_request');
});

testContract('signing out revokes the token', async (backend) => {
  const { api } = await createRider('Rider One', backend);

  await api.signOut();

  await expectErrorCode(api.getProfile(), 'unauthorized');
});

testContract('deleting an account removes its session and its runs', async (backend) => {
  const owner = await createRider('Owner', backend);
  const viewer = await createRider('Viewer', backend);
  const { run } = await uploadRun(owner.api, { points: buildRemotePoints() });

  await owner.api.deleteAccount();

  await expectErrorCode(owner.api.getProfile(), 'unauthorized');
  await expectErrorCode(viewer.api.getRun(run.remoteId), 'not_found');
});
