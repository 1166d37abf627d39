import type { TFunction } from 'i18next';

import type { HoleWind } from '@/domain/holeWind';
import type { Formatters } from '@/hooks/useFormatters';

/** "Hole 5 · Head", or `name` alone without a forecast. */
export function formatLineTitle(name: string, wind: HoleWind | undefined, t: TFunction): string {
  if (!wind) return name;
  return t('windMap.lineTitle', {
    name,
    direction: t(`windMap.directions.${wind.relativeDirection}`),
  });
}

/** "Head 5.0 · Right 1.3 m/s" */
export function formatWindComponents(
  { headwindMs, crosswindMs }: HoleWind,
  { formatWindSpeed, windUnitLabel }: Formatters,
  t: TFunction,
): string {
  const alongSpeed = formatWindSpeed(Math.abs(headwindMs));
  const crossSpeed = formatWindSpeed(Math.abs(crosswindMs));
  const side = crosswindMs > 0 ? 'fromRight' : 'fromLeft';
  const along = t(
    `windMap.components.${headwindMs < 0 && Number(alongSpeed) > 0 ? 'tail' : 'head'}`,
    { speed: alongSpeed },
  );
  const cross = t(`windMap.components.${Number(crossSpeed) > 0 ? side : 'cross'}`, {
    speed: crossSpeed,
  });
  return `${along}${t('common.separator')}${cross} ${windUnitLabel}`;
}
