import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Article } from '@/api/articles';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { estimateReadingMinutes } from '@/domain/articles';
import { joinJapanesePhrases } from '@/domain/japanesePhrases';
import { colors } from '@/theme';

import { CATEGORY_STYLES } from './categoryStyles';
import { useArticleLabels } from './useArticleLabels';

export function ArticleHeader({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const { categoryLabel, dateLabel } = useArticleLabels(article);
  const minutes = estimateReadingMinutes(article.bodyMarkdown);

  return (
    <View className="items-start gap-3 border-b border-outline py-6">
      <Pill label={categoryLabel} color={CATEGORY_STYLES[article.category].color} />
      <AppText role="heading" aria-label={article.title} variant="title" className="self-stretch">
        {joinJapanesePhrases(article.title)}
      </AppText>
      <View className="self-stretch">
        <AppText variant="label" weight="bold">
          {article.sourceCredit}
        </AppText>
        <AppText variant="label" color={colors.muted}>
          {dateLabel + t('common.separator') + t('articles.readingTime', { minutes })}
        </AppText>
      </View>
    </View>
  );
}
