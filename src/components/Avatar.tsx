import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { createStylesHook, RADIUS } from '../theme';

const MAX_INITIAL_COUNT = 2;

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, MAX_INITIAL_COUNT)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A rider's initials. The name is always beside it, so screen readers skip it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="secondaryStrong" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
}));
