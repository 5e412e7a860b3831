import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/apiError';
import type { PublicRunDetail } from '../../api/types';
import { RemotePlaceholderScreen } from '../../components/RemotePlaceholderScreen';
import { usePublicRun, usePublicTrack } from '../../hooks/usePublicRun';
import type { RunTrack } from '../../hooks/useRuns';

export type LoadedPublicRun = PublicRunDetail & RunTrack;

interface PublicRunLoaderProps {
  remoteId: string;
  children: (loadedRun: LoadedPublicRun) => ReactElement;
}

/** Renders `children` once a public run and its track are loaded, and a whole screen until then. */
export function PublicRunLoader({ remoteId, children }: PublicRunLoaderProps): ReactElement {
  const runQuery = usePublicRun(remoteId);
  const trackQuery = usePublicTrack(remoteId);
  const error = runQuery.error ?? trackQuery.error;

  function refetchFailedQueries(): void {
    if (runQuery.isError) void runQuery.refetch();
    if (trackQuery.isError) void trackQuery.refetch();
  }

  if (runQuery.data && trackQuery.data && !hasErrorCode(error, 'not_found')) {
    return children({ ...runQuery.data, ...trackQuery.data });
  }
  return (
    <RemotePlaceholderScreen
      resource="publicRun"
      query={{ error, refetch: refetchFailedQueries }}
    />
  );
}
