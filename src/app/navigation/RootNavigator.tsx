import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSessionStore } from '@api/session';
import { LoadingScreen } from '../LoadingScreen';
import { SignedInEffects } from '../SignedInEffects';
import { SignedInProvider } from '../SignedInProvider';
import { useTheme } from '../theme';
import type { Theme } from '../theme';
import { navigationRef } from './navigationRef';
import { PrivateNavigator } from './PrivateNavigator';
import { PublicNavigator } from './PublicNavigator';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page },
  };
}

export function RootNavigator() {
  const status = useSessionStore(state => state.status);
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  if (status === 'restoring') {
    return <LoadingScreen />;
  }
  return (
    <NavigationContainer
      key={status}
      ref={navigationRef}
      theme={navigationTheme}
    >
      {status === 'signedIn' ? (
        <SignedInProvider>
          <PrivateNavigator />
          <SignedInEffects />
        </SignedInProvider>
      ) : (
        <PublicNavigator />
      )}
    </NavigationContainer>
  );
}
