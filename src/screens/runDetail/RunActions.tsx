import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { StoredRun } from '../../database/runTypes';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';
import { PublicUploadCard } from '../upload/PublicUploadCard';
import { QueuedUploadCard } from '../upload/QueuedUploadCard';
import { UploadButton } from '../upload/UploadButton';

export function RunActions({ run }: { run: StoredRun }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <>
      {run.pendingUpload && <QueuedUploadCard runId={run.id} />}
      {run.remoteId !== null && <PublicUploadCard run={run} remoteId={run.remoteId} />}
      <Button
        label={t('runs.detail.compare')}
        icon="exchange-alt"
        onPress={() =>
          navigation.navigate('ComparePicker', { base: { source: 'local', runId: run.id } })
        }
      />
      <View style={styles.row}>
        {!run.pendingUpload && !run.uploaded && (
          <UploadButton runId={run.id} style={styles.button} />
        )}
        <Button
          label={t('runs.detail.share')}
          icon="share-alt"
          variant="secondary"
          onPress={() => navigation.navigate('ShareRun', { runId: run.id })}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  button: { flexGrow: 1 },
});
