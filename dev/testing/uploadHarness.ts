import { buildNewRun } from './newRuns';
import { createTestApp, signInAs, type TestApp } from './renderApp';
import type { UploadResult } from '../../src/services/upload/uploadSender';

export interface UploadTestApp extends TestApp {
  ownerUid: string;
}

/** An install with the runs "Run A" and "Run B", whose ids equal their names, signed in. */
export async function createUploadTestApp(): Promise<UploadTestApp> {
  const app = await createTestApp();
  const ownerUid = app.server.addRider('Owner');
  await signInAs(app, ownerUid);
  app.services.repositories.saveRuns([
    buildNewRun('Run A'),
    buildNewRun('Run B', { startedAt: '2026-06-12T10:00Z' }),
  ]);
  return { ...app, ownerUid };
}

export function setOnline({ platform }: TestApp, isOnline: boolean): void {
  platform.network.store.setState({ isOnline });
}

export function uploadRun(app: UploadTestApp, runId = 'Run A'): Promise<UploadResult | null> {
  return app.services.uploads.uploadRun({ runId, ownerUid: app.ownerUid });
}

/** Leaves the run in the queue after one attempt without a connection. */
export async function queueRun(app: UploadTestApp, runId = 'Run A'): Promise<void> {
  setOnline(app, false);
  await uploadRun(app, runId);
  setOnline(app, true);
}

export function processQueue({ services }: TestApp): Promise<UploadResult[]> {
  return services.uploads.processQueue(new AbortController().signal);
}

export function listPublicRunNames({ server }: TestApp): string[] {
  return [...server.state.runs.values()].map((run) => run.name);
}

export function getUploadState({ services }: TestApp, runId = 'Run A'): string {
  const run = services.repositories.runs.getRun(runId);
  if (!run) return 'deleted';
  if (run.pendingUpload) return 'queued';
  return run.uploaded ? 'public' : 'local';
}
