import { act, renderHook } from '@testing-library/react-native';

import { buildPhaseTrack } from '../../../dev/simulator/phaseTrack';
import { advanceTime } from '../../../dev/testing/interactions';
import { mockAppState } from '../../../dev/testing/mockAppState';
import { relaunchTestApp, signInAs } from '../../../dev/testing/renderApp';
import { rideFor, standFor } from '../../../dev/testing/trackPhases';
import {
  createUploadTestApp,
  listPublicRunNames,
  queueRun,
  setOnline,
  type UploadTestApp,
} from '../../../dev/testing/uploadHarness';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useAppLifecycle } from '../../hooks/useAppLifecycle';

let app: UploadTestApp;
let setAppState: ReturnType<typeof mockAppState>;

beforeEach(async () => {
  const previousApp = await createUploadTestApp();
  await queueRun(previousApp);
  app = { ...previousApp, ...relaunchTestApp(previousApp) };
  setAppState = mockAppState();
});

async function launchApp() {
  renderHook(() => useAppLifecycle(app.services));
  await advanceTime();
}

it('sends the queue on launch', async () => {
  await launchApp();

  expect(listPublicRunNames(app)).toEqual(['Run A']);
});

it('sends the queue on reconnect', async () => {
  setOnline(app, false);
  await launchApp();

  setOnline(app, true);
  await advanceTime();

  expect(listPublicRunNames(app)).toEqual(['Run A']);
});

it('sends the queue on a return to the foreground', async () => {
  app.server.setFailure('service_unavailable');
  await launchApp();
  act(() => setAppState('background'));
  app.server.setFailure(null);

  act(() => setAppState('active'));
  await advanceTime();

  expect(listPublicRunNames(app)).toEqual(['Run A']);
});

it('sends the queue when its account signs in again', async () => {
  app.server.revokeTokens(app.ownerUid);
  await launchApp();

  await signInAs(app, app.ownerUid);
  await advanceTime();

  expect(listPublicRunNames(app)).toEqual(['Run A']);
});

it('sends nothing on a reconnect in the background', async () => {
  setOnline(app, false);
  await launchApp();
  act(() => setAppState('background'));

  setOnline(app, true);
  await advanceTime();

  expect(listPublicRunNames(app)).toEqual([]);
});

it('does not read the token while a background launch saves a run', async () => {
  const readToken = jest.spyOn(app.platform.tokenStore, 'readToken');
  const { recording, repositories } = app.services;
  setAppState('background');
  await launchApp();

  await recording.arm({ ...DEFAULT_SETTINGS, mode: 'auto', thresholds: DEFAULT_SETTINGS });
  recording.handleFixes(buildPhaseTrack([rideFor(30), standFor(8)]));
  await advanceTime();

  expect(repositories.runs.getStats().runCount).toBe(3);
  expect(readToken).not.toHaveBeenCalled();
});
