import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import {
  createStylesHook,
  GLOVE_TOUCH_TARGET,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  type ColorName,
} from '../theme';

export type ButtonVariant = 'primary' | 'secondary' | 'muted' | 'destructive' | 'link';

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccentFill',
  secondary: 'text',
  muted: 'textMuted',
  destructive: 'negative',
  link: 'accent',
};
const TEXT_VARIANTS = { compact: 'secondaryStrong', regular: 'button', glove: 'header' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof TEXT_VARIANTS;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], styles[size], isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {!isLoading && icon !== undefined && (
        <Icon name={icon} color={color} size={size === 'compact' ? 13 : 16} />
      )}
      <AppText variant={TEXT_VARIANTS[size]} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  muted: { borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: tints.negative },
  link: {},
  compact: { minHeight: TOUCH_TARGET },
  regular: { minHeight: 52 },
  glove: { minHeight: GLOVE_TOUCH_TARGET },
}));
