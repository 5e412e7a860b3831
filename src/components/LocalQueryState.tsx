import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from './Skeleton';
import { ErrorCard } from './StateCard';

interface LocalQueryStateProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** What a screen shows while a query of the phone's storage has no data. */
export function LocalQueryState({ query }: LocalQueryStateProps): ReactElement {
  const { t } = useTranslation();
  return query.isError ? (
    <ErrorCard message={t('common.readFailed')} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
