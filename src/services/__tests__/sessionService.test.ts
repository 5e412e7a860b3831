import { relaunchTestApp, signInAs } from '../../../dev/testing/renderApp';
import {
  createUploadTestApp,
  setOnline,
  type UploadTestApp,
} from '../../../dev/testing/uploadHarness';
import { REMOTE_KEY } from '../queryClient';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

async function restoreServices() {
  const { services } = relaunchTestApp(app);
  await services.session.restoreSession();
  return services;
}

it('restores the session on an offline launch', async () => {
  setOnline(app, false);
  const { session, accounts } = await restoreServices();

  await expect(accounts.refreshAccount()).rejects.toMatchObject({ code: 'unreachable' });

  expect(session.store.getState()).toMatchObject({
    status: 'signedIn',
    account: { displayName: 'Owner' },
  });
});

it('keeps the session when the keychain cannot be read, and reads it again', async () => {
  jest.spyOn(app.platform.tokenStore, 'readToken').mockRejectedValueOnce(new Error('Locked'));
  const { api } = await restoreServices();
  await expect(api.getProfile()).rejects.toThrow('Locked');

  await expect(api.getProfile()).resolves.toMatchObject({ uid: app.ownerUid });
});

it('ends a restored session whose token is missing', async () => {
  await app.platform.tokenStore.deleteToken();
  const { api, session } = await restoreServices();

  await expect(api.getProfile()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(session.store.getState().status).toBe('signedOut');
});

it('deletes the token after a 401', async () => {
  app.server.revokeTokens(app.ownerUid);

  await expect(app.services.api.getFeed()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(await app.platform.tokenStore.readToken()).toBeNull();
});

it('keeps a newer session after a late 401 for an older token', async () => {
  app.server.revokeTokens(app.ownerUid);
  app.server.setDelay(1000);
  const errorCode = app.services.api.getFeed().catch((error) => error.code);
  await signInAs(app, app.ownerUid);

  await jest.advanceTimersByTimeAsync(1000);

  expect(await errorCode).toBe('unauthorized');
  expect(app.services.session.getUid()).toBe(app.ownerUid);
});

it('revokes the token on sign-out', async () => {
  await app.services.accounts.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.server.state.uidsByToken.size).toBe(0);
});

it('stays signed out after an offline sign-out and a relaunch', async () => {
  setOnline(app, false);

  await app.services.accounts.signOut();

  expect((await restoreServices()).session.store.getState().status).toBe('signedOut');
});

it('clears remote data when the account changes', async () => {
  const { queryClient } = app.services;
  queryClient.setQueryData([REMOTE_KEY, 'feed'], ['cached run']);

  await signInAs(app, app.server.addRider('Other'));

  expect(queryClient.getQueryData([REMOTE_KEY, 'feed'])).toBeUndefined();
});

it('keeps a rename that overtakes a profile refresh', async () => {
  const { accounts, session } = app.services;
  app.server.setDelay(1000);
  void accounts.refreshAccount();
  await jest.advanceTimersByTimeAsync(0);
  app.server.setDelay(0);

  await accounts.updateDisplayName('Renamed');
  await jest.advanceTimersByTimeAsync(1000);

  expect(session.store.getState().account?.displayName).toBe('Renamed');
});
