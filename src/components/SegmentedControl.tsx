import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from '../theme';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its labels instead of its parent's width. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isCompact = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, !isCompact && styles.stretched]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: { minHeight: TOUCH_TARGET, paddingVertical: SPACING.xs },
  stretched: { flex: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button - SPACING.xs,
  },
  selectedFace: { backgroundColor: colors.border },
}));
