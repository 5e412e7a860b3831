import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredRun } from '../../database/runTypes';
import { useIsPersonalBest } from '../../hooks/useRuns';
import { Badge } from '../Badge';

export function RunBadges({ run }: { run: StoredRun }): ReactElement {
  const { t } = useTranslation();
  const isPersonalBest = useIsPersonalBest(run);
  return (
    <>
      {isPersonalBest && <Badge icon="trophy" label={t('runs.badges.personalBest')} />}
      {run.pendingUpload && <Badge icon="clock" tone="info" label={t('runs.badges.queued')} />}
      {run.uploaded && <Badge icon="globe" tone="positive" label={t('runs.badges.public')} />}
    </>
  );
}
