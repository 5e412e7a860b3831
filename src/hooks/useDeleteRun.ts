import { useTranslation } from 'react-i18next';

import { useChangeRuns } from './useRuns';
import { useServices } from './useServices';
import type { Run } from '../domain/run';
import { removeUploadWithToasts } from '../services/upload/uploadToasts';
import { showDialog } from '../store/dialogStore';

type UploadState = 'local' | 'queued' | 'ownUpload' | 'otherUpload';

function getUploadState(run: Run, signedInUid: string | null): UploadState {
  if (run.uploaded) return run.ownerUid === signedInUid ? 'ownUpload' : 'otherUpload';
  return run.pendingUpload ? 'queued' : 'local';
}

/** Returns a function that deletes a run after a confirmation, and resolves with its success. */
export function useDeleteRun(): (run: Run) => Promise<boolean> {
  const { t } = useTranslation();
  const { recording, repositories, session, uploads } = useServices();
  const changeRuns = useChangeRuns();

  function confirmDeletion(run: Run): Promise<'run' | 'runAndUpload' | null> {
    const uploadState = getUploadState(run, session.getUid());
    const variant = 'destructive';
    return showDialog({
      icon: 'trash-alt',
      tone: 'negative',
      title: t('upload.deleteRun.title'),
      message: t(`upload.deleteRun.${uploadState}`, { name: run.name }),
      actions:
        uploadState === 'ownUpload'
          ? [
              { id: 'runAndUpload', label: t('upload.deleteRun.withUpload'), variant },
              { id: 'run', label: t('upload.deleteRun.keepUpload'), variant },
            ]
          : [{ id: 'run', label: t('common.delete'), variant }],
    });
  }

  return async (run) => {
    // Read before the dialog: the cancellation must also undo an upload that completes behind it.
    const queuedUpload = repositories.uploadQueue.getEntry(run.id);
    const scope = await confirmDeletion(run);
    if (scope === null) return false;
    if (scope === 'runAndUpload' && run.remoteId !== null) {
      const isRemoved = await removeUploadWithToasts(uploads, run.remoteId, 'deleteRun');
      if (!isRemoved) return false;
    }
    return changeRuns((runs) => {
      if (queuedUpload) uploads.cancelUpload(queuedUpload);
      runs.deleteRun(run.id);
      recording.reloadDay();
    });
  };
}
