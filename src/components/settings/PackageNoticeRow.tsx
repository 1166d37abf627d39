import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { PackageNotice } from '@/domain/licenceNotices';
import { colors } from '@/theme';

interface PackageNoticeRowProps {
  notice: PackageNotice;
  /** Undefined when the package ships no licence file. */
  terms: string | undefined;
}

/** A library or font that expands to its copyright and licence text. */
export const PackageNoticeRow = memo(function PackageNoticeRow({
  notice,
  terms,
}: PackageNoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { name, licence, copyright } = notice;

  return (
    <View className="border-b border-divider px-1">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 py-2"
      >
        <View className="flex-1">
          <AppText variant="label">{name}</AppText>
          <AppText variant="caption" color={colors.muted}>
            {licence}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color={colors.muted} />
      </Touchable>
      {isExpanded && (
        <View className="pb-3">
          <AppText selectable variant="caption" color={colors.muted}>
            {[copyright, terms].filter(Boolean).join('\n\n')}
          </AppText>
          {!terms && (
            <ExternalLink
              label={t('settings.licences.fullText')}
              url={`https://spdx.org/licenses/${licence}.html`}
            />
          )}
        </View>
      )}
    </View>
  );
});
