import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createUploadSender,
  type UploadResult,
  type UploadSenderDependencies,
} from './uploadSender';
import { hasErrorCode } from '../../api/apiError';
import type { UploadKey } from '../../database/uploadQueueRepository';
import { createSerialExecutor } from '../../utils/serialExecutor';
import type { Clock } from '../platformServices';
import { invalidateLocalRuns, invalidateRemoteQueries } from '../queryClient';
import { reportUnexpectedError } from '../reportUnexpectedError';

export interface UploadService {
  store: StoreApi<{ uploadingRunId: string | null }>;
  /** Queues the run and makes one attempt. Rejects only when the database fails. */
  uploadRun(key: UploadKey): Promise<UploadResult | null>;
  /** Makes one attempt at each of the signed-in account's cancellations and uploads. */
  processQueue(signal: AbortSignal): Promise<UploadResult[]>;
  /**
   * Also deletes any copy on the server, because an attempt's response may have been lost.
   * Offline, a later `processQueue` does that.
   */
  cancelUpload(key: UploadKey): void;
  /** Deletes a public run, and marks its local run as not uploaded. */
  removeUpload(remoteId: string): Promise<void>;
}

interface Dependencies extends UploadSenderDependencies {
  clock: Clock;
  queryClient: QueryClient;
}

export function createUploadService(dependencies: Dependencies): UploadService {
  const { api, session, repositories, crashReporter, clock, queryClient } = dependencies;
  const { runs, uploadQueue, uploadCancellations } = repositories;
  const store = createStore<{ uploadingRunId: string | null }>(() => ({ uploadingRunId: null }));
  const sender = createUploadSender(dependencies);
  // One request at a time, so that a cancellation cannot overtake the upload that it cancels.
  const executeSerially = createSerialExecutor();

  function scheduleUpload(key: UploadKey): Promise<UploadResult | null> {
    return executeSerially(async () => {
      store.setState({ uploadingRunId: key.runId });
      try {
        const result = await sender.sendUpload(key);
        if (result?.type === 'uploaded') void invalidateRemoteQueries(queryClient);
        return result;
      } finally {
        store.setState({ uploadingRunId: null });
        invalidateLocalRuns(queryClient);
      }
    });
  }

  async function scheduleCancellation(key: UploadKey): Promise<void> {
    try {
      await executeSerially(() => sender.sendCancellation(key));
      void invalidateRemoteQueries(queryClient);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
  }

  return {
    store,

    async uploadRun(key) {
      uploadQueue.insertEntry(key, clock.getTimestampMs());
      invalidateLocalRuns(queryClient);
      return scheduleUpload(key);
    },

    async processQueue(signal) {
      const ownerUid = session.getUid();
      if (ownerUid === null) return [];

      for (const key of uploadCancellations.listCancellations(ownerUid)) {
        if (signal.aborted) break;
        await scheduleCancellation(key);
      }
      const results: UploadResult[] = [];
      for (const key of uploadQueue.listEntries(ownerUid)) {
        if (signal.aborted) break;
        const result = await scheduleUpload(key);
        if (result) results.push(result);
      }
      return results;
    },

    cancelUpload(key) {
      repositories.runInTransaction(() => {
        uploadQueue.deleteEntry(key.runId);
        runs.markNotUploaded(key.runId);
        uploadCancellations.insertCancellation(key);
      });
      invalidateLocalRuns(queryClient);
      void scheduleCancellation(key);
    },

    async removeUpload(remoteId) {
      try {
        await api.deleteRun(remoteId);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) throw error;
      }
      runs.markNotUploadedByRemoteId(remoteId);
      invalidateLocalRuns(queryClient);
      void invalidateRemoteQueries(queryClient);
    },
  };
}
