import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentAd } from '@/hooks/useCurrentAd';
import { useImageFailure } from '@/hooks/useImageFailure';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { openWebLink } from './openWebLink';

/** The operator's own banner from GET /ads. It takes no space when there is none to show. */
export function SponsorAdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const ad = useCurrentAd();
  const { hasFailed, reportFailure } = useImageFailure(ad?.imageUrl);
  if (!ad || hasFailed) return null;

  return (
    <Touchable
      role="link"
      aria-label={t('ads.accessibilityLabel', { text: ad.altText })}
      onPress={() => openWebLink(ad.linkUrl)}
      className="mx-4 my-1.5 min-h-11 flex-row items-center justify-center gap-2"
    >
      <View className="rounded-md border border-outline px-1.5 py-0.5">
        <AppText
          variant="caption"
          color={colors.muted}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('ads.mark')}
        </AppText>
      </View>
      <View className="aspect-[32/5] max-w-[320px] flex-1 overflow-hidden rounded-lg bg-panel">
        <Image
          testID="ad-image"
          source={ad.imageUrl}
          contentFit="contain"
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Touchable>
  );
}
