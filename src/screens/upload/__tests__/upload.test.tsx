import { screen } from '@testing-library/react-native';

import { FAKE_FAILURE_MESSAGE } from '../../../../dev/fakeApi';
import { advanceTime, openRunDetail, pressButton } from '../../../../dev/testing/interactions';
import { renderApp, signInAs } from '../../../../dev/testing/renderApp';
import { buildSteadyTrack } from '../../../../dev/testing/steadyTrack';
import {
  createUploadTestApp,
  getUploadState,
  listPublicRunNames,
  queueRun,
  setOnline,
  uploadRun,
  type UploadTestApp,
} from '../../../../dev/testing/uploadHarness';
import { CITY_REQUEST_INTERVAL_MS } from '../../../services/cityLookup';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

async function openRun() {
  await renderApp(app.services);
  await openRunDetail('Run A');
}

async function confirmFirstUpload() {
  await openRun();
  await pressButton('Upload');
  await pressButton('Upload run');
}

describe('privacy confirmation', () => {
  it('uploads nothing when it is declined', async () => {
    await openRun();
    await pressButton('Upload');
    await screen.findByText('Your route and display name will be visible to everyone.');

    await pressButton('Cancel');

    expect(getUploadState(app)).toBe('local');
  });

  it('is not shown for the second upload', async () => {
    await confirmFirstUpload();
    await pressButton('Back');
    await openRunDetail('Run B');

    await pressButton('Upload');

    expect(listPublicRunNames(app)).toEqual(['Run A', 'Run B']);
  });
});

describe('public run', () => {
  it('shows the rank, which opens the spot', async () => {
    app.server.addRun(app.server.addRider('Faster'), { points: buildSteadyTrack(60) });
    await confirmFirstUpload();

    await pressButton(/^#2 of 2/);

    expect(await screen.findByText('Faster')).toBeOnTheScreen();
  });

  it('removes the upload and keeps the run', async () => {
    await confirmFirstUpload();

    await pressButton('Remove upload');
    await pressButton('Remove');

    expect(listPublicRunNames(app)).toEqual([]);
    expect(getUploadState(app)).toBe('local');
  });

  it('offers Upload again after the copy was removed elsewhere', async () => {
    await uploadRun(app);
    app.server.state.runs.clear();

    await openRun();

    expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
  });
});

describe('queued run', () => {
  it('shows progress during the request', async () => {
    app.server.setDelay(10_000);

    await confirmFirstUpload();

    expect(await screen.findByText('Uploading…')).toBeOnTheScreen();
  });

  it('can be cancelled offline', async () => {
    setOnline(app, false);
    await confirmFirstUpload();
    await screen.findByText('Queued, will upload when online.');

    await pressButton('Cancel upload');

    expect(await screen.findByRole('button', { name: 'Upload' })).toBeOnTheScreen();
  });

  it('shows the reason of a failure, with Retry', async () => {
    app.server.setFailure('internal_error', ['uploadRun']);
    await confirmFirstUpload();
    await screen.findByText(FAKE_FAILURE_MESSAGE);
    app.server.setFailure(null);

    await pressButton('Retry');

    expect(getUploadState(app)).toBe('public');
  });

  it('shows the message of a refusal', async () => {
    app.server.setFailure('forbidden', ['uploadRun']);

    await confirmFirstUpload();

    expect(
      await screen.findByText(`Couldn’t upload “Run A”. ${FAKE_FAILURE_MESSAGE}`),
    ).toBeOnTheScreen();
  });

  it('shows a notice when another account queued it', async () => {
    await queueRun(app);
    await signInAs(app, app.server.addRider('Other'));

    await openRun();

    expect(await screen.findByText('Queued by another account')).toBeOnTheScreen();
  });
});

it('retries the city lookup when the run is opened', async () => {
  app.server.setFailure('unreachable');
  await renderApp(app.services);
  await advanceTime(CITY_REQUEST_INTERVAL_MS);
  app.server.setFailure(null);

  await openRunDetail('Run A');

  expect(await screen.findByText(/Bormio/)).toBeOnTheScreen();
});
