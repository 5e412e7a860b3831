import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface StackScreenProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a pencil. */
  titleEditor?: { label: string; onPress: () => void };
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs, with a back button. */
export function StackScreen({
  title,
  subtitle,
  titleEditor,
  actions,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const heading = (
    <>
      <View style={styles.titleLine}>
        <AppText role="heading" variant="header" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {titleEditor && <Icon name="pen" size={12} color="textMuted" />}
      </View>
      {subtitle !== undefined && (
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <Screen>
      <HeaderBar
        leading={<IconButton icon="chevron-left" label={t('common.back')} onPress={closeScreen} />}
        actions={actions}
      >
        {titleEditor ? (
          <Touchable
            aria-label={titleEditor.label}
            onPress={titleEditor.onPress}
            style={styles.titleButton}
          >
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </HeaderBar>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
