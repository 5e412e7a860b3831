import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCancelRecording } from './useCancelRecording';
import { Button } from '../../components/Button';
import { useScreenContentStyle } from '../../components/layout/Screen';
import { useRecording } from '../../hooks/useRecording';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme';

export function RecordingControls(): ReactElement {
  const { t } = useTranslation();
  const { recording, haptics } = useServices();
  const contentStyle = useScreenContentStyle();
  const cancelRecording = useCancelRecording();
  const autoRearm = useRecording((snapshot) => snapshot.autoRearm);
  const isWaiting = useRecording((snapshot) => snapshot.status === 'waiting');

  function finishRecording(): void {
    haptics.playSuccess();
    recording.finish();
  }

  return (
    <View style={[contentStyle, styles.controls]}>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="glove"
        onPress={cancelRecording}
        style={styles.cancel}
      />
      {(autoRearm || !isWaiting) && (
        <Button
          label={autoRearm ? t('record.day.end') : t('record.finish')}
          icon="flag-checkered"
          size="glove"
          onPress={finishRecording}
          style={styles.finish}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 0, flexDirection: 'row', gap: SPACING.md, paddingTop: SPACING.md },
  cancel: { flexGrow: 1 },
  finish: { flexGrow: 5 },
});
