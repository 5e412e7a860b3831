import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { StoredRun } from '../../database/runTypes';
import { useRootNavigation } from '../../navigation/useRootNavigation';

export function RunActions({ run }: { run: StoredRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      <Button
        label={t('runs.detail.compare')}
        icon="exchange-alt"
        onPress={() =>
          navigation.push('ComparePicker', { base: { source: 'local', runId: run.id } })
        }
      />
      <Button
        label={t('runs.detail.share')}
        icon="share-alt"
        variant="secondary"
        onPress={() => navigation.navigate('ShareRun', { runId: run.id })}
      />
    </>
  );
}
