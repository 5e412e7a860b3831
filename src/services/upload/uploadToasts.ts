import type { UploadResult } from './uploadSender';
import { isConnectionError } from '../../api/apiError';
import { describeError } from '../../api/describeError';
import { i18n } from '../../i18n';
import { showToast } from '../../store/toastStore';

function showFailureToast(runName: string, error: unknown): void {
  showToast(i18n.t('upload.failed', { name: runName, reason: describeError(error) }), 'negative');
}

/** For an upload that the rider has just requested. */
export function showUploadToast(result: UploadResult): void {
  if (result.type === 'uploaded') {
    const { speedRank, spot } = result.detail;
    showToast(i18n.t('upload.uploaded', { rank: speedRank, spot: spot.name }), 'positive');
  } else if (isConnectionError(result.error)) {
    showToast(i18n.t('upload.queued'));
  } else {
    showFailureToast(result.run.name, result.error);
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
    if (result.type === 'refused') showFailureToast(result.run.name, result.error);
  }
}
