import { FAKE_FAILURE_MESSAGE } from '../../../../dev/fakeApi';
import { relaunchTestApp, signInAs } from '../../../../dev/testing/renderApp';
import {
  createUploadTestApp,
  getUploadState,
  listPublicRunNames,
  processQueue,
  queueRun,
  uploadRun,
  type UploadTestApp,
} from '../../../../dev/testing/uploadHarness';
import { ApiError } from '../../../api/apiError';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

it('links the local run to its public copy', async () => {
  await uploadRun(app);

  expect(app.services.repositories.runs.getRun('Run A')).toMatchObject({
    remoteId: [...app.server.state.runs.keys()][0],
    ownerUid: app.ownerUid,
    pendingUpload: false,
  });
});

it('stores one public run when the response is lost after the server stored it', async () => {
  app.server.loseNextResponse('uploadRun');
  await uploadRun(app);
  expect(getUploadState(app)).toBe('queued');

  await processQueue(app);

  expect(listPublicRunNames(app)).toEqual(['Run A']);
  expect(getUploadState(app)).toBe('public');
});

it.each([
  ['before the request arrives', 'unreachable', []],
  ['after the server stored the run', null, ['Run A']],
] as const)('stores one public run after a kill %s', async (_, failureCode, namesAtKill) => {
  app.server.setDelay(1000);
  app.server.setFailure(failureCode);
  void uploadRun(app);
  await jest.advanceTimersByTimeAsync(500);
  expect(listPublicRunNames(app)).toEqual(namesAtKill);

  const relaunchedApp = relaunchTestApp(app);
  app.server.setDelay(0);
  app.server.setFailure(null);
  await relaunchedApp.services.session.restoreSession();
  await processQueue(relaunchedApp);

  expect(listPublicRunNames(app)).toEqual(['Run A']);
  expect(getUploadState(relaunchedApp)).toBe('public');
});

it('keeps the entry when the result cannot be written', async () => {
  await queueRun(app);
  app.database.setWriteFailure(true);

  await expect(processQueue(app)).rejects.toThrow();

  expect(getUploadState(app)).toBe('queued');
});

it('sends a run once when two passes overlap', async () => {
  await queueRun(app);
  const uploadRequest = jest.spyOn(app.services.api, 'uploadRun');

  await Promise.all([processQueue(app), processQueue(app)]);

  expect(uploadRequest).toHaveBeenCalledTimes(1);
});

describe('accounts', () => {
  it('never sends a run that another account queued', async () => {
    await queueRun(app);
    await app.services.accounts.signOut();
    const otherUid = app.server.addRider('Other');
    await signInAs(app, otherUid);

    await processQueue(app);
    await app.services.uploads.uploadRun({ runId: 'Run A', ownerUid: otherUid });

    expect(listPublicRunNames(app)).toEqual([]);
    expect(getUploadState(app)).toBe('queued');
  });

  it('stops a pass when the account changes during it', async () => {
    await queueRun(app, 'Run A');
    await queueRun(app, 'Run B');
    app.server.setDelay(1000);
    void processQueue(app);
    await jest.advanceTimersByTimeAsync(500);

    await signInAs(app, app.server.addRider('Other'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(listPublicRunNames(app)).toEqual(['Run A']);
  });

  it('keeps the queue when the token has expired, and sends it after sign-in', async () => {
    app.server.revokeTokens(app.ownerUid);
    await uploadRun(app);
    expect(app.services.session.getUid()).toBeNull();

    await signInAs(app, app.ownerUid);
    await processQueue(app);

    expect(listPublicRunNames(app)).toEqual(['Run A']);
  });
});

describe('failures', () => {
  it.each(['forbidden', 'not_found'] as const)('removes the entry after %s', async (code) => {
    app.server.setFailure(code);

    await uploadRun(app);

    expect(getUploadState(app)).toBe('local');
  });

  it.each(['invalid_track', 'payload_too_large', 'rate_limited', 'internal_error'] as const)(
    'keeps the entry with its reason after %s',
    async (code) => {
      app.server.setFailure(code);

      await uploadRun(app);

      expect(app.services.repositories.uploadQueue.getEntry('Run A')).toMatchObject({
        failureCode: code,
        failureMessage: FAKE_FAILURE_MESSAGE,
      });
    },
  );

  it('sends the next run after a rejected one', async () => {
    await queueRun(app, 'Run A');
    await queueRun(app, 'Run B');
    jest
      .spyOn(app.services.api, 'uploadRun')
      .mockRejectedValueOnce(new ApiError('invalid_track', 'Rejected.'));

    await processQueue(app);

    expect(listPublicRunNames(app)).toEqual(['Run B']);
  });
});
