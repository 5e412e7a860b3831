import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';

export function Wordmark({ variant = 'title' }: { variant?: 'title' | 'headline' }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant={variant}>
      {t('common.wordmark.start')}
      <AppText variant={variant} color="accent">
        {t('common.wordmark.end')}
      </AppText>
    </AppText>
  );
}
