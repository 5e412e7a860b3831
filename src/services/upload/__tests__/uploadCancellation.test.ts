import { relaunchTestApp, signInAs } from '../../../../dev/testing/renderApp';
import {
  createUploadTestApp,
  getUploadState,
  listPublicRunNames,
  processQueue,
  queueRun,
  setOnline,
  uploadRun,
  type UploadTestApp,
} from '../../../../dev/testing/uploadHarness';

let app: UploadTestApp;

beforeEach(async () => {
  app = await createUploadTestApp();
});

async function cancelUpload() {
  app.services.uploads.cancelUpload({ runId: 'Run A', ownerUid: app.ownerUid });
  await jest.advanceTimersByTimeAsync(0);
}

async function cancelOfflineAfterLostResponse() {
  app.server.loseNextResponse('uploadRun');
  await uploadRun(app);
  setOnline(app, false);
  await cancelUpload();
  setOnline(app, true);
}

it('does not send a cancelled upload', async () => {
  await queueRun(app);

  await cancelUpload();
  await processQueue(app);

  expect(listPublicRunNames(app)).toEqual([]);
  expect(getUploadState(app)).toBe('local');
});

it('removes the copy of an upload whose response was lost', async () => {
  app.server.loseNextResponse('uploadRun');
  await uploadRun(app);

  await cancelUpload();

  expect(listPublicRunNames(app)).toEqual([]);
});

it('removes the copy of an upload that is cancelled during its request', async () => {
  app.server.setDelay(1000);
  void uploadRun(app);
  await jest.advanceTimersByTimeAsync(500);

  await cancelUpload();
  await jest.advanceTimersByTimeAsync(5000);

  expect(listPublicRunNames(app)).toEqual([]);
  expect(getUploadState(app)).toBe('local');
});

it('sends an offline cancellation after the run is deleted and the app relaunches', async () => {
  await cancelOfflineAfterLostResponse();
  app.services.repositories.runs.deleteRun('Run A');

  const relaunchedApp = relaunchTestApp(app);
  await relaunchedApp.services.session.restoreSession();
  await processQueue(relaunchedApp);

  expect(listPublicRunNames(app)).toEqual([]);
});

it('keeps a cancellation while another account is signed in', async () => {
  await cancelOfflineAfterLostResponse();
  await signInAs(app, app.server.addRider('Other'));
  await processQueue(app);

  await signInAs(app, app.ownerUid);
  await processQueue(app);

  expect(listPublicRunNames(app)).toEqual([]);
});

it('does not apply an unsent cancellation to a later upload of the run', async () => {
  await cancelOfflineAfterLostResponse();

  await uploadRun(app);
  await processQueue(app);

  expect(listPublicRunNames(app)).toEqual(['Run A']);
});
