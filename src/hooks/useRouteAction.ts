import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Course } from '@/api/types';
import { createRouteUrl, getEntrance } from '@/domain/routeUrl';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/stores/toast';

/** The map app covers the toast, so it opens no sooner than this. */
const NOTICE_READING_TIME_MS = 1500;

interface RouteAction {
  isPending: boolean;
  openRoute: () => Promise<void>;
}

/** Opens the map app with directions to `course`. The user's position goes nowhere else. */
export function useRouteAction(course: Course): RouteAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useServices();
  const [isPending, setIsPending] = useState(false);

  function showUnknownEntranceNotice(): Promise<void> {
    showToast({ tone: 'info', message: t('route.unknownEntrance') });
    return new Promise((resolve) => setTimeout(resolve, NOTICE_READING_TIME_MS));
  }

  async function openRoute(): Promise<void> {
    setIsPending(true);
    const entrance = getEntrance(course);
    const [origin] = await Promise.all([
      location.requestPosition(),
      entrance ? null : showUnknownEntranceNotice(),
    ]);
    setIsPending(false);
    if (!navigation.isFocused()) return;
    await openURL(createRouteUrl(Platform.OS, entrance ?? course, origin)).catch(() =>
      showToast({ tone: 'error', message: t('route.failed') }),
    );
  }

  return { isPending, openRoute };
}
