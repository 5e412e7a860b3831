import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { RADIUS, SPACING, TOUCH_TARGET, useTheme, type Tone } from '../theme';

const BORDER_ALPHA_HEX = '59';

interface BannerProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({
  icon,
  message,
  title,
  tone = 'accent',
  actions,
}: BannerProps): ReactElement {
  const { colors, tints } = useTheme();
  const toneStyle = { backgroundColor: tints[tone], borderColor: colors[tone] + BORDER_ALPHA_HEX };
  return (
    <View role="alert" style={[styles.banner, toneStyle]}>
      <View style={styles.icon}>
        <Icon name={icon} color={tone} size={14} />
      </View>
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="secondary">{message}</AppText>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <AppText variant="button" color={tone}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  icon: { width: 20, height: 19, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.md,
  },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
