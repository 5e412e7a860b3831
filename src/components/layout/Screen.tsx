import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, RECORD_BUTTON_OVERHANG, SCREEN_MARGIN, SPACING } from '../../theme';

const BottomClearanceContext = createContext(0);

interface ScreenProps {
  hasTabBar?: boolean;
  children: ReactNode;
}

export function Screen({ hasTabBar = false, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomClearanceContext value={hasTabBar ? RECORD_BUTTON_OVERHANG : insets.bottom}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>
    </BottomClearanceContext>
  );
}

/** Content style with the screen's margins, clear of the Record button or the home indicator. */
export function useScreenContentStyle(): ViewStyle {
  const bottomClearance = useContext(BottomClearanceContext);
  return {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: bottomClearance + SPACING.md,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
