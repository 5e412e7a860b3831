import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';

const MIN_DIAMETER = 140;
const MAX_DIAMETER = 272;

/** Gives the Arm button or the waiting ring the height that the rest of the screen leaves. */
export function DialFrame({
  children,
}: {
  children: (diameter: number) => ReactNode;
}): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View onLayout={handleLayout} style={styles.frame}>
      <View style={styles.dial}>{children(size?.height ?? MIN_DIAMETER)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: MIN_DIAMETER,
    maxHeight: MAX_DIAMETER,
  },
  dial: { position: 'absolute' },
});
