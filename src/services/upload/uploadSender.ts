import type { Api } from '../../api/api';
import { ApiError, hasErrorCode } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import type { PublicRunDetail, RunUpload } from '../../api/types';
import type { Repositories } from '../../database/repositories';
import type { UploadKey } from '../../database/uploadQueueRepository';
import type { Run } from '../../domain/run';
import type { CrashReporter } from '../platformServices';
import { reportUnexpectedError } from '../reportUnexpectedError';
import type { SessionService } from '../sessionService';

export type UploadResult = { run: Run } & (
  { type: 'uploaded'; detail: PublicRunDetail } | { type: 'queued' | 'refused'; error: unknown }
);

export interface UploadSenderDependencies {
  api: Api;
  session: SessionService;
  repositories: Repositories;
  crashReporter: CrashReporter;
}

/** Both calls send nothing unless their row still exists and its owner is signed in. */
interface UploadSender {
  /** Resolves with null when nothing was sent, or the upload was cancelled during the request. */
  sendUpload(key: UploadKey): Promise<UploadResult | null>;
  sendCancellation(key: UploadKey): Promise<void>;
}

export function createUploadSender(dependencies: UploadSenderDependencies): UploadSender {
  const { api, session, repositories, crashReporter } = dependencies;
  const { runs, trackPoints, uploadQueue, uploadCancellations } = repositories;

  function isQueued({ runId, ownerUid }: UploadKey): boolean {
    return uploadQueue.getEntry(runId)?.ownerUid === ownerUid;
  }

  function buildRunUpload({ id, name, sport, utcOffsetMinutes, spotName }: Run): RunUpload {
    const track = { version: 1, points: trackPoints.getPoints(id) } as const;
    return { clientRunId: id, name, sport, utcOffsetMinutes, spotName, track };
  }

  async function requestUpload(run: Run): Promise<UploadResult> {
    try {
      return { type: 'uploaded', run, detail: await api.uploadRun(buildRunUpload(run)) };
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      const type = hasErrorCode(error, 'forbidden', 'not_found') ? 'refused' : 'queued';
      return { type, run, error };
    }
  }

  function storeResult(key: UploadKey, result: UploadResult): void {
    const { runId, ownerUid } = key;
    if (result.type === 'queued') {
      const code = result.error instanceof ApiError ? result.error.code : null;
      uploadQueue.recordFailure(runId, code, describeError(result.error));
      return;
    }

    uploadQueue.deleteEntry(runId);
    if (result.type === 'uploaded') {
      runs.markUploaded(runId, { remoteId: result.detail.run.remoteId, ownerUid });
      // An earlier cancellation that never got through must not delete this copy.
      uploadCancellations.deleteCancellation(key);
    }
  }

  return {
    async sendUpload(key) {
      const run = runs.getRun(key.runId);
      if (!run || !isQueued(key) || key.ownerUid !== session.getUid()) return null;

      const result = await requestUpload(run);
      if (!isQueued(key)) return null;
      repositories.runInTransaction(() => storeResult(key, result));
      return result;
    },

    async sendCancellation(key) {
      if (!uploadCancellations.hasCancellation(key) || key.ownerUid !== session.getUid()) return;
      await api.deleteUpload(key.runId);
      uploadCancellations.deleteCancellation(key);
    },
  };
}
