import type { UploadResult } from './uploadSender';
import type { UploadService } from './uploadService';
import { isConnectionError } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import { i18n } from '../../i18n';
import { showToast } from '../../store/toastStore';

function showRefusalToast(runName: string, error: unknown): void {
  showToast(i18n.t('upload.refused', { name: runName, reason: describeError(error) }), 'negative');
}

/** For an upload that the rider has just requested. */
export function showUploadToast(result: UploadResult): void {
  if (result.type === 'uploaded') {
    const { speedRank, spot } = result.detail;
    showToast(i18n.t('upload.uploaded', { rank: speedRank, spot: spot.name }), 'positive');
  } else if (result.type === 'refused') {
    showRefusalToast(result.run.name, result.error);
  } else if (isConnectionError(result.error)) {
    showToast(i18n.t('upload.queued'));
  } else {
    showToast(i18n.t('upload.stillQueued'), 'negative');
  }
}

/** For an automatic retry. A run that stays queued shows its reason on Run Detail instead. */
export function showRetryToast(results: UploadResult[]): void {
  const uploadedCount = results.filter(({ type }) => type === 'uploaded').length;
  if (uploadedCount > 0) {
    showToast(i18n.t('upload.queueUploaded', { count: uploadedCount }), 'positive');
  }
  // Last, because a toast replaces the previous one.
  for (const result of results) {
    if (result.type === 'refused') showRefusalToast(result.run.name, result.error);
  }
}

/** Shows the progress and the result with the texts of `action`, and resolves with the success. */
export async function removeUploadWithToasts(
  uploads: UploadService,
  remoteId: string,
  action: 'remove' | 'deleteRun',
): Promise<boolean> {
  showToast(i18n.t('upload.remove.pending'));
  try {
    await uploads.removeUpload(remoteId);
    showToast(i18n.t(`upload.${action}.done`), 'positive');
    return true;
  } catch (error) {
    showToast(i18n.t(`upload.${action}.failed`, { reason: describeError(error) }), 'negative');
    return false;
  }
}
