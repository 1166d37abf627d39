import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Article } from '@/api/articles';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { joinJapanesePhrases } from '@/domain/japanesePhrases';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { ArticleCover } from './ArticleCover';
import { CATEGORY_STYLES } from './categoryStyles';
import { useArticleLabels } from './useArticleLabels';

interface ArticleCardProps {
  article: Article;
  isFeatured?: boolean;
  onOpen: (articleId: string) => void;
}

export const ArticleCard = memo(function ArticleCard({
  article,
  isFeatured = false,
  onOpen,
}: ArticleCardProps): ReactElement {
  const { categoryLabel, dateLabel } = useArticleLabels(article);
  const isLargeText = useIsLargeText();
  const isStacked = isFeatured || isLargeText;

  return (
    <Touchable
      aria-label={[article.title, categoryLabel, dateLabel].join(', ')}
      onPress={() => onOpen(article.id)}
      className={`overflow-hidden rounded-panel border border-outline bg-panel ${
        isStacked ? 'flex-col items-stretch gap-0 p-0' : 'flex-row items-center gap-3.5 p-2.5'
      }`}
    >
      <ArticleCover article={article} size={isStacked ? 'wide' : 'thumbnail'} />
      <View className={`shrink grow gap-1 ${isStacked ? 'p-4 pt-3.5' : 'p-0 pr-1'}`}>
        <AppText variant="caption" weight="bold" color={CATEGORY_STYLES[article.category].color}>
          {categoryLabel}
        </AppText>
        <AppText
          variant={isFeatured ? 'headline' : 'body'}
          weight="bold"
          numberOfLines={isLargeText ? undefined : 3}
        >
          {isFeatured ? joinJapanesePhrases(article.title) : article.title}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {dateLabel}
        </AppText>
      </View>
    </Touchable>
  );
});
