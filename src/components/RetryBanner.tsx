import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { describeError } from '../api/describeError';

interface RetryBannerProps {
  error: Error;
  onRetry: () => unknown;
}

/** A failed request on a screen that still shows the data it loaded before. */
export function RetryBanner({ error, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="exclamation-triangle"
      tone="negative"
      message={describeError(error)}
      actions={[{ label: t('common.retry'), onPress: () => onRetry() }]}
    />
  );
}
