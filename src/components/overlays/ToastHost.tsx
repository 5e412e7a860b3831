import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '../../store/toastStore';
import { createStylesHook, RADIUS, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconChip } from '../IconChip';

const DURATIONS_MS: Record<Toast['tone'], number> = { info: 5000, positive: 3000, negative: 5000 };
/** Below the header, a toast is clear of the keyboard, of Back and of a screen's main button. */
const HEADER_CLEARANCE = 68;
const ICONS: Record<Toast['tone'], IconName> = {
  info: 'info',
  positive: 'check',
  negative: 'exclamation',
};

/** Renders the toast that `showToast` opened. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.toast, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <View style={styles.iconBackground}>
        <IconChip icon={ICONS[toast.tone]} tone={toast.tone} size={28} />
      </View>
      <AppText variant="bodyStrong" color="background" style={styles.message}>
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: `0 8px 28px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  iconBackground: { borderRadius: RADIUS.pill, backgroundColor: colors.background },
  message: { flex: 1 },
}));
