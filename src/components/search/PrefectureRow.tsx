import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { PrefectureContents } from '@/domain/browse';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

interface PrefectureRowProps {
  contents: PrefectureContents;
  onPress: () => void;
}

export function PrefectureRow({ contents, onPress }: PrefectureRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const isLargeText = useIsLargeText();
  const courseCountText = (
    <AppText variant="label" weight="bold" color={colors.accent}>
      {t('search.courseCount', { count: contents.courses.length })}
    </AppText>
  );

  return (
    <Touchable
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2.5"
    >
      <View className="flex-1">
        <AppText weight="bold">{formatName(contents.prefecture)}</AppText>
        {isLargeText && courseCountText}
        <AppText variant="caption" color={colors.muted}>
          {t('search.municipalityCount', { count: contents.municipalities.length })}
        </AppText>
      </View>
      {!isLargeText && courseCountText}
      <Icon name="chevron-right" size={20} color={colors.muted} />
    </Touchable>
  );
}
