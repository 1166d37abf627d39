import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { colors } from '@/theme';

import { SettingsSection } from './SettingsSection';

const CC_BY = { label: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC0 = { label: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' };
const APACHE = { label: 'Apache-2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };
const MIT = { label: 'MIT License', url: 'https://opensource.org/license/mit' };
const ODBL = { label: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const JMA_TERMS = {
  label: 'Public Data License 1.0',
  url: 'https://www.jma.go.jp/jma/kishou/info/coment.html',
};

const CREDITS = [
  { key: 'forecasts', links: [{ label: 'open-meteo.com', url: 'https://open-meteo.com/' }, CC_BY] },
  {
    key: 'observations',
    links: [{ label: 'www.jma.go.jp/bosai', url: 'https://www.jma.go.jp/bosai/' }, JMA_TERMS],
  },
  {
    key: 'courses',
    links: [{ label: 'openstreetmap.org', url: 'https://www.openstreetmap.org/copyright' }, ODBL],
  },
  {
    key: 'addresses',
    links: [{ label: 'nlftp.mlit.go.jp', url: 'https://nlftp.mlit.go.jp/ksj/' }],
  },
  { key: 'readings', links: [APACHE] },
  { key: 'municipalities', links: [MIT] },
  { key: 'offices', links: [CC0] },
  { key: 'englishNames', links: [JMA_TERMS, CC_BY] },
  {
    key: 'maps',
    links: [{ label: 'Google Maps', url: 'https://www.google.com/help/legalnotices_maps/' }],
  },
  { key: 'icons', links: [APACHE] },
] as const;

export function DataCredits(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.licences' });
  return (
    <SettingsSection title={t('dataSection')}>
      {CREDITS.map(({ key, links }) => (
        <View key={key} className="border-t border-divider px-4 pt-3.5">
          <AppText weight="bold">{t(`credits.${key}.title`)}</AppText>
          <AppText variant="label" color={colors.muted} className="mt-0.5">
            {t(`credits.${key}.text`)}
          </AppText>
          <View className="flex-row flex-wrap gap-x-5">
            {links.map((link) => (
              <ExternalLink key={link.url} {...link} />
            ))}
          </View>
        </View>
      ))}
    </SettingsSection>
  );
}
