import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createUploadTestApp,
  getUploadState,
  listPublicRunNames,
  uploadRun,
  type UploadTestApp,
} from '../../../../dev/testing/uploadHarness';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

async function openSettingsRow(name: string | RegExp) {
  await renderApp(app.services);
  await pressButton('Settings');
  await pressButton(name);
}

it('changes the display name', async () => {
  await openSettingsRow(/Owner/);

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Renamed');
  await pressButton('Save');

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
  expect(app.server.state.riders.get(app.ownerUid)?.displayName).toBe('Renamed');
});

it('keeps the typed display name when saving fails', async () => {
  await openSettingsRow(/Owner/);
  app.server.setFailure('unreachable');

  fireEvent.changeText(screen.getByLabelText('Display name'), 'Renamed');
  await pressButton('Save');

  expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Renamed');
});

it('signs out', async () => {
  await openSettingsRow('Sign out');

  await pressButton('Yes, sign out');

  expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
});

describe('Delete account', () => {
  it('keeps public and queued runs as local runs', async () => {
    await uploadRun(app, 'Run A');
    app.server.setFailure('internal_error', ['uploadRun']);
    await uploadRun(app, 'Run B');
    await openSettingsRow('Delete account');

    await pressButton('Delete my account');

    expect(listPublicRunNames(app)).toEqual([]);
    expect([getUploadState(app, 'Run A'), getUploadState(app, 'Run B')]).toEqual([
      'local',
      'local',
    ]);
  });

  it('keeps the session when it fails', async () => {
    await openSettingsRow('Delete account');
    app.server.setFailure('unreachable');

    await pressButton('Delete my account');

    expect(await screen.findByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
    expect(app.services.session.getUid()).toBe(app.ownerUid);
  });
});

describe('My uploads', () => {
  it('removes an upload that has no local run', async () => {
    app.server.addRun(app.ownerUid, { name: 'Old run' });
    await openSettingsRow('My uploads');

    await pressButton('Remove Old run');
    await pressButton('Remove');

    expect(await screen.findByText('No uploads yet')).toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    app.server.addRun(app.ownerUid, { name: 'Old run' });
    app.server.setFailure('timeout', ['listUploads']);
    await openSettingsRow('My uploads');
    await screen.findByText(/^The server took too long/);
    app.server.setFailure(null);

    await pressButton('Retry');

    expect(await screen.findByText('Old run')).toBeOnTheScreen();
  });

  it('asks for a sign-in after a 401', async () => {
    app.server.setFailure('unauthorized', ['listUploads']);

    await openSettingsRow('My uploads');

    expect(await screen.findByText(/^You’ve been signed out/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

it('unblocks a rider', async () => {
  await app.services.api.blockRider(app.server.addRider('Other'));
  await openSettingsRow('Blocked riders');

  await pressButton('Unblock Other');

  expect(await screen.findByText('No blocked riders')).toBeOnTheScreen();
});
