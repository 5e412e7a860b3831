import { useTranslation } from 'react-i18next';

import { useChangeRuns } from './useRuns';
import { useServices } from './useServices';
import type { Run } from '../domain/run';
import { showDialog } from '../store/dialogStore';

/** Returns a function that deletes a run after a confirmation, and resolves with its success. */
export function useDeleteRun(): (run: Run) => Promise<boolean> {
  const { t } = useTranslation();
  const { recording } = useServices();
  const changeRuns = useChangeRuns();

  return async (run) => {
    const actionId = await showDialog({
      icon: 'trash-alt',
      tone: 'negative',
      title: t('upload.deleteRun.title'),
      message: t('upload.deleteRun.message', { name: run.name }),
      actions: [{ id: 'delete', label: t('common.delete'), variant: 'destructive' }],
    });
    if (actionId === null) return false;
    return changeRuns((runs) => {
      runs.deleteRun(run.id);
      recording.reloadDay();
    });
  };
}
