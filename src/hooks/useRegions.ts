import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { listRegions, type Region } from '@/domain/browse';

import { useCatalogue } from './useCatalogue';

export function useRegions(): Region[] {
  const catalogue = useCatalogue();
  return useMemo(() => listRegions(catalogue), [catalogue]);
}

/** Translates a region's name, which the catalogue gives in Japanese only. */
export function useRegionName(name: string): string {
  const { t } = useTranslation();
  const regionNames: Record<string, string> = t('search.regions', { returnObjects: true });
  return regionNames[name] ?? name;
}
