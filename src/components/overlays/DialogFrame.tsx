import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, RADIUS, SPACING } from '../../theme';

interface DialogFrameProps {
  onDismiss: () => void;
  children: ReactNode;
}

export function DialogFrame({ onDismiss, children }: DialogFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.sm;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingVertical }]}
          keyboardShouldPersistTaps="handled"
        >
          <View style={styles.dialog}>{children}</View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 328,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
