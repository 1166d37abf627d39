import { type ReactElement, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLanguage } from '@/hooks/useLanguage';
import { colors, fontFamilies, tabColors, textStyles } from '@/theme';

interface SearchFieldProps {
  inputRef: RefObject<TextInput | null>;
  hasText: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

/** The input is uncontrolled and has no `maxLength`: either can end an IME's composition. */
export function SearchField({
  inputRef,
  hasText,
  onChangeText,
  onClear,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const fontFamily = fontFamilies.regular[useLanguage() === 'ja' ? 'japanese' : 'latin'];

  return (
    <View
      className="mx-4 my-2 min-h-[52px] flex-row items-center rounded-full border bg-raised pl-4 pr-1"
      style={{ borderColor: isFocused ? tabColors.Search : colors.outline }}
    >
      <Icon name="magnify" color={isFocused ? tabColors.Search : colors.muted} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={tabColors.Search}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={textStyles.headline.maxScale}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-w-0 flex-1 self-stretch px-2.5 py-2 text-foreground outline-none"
        style={{ fontFamily, fontSize: textStyles.heading.fontSize }}
      />
      {hasText && (
        <Touchable
          aria-label={t('search.clear')}
          onPress={onClear}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="close-circle" size={20} color={colors.muted} />
        </Touchable>
      )}
    </View>
  );
}
