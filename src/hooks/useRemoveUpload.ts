import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import type { PublicRun } from '../api/types';
import { removeUploadWithToasts } from '../services/upload/uploadToasts';
import { showDialog } from '../store/dialogStore';

/** Returns a function that confirms and removes an upload, and resolves with its success. */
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
    return actionId !== null && removeUploadWithToasts(uploads, remoteId, 'remove');
  };
}
