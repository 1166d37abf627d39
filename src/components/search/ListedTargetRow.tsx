import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { TargetRow } from '@/components/ui/TargetRow';
import type { ListedTarget } from '@/domain/listedTarget';
import { usePrefecture } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { colors } from '@/theme';

export function getTargetKey({ targetType, targetId }: ListedTarget): string {
  return `${targetType}:${targetId}`;
}

export const ListedTargetRow = memo(function ListedTargetRow({
  target,
}: {
  target: ListedTarget;
}): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const openTarget = useOpenTarget();
  const prefecture = usePrefecture(target.prefectureCode);
  const prefectureName = prefecture ? formatName(prefecture) : '';
  const location = target.municipality
    ? t('search.courseLocation', {
        prefecture: prefectureName,
        municipality: formatName(target.municipality),
      })
    : prefectureName;

  return (
    <TargetRow
      targetType={target.targetType}
      name={formatName(target)}
      detail={location}
      trailing={target.isClosed && <Pill label={t('common.closed')} color={colors.warning} />}
      onPress={() => {
        Keyboard.dismiss();
        openTarget(target);
      }}
    />
  );
});

export function renderTargetRow({ item }: { item: ListedTarget }): ReactElement {
  return <ListedTargetRow target={item} />;
}
