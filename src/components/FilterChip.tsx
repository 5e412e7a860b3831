import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from '../theme';

interface FilterChipProps {
  label: string;
  isActive: boolean;
  onPress: () => void;
  /** Makes the chip a button that opens a list of choices, instead of a checkbox. */
  hasMenu?: boolean;
}

export function FilterChip({ label, isActive, onPress, hasMenu }: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textMuted';
  return (
    <Touchable
      role={hasMenu ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={hasMenu ? undefined : isActive}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isActive && styles.activeChip]}>
        {isActive && !hasMenu && <Icon name="check" color={color} size={10} />}
        <AppText variant="secondaryStrong" color={color}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" color={color} size={10} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  target: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: RADIUS.pill,
  },
  activeChip: { borderColor: colors.accentFill, backgroundColor: tints.accent },
}));
