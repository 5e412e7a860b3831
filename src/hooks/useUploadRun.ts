import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import type { UploadKey } from '../database/uploadQueueRepository';
import { showUploadToast } from '../services/upload/uploadToasts';
import { showDialog } from '../store/dialogStore';
import { showToast } from '../store/toastStore';

/** Returns a function that uploads a run. An account's first upload asks for confirmation. */
export function useUploadRun(): (key: UploadKey) => Promise<void> {
  const { t } = useTranslation();
  const { uploads, flags, crashReporter } = useServices();

  async function confirmPrivacy(ownerUid: string): Promise<boolean> {
    const flagKey = `hasConfirmedPublicUploads:${ownerUid}`;
    if ((await flags.getItem(flagKey)) !== null) return true;

    const actionId = await showDialog({
      icon: 'globe',
      title: t('upload.privacy.title'),
      message: t('upload.privacy.message'),
      actions: [{ id: 'upload', label: t('upload.privacy.confirm') }],
    });
    if (actionId === null) return false;
    await flags.setItem(flagKey, 'true');
    return true;
  }

  return async (key) => {
    try {
      if (!(await confirmPrivacy(key.ownerUid))) return;
      const result = await uploads.uploadRun(key);
      if (result) showUploadToast(result);
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t('common.writeFailed'), 'negative');
    }
  };
}
