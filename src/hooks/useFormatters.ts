import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { translateSectionName } from '@/domain/sectionName';
import { formatMonthDay, getDayOffset, getJapanClock } from '@/domain/time';
import { formatTemperature, formatWindSpeed, WIND_UNIT_LABELS } from '@/domain/units';
import { getCompassPoint } from '@/domain/wind';
import { useSettingsStore } from '@/stores/settings';

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

export interface Formatters {
  windUnitLabel: string;
  /** "18°" */
  formatTemperature: (tempC: number | null, fractionDigits?: number) => string;
  /** "5.2" */
  formatWindSpeed: (windMs: number | null) => string;
  /** "5.2 m/s" */
  formatWindSpeedWithUnit: (windMs: number | null) => string;
  /** "北西" or "NW": where the wind comes from. */
  formatWindDirection: (windFromDeg: number) => string;
  /** "土" or "Sat" */
  formatWeekday: (time: number) => string;
  /** "10/16（土）" or "Sat 10/16" */
  formatDate: (time: number) => string;
  /** As `formatDate`, after "今日" or "明日" where one applies. */
  formatRelativeDate: (time: number, now: number) => string;
  formatSection: (section: string) => string;
  formatName: (named: { name: string; nameEn: string }) => string;
}

/** Returns formatters for the user's language and units. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const language = i18n.language === 'en' ? 'en' : 'ja';
  const windUnit = useSettingsStore((settings) => settings.windUnit);
  const tempUnit = useSettingsStore((settings) => settings.tempUnit);

  return useMemo(() => {
    const windUnitLabel = WIND_UNIT_LABELS[windUnit];
    const formatWeekday = (time: number): string =>
      t(`common.weekdays.${WEEKDAY_KEYS[getJapanClock(time).day()]}`);
    const formatDate = (time: number): string =>
      t('common.date', { monthDay: formatMonthDay(time), weekday: formatWeekday(time) });

    return {
      windUnitLabel,
      formatTemperature: (tempC, fractionDigits) =>
        formatTemperature(tempC, tempUnit, fractionDigits),
      formatWindSpeed: (windMs) => formatWindSpeed(windMs, windUnit),
      formatWindSpeedWithUnit: (windMs) => `${formatWindSpeed(windMs, windUnit)} ${windUnitLabel}`,
      formatWindDirection: (windFromDeg) => t(`weather.compass.${getCompassPoint(windFromDeg)}`),
      formatWeekday,
      formatDate,
      formatRelativeDate: (time, now) => {
        const dayOffset = getDayOffset(time, now);
        if (dayOffset === 0) return t('common.todayDate', { date: formatDate(time) });
        if (dayOffset === 1) return t('common.tomorrowDate', { date: formatDate(time) });
        return formatDate(time);
      },
      formatSection: (section) => translateSectionName(section, language),
      formatName: ({ name, nameEn }) => (language === 'en' && nameEn ? nameEn : name),
    };
  }, [t, language, windUnit, tempUnit]);
}
