import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, type ReactNode, type Ref, useMemo } from 'react';

import { useTheme } from '@context/ThemeContext';

import type { MainParamList } from './routes';

interface ThemedNavigationContainerProps {
  ref?: Ref<NavigationContainerRef<MainParamList>>;
  children: ReactNode;
}

export function ThemedNavigationContainer({
  ref,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(
    () => ({
      dark: theme.colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        background: theme.background,
        border: theme.border,
        card: theme.surface,
        notification: theme.error.text,
        primary: theme.brand.text,
        text: theme.text,
      },
    }),
    [theme],
  );

  return (
    <NavigationContainer ref={ref} theme={navigationTheme}>
      {children}
    </NavigationContainer>
  );
}
