import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { closeDialog, showDialog } from '../../store/dialogStore';

/** Returns a function that cancels the recording, after a confirmation when it has points. */
export function useCancelRecording(): () => Promise<void> {
  const { t } = useTranslation();
  const { recording } = useServices();

  async function confirmDiscard(): Promise<boolean> {
    // The run can end behind the dialog. A later confirmation would discard the next run instead.
    const unsubscribe = recording.store.subscribe((snapshot, previous) => {
      if (!snapshot.hasPoints || snapshot.day.runCount > previous.day.runCount) closeDialog(null);
    });
    const actionId = await showDialog({
      icon: 'trash-alt',
      tone: 'negative',
      title: t('record.discard.title'),
      message: t('record.discard.message'),
      actions: [{ id: 'discard', label: t('record.discard.confirm'), variant: 'destructive' }],
      dismissLabel: t('record.discard.dismiss'),
    });
    unsubscribe();
    return actionId !== null;
  }

  return async () => {
    if (!recording.store.getState().hasPoints || (await confirmDiscard())) recording.cancel();
  };
}
