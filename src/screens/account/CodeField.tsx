import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStylesHook, RADIUS, SPACING, useTheme } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** A pasted code may have spaces or words around it, or follow digits that were typed before. */
function extractCode(text: string): string {
  const digits = /\d{6,}/.exec(text)?.[0] ?? text.replace(/\D/g, '');
  return digits.slice(-CODE_LENGTH);
}

/** One invisible input over a cell per digit, so that paste and autofill work as usual. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === code.length && styles.next, hasError && styles.invalid]}
          >
            <AppText variant="largeFigure">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('account.code.label')}
        value={code}
        onChangeText={(text) => onChange(extractCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  next: { borderColor: colors.accent },
  invalid: { borderColor: colors.negative },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.011, color: colors.surface },
}));
