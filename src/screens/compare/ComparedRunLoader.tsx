import type { ReactElement } from 'react';

import type { ComparedRun } from './comparedRun';
import type { RunReference } from '../../navigation/routes';
import { RunLoader } from '../runDetail/RunLoader';

interface ComparedRunLoaderProps {
  reference: RunReference;
  children: (run: ComparedRun) => ReactElement;
}

export function ComparedRunLoader({ reference, children }: ComparedRunLoaderProps): ReactElement {
  return (
    <RunLoader runId={reference.source === 'local' ? reference.runId : reference.remoteId}>
      {({ run, points }) => children({ ...run, rider: null, points })}
    </RunLoader>
  );
}
