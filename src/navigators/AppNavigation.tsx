import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCatalogueRefresh } from '@/hooks/useCatalogueRefresh';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { colors } from '@/theme';

import { linking } from './linking';
import { RootStack } from './RootStack';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, card: colors.canvas },
};

const HOME_STATE = { routes: [{ name: 'MainTabs' }] };

/** `startsAtHome` ignores the link that opened the app, whose screen may be the one that crashed. */
export function AppNavigation({ startsAtHome }: { startsAtHome: boolean }): ReactElement {
  useCatalogueRefresh();
  useLiveUpdates();
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
