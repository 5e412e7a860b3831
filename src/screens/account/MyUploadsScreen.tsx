import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Upload } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { RemoteList } from '../../components/RemoteList';
import { RunRow } from '../../components/run/RunRow';
import { SignInGate } from '../../components/SignInGate';
import { StateCard } from '../../components/StateCard';
import { decodeThumbnail } from '../../domain/thumbnail';
import { useRemoveUpload } from '../../hooks/useRemoveUpload';
import { useRunDates } from '../../hooks/useRunDates';
import { useUnits } from '../../hooks/useSettings';
import { useUploads } from '../../hooks/useUploads';
import { useOpenTab, useRootNavigation } from '../../navigation/useRootNavigation';
import { SPACING } from '../../theme';
import { formatSpeed } from '../../utils/formatMeasurement';
import { joinDetails } from '../../utils/joinDetails';

const ICON = 'cloud-upload-alt';

export function MyUploadsScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useUploads();
  const title = t('account.myUploads.title');

  return (
    <StackScreen title={title}>
      <SignInGate icon={ICON} title={title} message={t('account.myUploads.signedOut')}>
        <RemoteList
          query={query}
          getKey={(upload) => upload.remoteId}
          renderItem={(upload) => <UploadRow upload={upload} />}
          emptyState={
            <StateCard
              icon={ICON}
              title={t('account.myUploads.emptyTitle')}
              message={t('account.myUploads.emptyMessage')}
            >
              <Button label={t('account.myUploads.emptyAction')} onPress={() => openTab('Runs')} />
            </StateCard>
          }
        />
      </SignInGate>
    </StackScreen>
  );
}

function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const units = useUnits();
  const { formatShortDate } = useRunDates();
  const removeUpload = useRemoveUpload();

  return (
    <View style={styles.row}>
      <View style={styles.run}>
        <RunRow
          thumbnail={decodeThumbnail(upload.thumbnail)}
          title={upload.name}
          details={joinDetails(formatShortDate(upload), upload.spotName)}
          figure={formatSpeed(upload.maxSpeedMps, units)}
          onPress={() => navigation.navigate('PublicRun', { remoteId: upload.remoteId })}
        />
      </View>
      <IconButton
        icon="trash-alt"
        color="negative"
        label={t('account.myUploads.removeNamed', { name: upload.name })}
        onPress={() => removeUpload(upload)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  run: { flex: 1, marginRight: -SPACING.sm },
});
