import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from './Skeleton';
import { ErrorCard } from './StateCard';
import { isConnectionError } from '../api/apiError';
import { describeError } from '../api/describeError';
import { useIsOnline } from '../hooks/useIsOnline';

interface RemoteQueryStateProps {
  query: { error: Error | null; refetch: () => unknown };
}

/** What a screen shows while a query of the server has no data. */
export function RemoteQueryState({ query }: RemoteQueryStateProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query.error === null) return <Skeleton />;
  const message = describeError(query.error);
  if (!isConnectionError(query.error)) {
    return <ErrorCard message={message} onRetry={query.refetch} />;
  }
  return (
    <ErrorCard
      icon={isOnline ? 'plug' : 'wifi'}
      title={t(isOnline ? 'account.unreachableTitle' : 'account.offlineTitle')}
      message={message}
      onRetry={query.refetch}
    />
  );
}
