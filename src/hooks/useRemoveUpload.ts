import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { describeError } from '../api/describeError';
import type { PublicRun } from '../api/types';
import { showDialog } from '../store/dialogStore';
import { showToast } from '../store/toastStore';

/** Returns a function that removes an upload after a confirmation, and resolves with its success. */
export function useRemoveUpload(): (run: Pick<PublicRun, 'remoteId' | 'name'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { uploads } = useServices();

  return async ({ remoteId, name }) => {
    const actionId = await showDialog({
      icon: 'eye-slash',
      tone: 'negative',
      title: t('upload.remove.title'),
      message: t('upload.remove.message', { name }),
      actions: [{ id: 'remove', label: t('upload.remove.confirm'), variant: 'destructive' }],
    });
    if (actionId === null) return false;

    showToast(t('upload.remove.pending'));
    try {
      await uploads.removeUpload(remoteId);
      showToast(t('upload.remove.done'), 'positive');
      return true;
    } catch (error) {
      showToast(t('upload.remove.failed', { reason: describeError(error) }), 'negative');
      return false;
    }
  };
}
