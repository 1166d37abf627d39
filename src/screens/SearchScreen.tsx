import { type ReactElement, useCallback, useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, type TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RegionGrid } from '@/components/search/RegionGrid';
import { SearchField } from '@/components/search/SearchField';
import { SearchResults } from '@/components/search/SearchResults';
import { SearchResultsSkeleton } from '@/components/search/SearchResultsSkeleton';
import { AppText } from '@/components/ui/AppText';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSearchIndex } from '@/hooks/useSearchIndex';
import { colors } from '@/theme';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const index = useSearchIndex();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  // Rendering the results has a lower priority than the next keystroke.
  const query = useDeferredValue(text).trim();

  const clearText = useCallback(() => {
    inputRef.current?.clear();
    setText('');
  }, []);
  const showRegions = useCallback(() => {
    clearText();
    Keyboard.dismiss();
  }, [clearText]);

  function renderContent(): ReactElement {
    if (query === '') return <RegionGrid />;
    if (!index) return <SearchResultsSkeleton />;
    return <SearchResults index={index} query={query} onBrowse={showRegions} />;
  }

  // Android draws edge to edge, so its window does not shrink for the keyboard either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.canvas }}
    >
      {!isKeyboardVisible && (
        <View className="min-h-[68px] justify-center px-4 pt-2">
          <AppText role="heading" variant="title">
            {t('common.tabs.Search')}
          </AppText>
        </View>
      )}
      <SearchField
        inputRef={inputRef}
        hasText={text !== ''}
        onChangeText={setText}
        onClear={() => {
          clearText();
          inputRef.current?.focus();
        }}
      />
      {renderContent()}
    </KeyboardAvoidingView>
  );
}
