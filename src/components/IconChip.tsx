import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RADIUS, useTheme, type Tone } from '../theme';

const ICON_SIZE_RATIO = 0.44;

interface IconChipProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconChip({ icon, tone = 'accent', size = 32 }: IconChipProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.chip, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * ICON_SIZE_RATIO)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
