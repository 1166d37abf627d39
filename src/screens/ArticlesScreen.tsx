import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ARTICLE_CATEGORIES, type CategoryFilter } from '@/api/articles';
import { ArticleList } from '@/components/articles/ArticleList';
import { ArticleListFallback } from '@/components/articles/ArticleListFallback';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { TabScreen } from '@/components/ui/TabScreen';
import { useArticleList } from '@/hooks/useArticleList';

const FILTERS: CategoryFilter[] = ['all', ...ARTICLE_CATEGORIES];

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const list = useArticleList(filter);
  const openArticle = useCallback(
    (articleId: string) => navigation.navigate('ArticleReader', { articleId }),
    [navigation],
  );

  return (
    <TabScreen title={t('common.tabs.Articles')}>
      <View className="pb-3">
        <ChipTabs
          options={FILTERS.map((value) => ({ value, label: t(`articles.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <ArticleList
        // Each category starts at its top.
        key={filter}
        list={list}
        fallback={
          <ArticleListFallback
            query={list.query}
            isFiltered={filter !== 'all'}
            onShowAll={() => setFilter('all')}
          />
        }
        onOpen={openArticle}
      />
    </TabScreen>
  );
}
