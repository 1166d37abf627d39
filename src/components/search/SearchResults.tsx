import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import { AppText } from '@/components/ui/AppText';
import {
  searchCatalogue,
  type SearchIndex,
  type SearchResult,
  suggestMunicipalities,
} from '@/domain/search';
import { colors } from '@/theme';

import { getTargetKey, renderTargetRow } from './ListedTargetRow';
import { MissingCourseHint } from './MissingCourseHint';
import { NoResults } from './NoResults';

/** In screen heights. A keystroke replaces every mounted row, so few are kept. */
const WINDOW_SIZE = 3;

interface SearchResultsProps {
  index: SearchIndex;
  query: string;
  onBrowse: () => void;
}

export const SearchResults = memo(function SearchResults({
  index,
  query,
  onBrowse,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<SearchResult>>(null);
  const results = useMemo(() => searchCatalogue(index, query), [index, query]);
  const countText = t('search.resultCount', { count: results.length });
  useIosAnnouncement(countText);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (results.length === 0) {
    return <NoResults suggestions={suggestMunicipalities(index, query)} onBrowse={onBrowse} />;
  }
  return (
    <FlatList
      ref={listRef}
      data={results}
      keyExtractor={getTargetKey}
      renderItem={renderTargetRow}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-4"
      ListHeaderComponent={
        <AppText aria-live="polite" variant="label" color={colors.muted} className="pt-1">
          {countText}
        </AppText>
      }
      ListFooterComponent={MissingCourseHint}
    />
  );
});
