import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, useTheme, type Tone } from '../theme';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  size?: 'small' | 'large';
}

export function Badge({ label, icon, tone = 'accent', size = 'small' }: BadgeProps): ReactElement {
  const { tints } = useTheme();
  const isSmall = size === 'small';
  return (
    <View style={[styles.badge, styles[size], { backgroundColor: tints[tone] }]}>
      {icon !== undefined && <Icon name={icon} color={tone} size={isSmall ? 9 : 11} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'secondaryStrong'}
        color={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  small: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  large: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
});
