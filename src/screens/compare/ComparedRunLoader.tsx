import type { ReactElement } from 'react';

import type { ComparedRun } from './comparedRun';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useSession } from '../../hooks/useSession';
import type { RunReference } from '../../navigation/routes';
import { PublicRunLoader } from '../publicRun/PublicRunLoader';
import { RunLoader } from '../runDetail/RunLoader';

interface ComparedRunLoaderProps {
  reference: RunReference;
  children: (run: ComparedRun) => ReactElement;
}

/** Renders `children` once a local or public run is loaded, and a whole screen until then. */
export function ComparedRunLoader({ reference, children }: ComparedRunLoaderProps): ReactElement {
  const { account } = useSession();
  return reference.source === 'local' ? (
    <RunLoader runId={reference.runId}>
      {({ run, points }) => children({ ...run, riderName: null, points })}
    </RunLoader>
  ) : (
    <PublicRunLoader remoteId={reference.remoteId}>
      {({ run, points }) => {
        const riderName = run.ownerUid === account?.uid ? null : run.ownerName;
        const thumbnail = decodeThumbnail(run.thumbnail);
        return children({ ...run, id: run.remoteId, riderName, thumbnail, points });
      }}
    </PublicRunLoader>
  );
}
