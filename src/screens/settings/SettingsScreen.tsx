import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisplaySettings } from './DisplaySettings';
import { RecordingSettings } from './RecordingSettings';
import { AppText } from '../../components/AppText';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { Row, RowGroup } from '../../components/Row';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme';
import { AccountSettings } from '../account/AccountSettings';
import { ExportAllRunsRow } from '../gpx/ExportAllRunsRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <StackScreen title={t('settings.title')}>
      <ScreenScrollView>
        <AccountSettings />
        <DisplaySettings />
        <RecordingSettings />
        <RowGroup title={t('settings.groups.support')}>
          <ExportAllRunsRow />
          <Row
            icon="comment-dots"
            tone="positive"
            title={t('settings.feedback')}
            onPress={() => navigation.navigate('Feedback')}
          />
        </RowGroup>
        <View style={styles.footer}>
          <Wordmark variant="headline" />
          <AppText variant="secondary" color="textMuted">
            {t('settings.version', { version: device.appVersion })}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {t('settings.credits')}
          </AppText>
        </View>
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
});
