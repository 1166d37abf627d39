import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';

interface SectionButtonProps {
  sections: (string | null)[];
  section: string | null;
  onChange: (section: string | null) => void;
}

/** Names the section on the map and opens a sheet with the others. */
export function SectionButton({ sections, section, onChange }: SectionButtonProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'windMap' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const formatters = useFormatters();
  const formatSection = (name: string | null): string =>
    name === null ? t('unnamedSection') : formatters.formatSection(name);
  return (
    <>
      <Touchable
        aria-label={t('sectionButton', { section: formatSection(section) })}
        onPress={() => setIsSheetVisible(true)}
        className="h-11 max-w-32 flex-row items-center rounded-full border border-outline bg-scrim pl-3 pr-1.5"
      >
        <AppText
          variant="label"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {formatSection(section)}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet
        isVisible={isSheetVisible}
        title={t('section')}
        onClose={() => setIsSheetVisible(false)}
      >
        {sections.map((name) => (
          <Chip
            key={name}
            role="radio"
            aria-checked={name === section}
            label={formatSection(name)}
            isSelected={name === section}
            onPress={() => {
              setIsSheetVisible(false);
              onChange(name);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
