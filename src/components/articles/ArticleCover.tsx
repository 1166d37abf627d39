import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Article } from '@/api/articles';
import { useImageFailure } from '@/hooks/useImageFailure';

import { CoverFallback } from './CoverFallback';

const FADE_DURATION_MS = 150;

interface ArticleCoverProps {
  article: Article;
  size: 'wide' | 'thumbnail';
}

/** Decorative: the title beside it names the article. */
export function ArticleCover({ article, size }: ArticleCoverProps): ReactElement {
  const { imageUrl, category } = article;
  const { hasFailed, reportFailure } = useImageFailure(imageUrl);
  const isWide = size === 'wide';
  const sizeClassName = isWide ? 'aspect-video w-full' : 'aspect-[5/4] w-[35%] rounded-xl';

  return (
    <View aria-hidden className={`overflow-hidden bg-raised ${sizeClassName}`}>
      {imageUrl && !hasFailed ? (
        <Image
          testID="cover-image"
          source={imageUrl}
          transition={FADE_DURATION_MS}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverFallback category={category} iconSize={isWide ? 48 : 24} />
      )}
    </View>
  );
}
