import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import type { SearchResult } from '@/domain/search';
import { colors, tabColors } from '@/theme';

import { getTargetKey, ListedTargetRow } from './ListedTargetRow';

const MAX_SUGGESTION_COUNT = 4;

interface NoResultsProps {
  suggestions: SearchResult[];
  onBrowse: () => void;
}

/** Compact and at the top, so that the suggestions stay visible above the keyboard. */
export function NoResults({ suggestions, onBrowse }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-4 px-4 pb-6 pt-1"
    >
      <Panel aria-live="polite" className="gap-1 p-4">
        <View className="flex-row items-center gap-2">
          <Icon name="map-search-outline" color={tabColors.Search} />
          <AppText role="heading" variant="heading" className="flex-1">
            {t('search.noResults.title')}
          </AppText>
        </View>
        <AppText variant="label" color={colors.muted}>
          {t('search.noResults.message')}
        </AppText>
      </Panel>
      {suggestions.length > 0 && (
        <View>
          <AppText role="heading" variant="label" weight="bold">
            {t('search.noResults.suggestions')}
          </AppText>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <ListedTargetRow key={getTargetKey(suggestion)} target={suggestion} />
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon="map-outline"
        label={t('search.browseTitle')}
        onPress={onBrowse}
      />
    </ScrollView>
  );
}
