import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook, FONT_FAMILIES, RADIUS, SPACING, useTheme } from '../theme';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string | null;
  hint?: string;
}

export function TextField({
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = Boolean(errorMessage);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {!hasError && hint !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.button,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 160, maxHeight: 240, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
}));
