import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import type { TargetType } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CLOSED_SECTION_KEY, listTargetSections, type PrefectureContents } from '@/domain/browse';
import { useLanguage } from '@/hooks/useLanguage';
import { tabColors } from '@/theme';

import { getTargetKey, renderTargetRow } from './ListedTargetRow';
import { MissingCourseHint } from './MissingCourseHint';

/** Fills a tall phone's first frame; each section's header and footer count as items. */
const INITIAL_ITEM_COUNT = 20;
/** In screen heights. The default of 21 would mount a whole prefecture. */
const WINDOW_SIZE = 5;

interface PrefectureTargetListProps {
  contents: PrefectureContents;
  targetType: TargetType;
}

export function PrefectureTargetList({
  contents,
  targetType,
}: PrefectureTargetListProps): ReactElement {
  const { t } = useTranslation();
  const sortField = useLanguage() === 'ja' ? 'nameKana' : 'nameEn';
  const sections = useMemo(
    () => listTargetSections(contents, targetType, sortField),
    [contents, targetType, sortField],
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={getTargetKey}
      renderItem={renderTargetRow}
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          variant="label"
          weight="bold"
          color={tabColors.Search}
          className="bg-canvas pb-1 pt-3"
        >
          {section.key === CLOSED_SECTION_KEY
            ? t('common.closed')
            : t('search.sectionTitle', { initial: section.key })}
        </AppText>
      )}
      stickySectionHeadersEnabled
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      ListFooterComponent={targetType === 'course' ? MissingCourseHint : undefined}
    />
  );
}
