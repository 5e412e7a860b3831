import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { showToast } from '../../store/toastStore';

/** A mutation that shows and reports a failure of `runExport`. */
export function useExportMutation<Input>(
  runExport: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return useMutation({
    mutationFn: runExport,
    onError(error) {
      crashReporter.reportError(error);
      showToast(t('gpx.export.failed'), 'negative');
    },
  });
}
