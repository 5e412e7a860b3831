import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useScreenContentStyle } from './Screen';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';

/** Room for a field's message and the submit button between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 128;

interface FormScrollViewProps {
  title: string;
  message: string;
  illustration?: ReactNode;
  children: ReactNode;
}

/** A form's heading and fields, kept clear of the keyboard. */
export function FormScrollView({
  title,
  message,
  illustration,
  children,
}: FormScrollViewProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content]}
    >
      {illustration}
      <View style={styles.heading}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textMuted">{message}</AppText>
      </View>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
