import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STEP_HOURS_OPTIONS } from '@/domain/forecastSteps';
import {
  TEMPERATURE_UNIT_LABELS,
  TEMPERATURE_UNITS,
  WIND_UNIT_LABELS,
  WIND_UNITS,
} from '@/domain/units';
import { updateSettings, useSettingsStore } from '@/stores/settings';
import { colors, tabColors } from '@/theme';

import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

const LANGUAGES = ['system', 'ja', 'en'] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <SettingsSection title={t('settings.displaySection')}>
      <ChoiceRow
        icon="weather-windy"
        iconColor={colors.accent}
        label={t('settings.windUnit')}
        options={WIND_UNITS.map((value) => ({ value, label: WIND_UNIT_LABELS[value] }))}
        value={settings.windUnit}
        onChange={(windUnit) => updateSettings({ windUnit })}
      />
      <ChoiceRow
        icon="thermometer"
        iconColor={colors.temperature}
        label={t('settings.tempUnit')}
        options={TEMPERATURE_UNITS.map((value) => ({
          value,
          label: TEMPERATURE_UNIT_LABELS[value],
        }))}
        value={settings.tempUnit}
        onChange={(tempUnit) => updateSettings({ tempUnit })}
      />
      <ChoiceRow
        icon="clock-outline"
        iconColor={colors.rain}
        label={t('settings.defaultStep')}
        options={STEP_HOURS_OPTIONS.map((value) => ({
          value,
          label: t('forecast.stepHours', { hours: value }),
        }))}
        value={settings.defaultStep}
        onChange={(defaultStep) => updateSettings({ defaultStep })}
      />
      <ChoiceRow
        icon="translate"
        iconColor={tabColors.Articles}
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
    </SettingsSection>
  );
}
