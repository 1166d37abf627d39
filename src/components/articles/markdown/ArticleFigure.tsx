import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useImageFailure } from '@/hooks/useImageFailure';
import { colors } from '@/theme';

const DEFAULT_ASPECT_RATIO = 16 / 9;

export function ArticleFigure({ url, caption }: { url: string; caption: string }): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const { hasFailed, reportFailure } = useImageFailure(url);

  return (
    <View className="my-1 gap-2">
      {hasFailed ? (
        <View className="items-center gap-2 rounded-chip bg-panel px-4 py-8">
          <Icon name="image-off-outline" size={28} color={colors.muted} />
          <AppText variant="label" color={colors.muted} className="text-center">
            {t('articles.imageUnavailable')}
          </AppText>
        </View>
      ) : (
        <View className="w-full overflow-hidden rounded-chip bg-panel" style={{ aspectRatio }}>
          <Image
            testID="figure-image"
            source={url}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={reportFailure}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      {caption !== '' && (
        <AppText variant="label" color={colors.muted}>
          {caption}
        </AppText>
      )}
    </View>
  );
}
