import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from './HeaderBar';
import { RecordingBanner } from './RecordingBanner';
import { Screen } from './Screen';
import { SettingsButton } from './SettingsButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';

interface TabScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every tab except Record: title, Settings button and status banners. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen hasTabBar>
      <HeaderBar
        actions={
          <>
            {actions}
            <SettingsButton />
          </>
        }
      >
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
      </HeaderBar>
      <RecordingBanner style={styles.banner} />
      {!isOnline && (
        <View style={styles.banner}>
          <Banner icon="wifi" message={t('common.offline')} />
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
});
