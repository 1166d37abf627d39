import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getErrorKind } from '@/api/ApiError';
import { ArticleReader } from '@/components/articles/ArticleReader';
import { ReaderSkeleton } from '@/components/articles/ArticleSkeletons';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useArticle } from '@/hooks/useArticle';
import type { RootScreenProps } from '@/navigators/routes';

export function ArticleReaderScreen({
  route,
  navigation,
}: RootScreenProps<'ArticleReader'>): ReactElement {
  const { t } = useTranslation();
  const { article, nextArticles, error, refetch } = useArticle(route.params.articleId);
  const isWithdrawn = error !== null && getErrorKind(error) === 'notFound';

  function renderFallback(): ReactElement {
    if (!error) return <ReaderSkeleton />;
    if (!isWithdrawn) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="newspaper-remove"
        title={t('articles.notFoundTitle')}
        message={t('articles.notFoundMessage')}
      >
        <Button
          variant="secondary"
          label={t('articles.showAll')}
          onPress={() => navigation.popTo('MainTabs', { screen: 'Articles' })}
        />
      </EmptyState>
    );
  }

  return (
    <StackScreen title={t('common.tabs.Articles')}>
      {article && !isWithdrawn ? (
        <ArticleReader
          key={article.id}
          article={article}
          nextArticles={nextArticles}
          onOpen={(articleId) => navigation.push('ArticleReader', { articleId })}
        />
      ) : (
        <ScrollView contentContainerClassName="grow">{renderFallback()}</ScrollView>
      )}
    </StackScreen>
  );
}
