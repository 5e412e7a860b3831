import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { showToast } from '../store/toastStore';

/** Returns a function that runs a database write, shows any failure, and returns its success. */
export function useLocalWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const { crashReporter } = useServices();

  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t('common.writeFailed'), 'negative');
      return false;
    }
  };
}
