import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useStoreState } from '@context/AppStoreContext';
import { ThemeContext } from '@context/ThemeContext';
import { selectAppearance } from '@store/selectors';
import { DARK_THEME, LIGHT_THEME } from '@theme/colors';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemColorScheme = useColorScheme();
  const appearance = useStoreState(selectAppearance);
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
