import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../hooks/useSettings';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme: preference } = useSettings();
  const systemScheme = useColorScheme();
  const isLight = (preference === 'system' ? systemScheme : preference) === 'light';
  return (
    <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      {children}
    </ThemeContext>
  );
}
