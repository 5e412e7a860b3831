import { i18n } from '../i18n';

export function getDefaultRunName(localHour: number): string {
  if (localHour < 5 || localHour >= 22) return i18n.t('runs.defaultNames.night');
  if (localHour < 12) return i18n.t('runs.defaultNames.morning');
  if (localHour < 14) return i18n.t('runs.defaultNames.lunch');
  if (localHour < 18) return i18n.t('runs.defaultNames.afternoon');
  return i18n.t('runs.defaultNames.evening');
}
