import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { showDialog } from '../../store/dialogStore';

/** Returns a function that cancels the recording, after a confirmation when it has points. */
export function useCancelRecording(): () => Promise<void> {
  const { t } = useTranslation();
  const { recording } = useServices();

  return async () => {
    if (recording.store.getState().hasPoints) {
      const actionId = await showDialog({
        icon: 'trash-alt',
        tone: 'negative',
        title: t('record.discard.title'),
        message: t('record.discard.message'),
        actions: [{ id: 'discard', label: t('record.discard.confirm'), variant: 'destructive' }],
        dismissLabel: t('record.discard.dismiss'),
      });
      if (actionId === null) return;
    }
    recording.cancel();
  };
}
