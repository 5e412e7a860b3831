import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useRecording } from '../../hooks/useRecording';
import { useOpenTab } from '../../navigation/useRootNavigation';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Leads back to the Record tab while a recording is active. */
export function RecordingBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const status = useRecording((snapshot) => snapshot.status);

  if (status === 'idle') return null;
  return (
    <Touchable onPress={() => openTab('Record')} style={[styles.banner, style]}>
      <Icon name="dot-circle" color="onAccentFill" size={14} />
      <AppText variant="button" color="onAccentFill" style={styles.label}>
        {t(`record.banner.${status}`)}
      </AppText>
      <Icon name="chevron-right" color="onAccentFill" size={12} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentFill,
  },
  label: { flex: 1 },
}));
