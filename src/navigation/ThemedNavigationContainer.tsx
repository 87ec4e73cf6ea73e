import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useTheme} from '@rneui/themed';
import {useMemo, type PropsWithChildren} from 'react';

export function ThemedNavigationContainer({children}: PropsWithChildren) {
  const {colors, mode} = useTheme().theme;
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {...colors, notification: colors.error},
    }),
    [colors, mode],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
