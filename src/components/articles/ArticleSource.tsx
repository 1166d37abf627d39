import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Article } from '@/api/articles';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { openWebLink } from '@/services/openWebLink';
import { colors } from '@/theme';

export function ArticleSource({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const { sourceCredit, sourceUrl } = article;
  return (
    <View testID="article-source" className="gap-0.5 border-y border-outline py-5">
      <AppText variant="caption" color={colors.muted}>
        {t('articles.source')}
      </AppText>
      <AppText weight="bold">{sourceCredit}</AppText>
      {sourceUrl && (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('articles.openSource')}
          onPress={() => openWebLink(sourceUrl)}
          className="mt-3"
        />
      )}
    </View>
  );
}
