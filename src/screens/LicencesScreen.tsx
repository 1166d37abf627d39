import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { DataCredits } from '@/components/settings/DataCredits';
import { PackageNoticeRow } from '@/components/settings/PackageNoticeRow';
import { AppText } from '@/components/ui/AppText';
import { StackScreen } from '@/components/ui/StackScreen';
import type { LicenceNotices } from '@/domain/licenceNotices';
import { colors } from '@/theme';

import licenceNotices from '../../assets/licences.json';

const { packages, terms }: LicenceNotices = licenceNotices;

const SECTIONS = [
  { key: 'fontSection', data: packages.filter(({ isFont }) => isFont) },
  { key: 'librarySection', data: packages.filter(({ isFont }) => !isFont) },
] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.licences' });
  return (
    <StackScreen title={t('title')} footer="inset">
      <SectionList
        sections={SECTIONS}
        keyExtractor={({ name }) => name}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ padding: 16, paddingTop: 8 }}
        ListHeaderComponent={DataCredits}
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            variant="label"
            weight="bold"
            color={colors.muted}
            className="px-1 pb-1 pt-6"
          >
            {t(section.key)}
          </AppText>
        )}
        renderItem={({ item }) => (
          <PackageNoticeRow
            notice={item}
            terms={item.termsIndex === null ? undefined : terms[item.termsIndex]}
          />
        )}
      />
    </StackScreen>
  );
}
