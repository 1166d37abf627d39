import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapCredit } from './MapCredit';

/** The credit that JMA's terms require beside observations and radar images. */
export function JmaCredit(): ReactElement {
  const { t } = useTranslation();
  return <MapCredit label={t('observations.credit')} url="https://www.jma.go.jp/bosai/" />;
}
