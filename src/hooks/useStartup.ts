import { Poppins_300Light } from '@expo-google-fonts/poppins/300Light';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { ZenKakuGothicNew_400Regular } from '@expo-google-fonts/zen-kaku-gothic-new/400Regular';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadStoredCatalogue } from '@/services/catalogueRefresh';
import type { CatalogueFile } from '@/services/types';
import { loadPersistedStores } from '@/stores/persistedStores';

type StartupStatus = 'loading' | 'ready' | 'failed';

const FONTS = {
  Poppins_300Light,
  Poppins_400Regular,
  Poppins_600SemiBold,
  ZenKakuGothicNew_400Regular,
  ZenKakuGothicNew_700Bold,
  ...MaterialCommunityIcons.font,
};

/**
 * Loads the user's data, the fonts and the downloaded catalogue behind the splash screen, again for
 * each `attempt`. A screen rendered before the catalogue would report its new courses as missing.
 */
export function useStartup(catalogueFile: CatalogueFile, attempt: number): StartupStatus {
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    // The system font is an acceptable fallback; unread user data is not.
    void Promise.allSettled([
      loadPersistedStores(),
      loadFonts(FONTS),
      loadStoredCatalogue(catalogueFile),
    ]).then(([stores]) => setStatus(stores.status === 'fulfilled' ? 'ready' : 'failed'));
  }, [catalogueFile, attempt]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  return status;
}
