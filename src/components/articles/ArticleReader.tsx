import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { Article } from '@/api/articles';
import { AppText } from '@/components/ui/AppText';
import { tabColors } from '@/theme';

import { ArticleCard } from './ArticleCard';
import { ArticleCover } from './ArticleCover';
import { ArticleHeader } from './ArticleHeader';
import { ArticleSource } from './ArticleSource';
import { ArticleBody } from './markdown/ArticleBody';

interface ArticleReaderProps {
  article: Article;
  nextArticles: Article[];
  onOpen: (articleId: string) => void;
}

export function ArticleReader({ article, nextArticles, onOpen }: ArticleReaderProps): ReactElement {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(
    ({ contentOffset, contentSize, layoutMeasurement }) => {
      const scrollRange = Math.max(1, contentSize.height - layoutMeasurement.height);
      progress.set(Math.min(1, Math.max(0, contentOffset.y / scrollRange)));
    },
  );
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));

  return (
    <>
      <Animated.View style={[styles.progressLine, progressStyle]} />
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <View className="w-full max-w-[680px] self-center pb-6">
          <ArticleCover article={article} size="wide" />
          <View className="gap-7 px-5">
            <ArticleHeader article={article} />
            <ArticleBody markdown={article.bodyMarkdown} />
            <ArticleSource article={article} />
          </View>
          {nextArticles.length > 0 && (
            <View className="gap-3 px-4 pt-7">
              <AppText role="heading" variant="heading" className="px-1">
                {t('articles.readNext')}
              </AppText>
              {nextArticles.map((nextArticle) => (
                <ArticleCard key={nextArticle.id} article={nextArticle} onOpen={onOpen} />
              ))}
            </View>
          )}
        </View>
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  progressLine: { height: 2, backgroundColor: tabColors.Articles, transformOrigin: 'left' },
});
