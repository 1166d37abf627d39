import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { formatClockTime, getDayStart, getJapanClock, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { OptionGrid } from './OptionGrid';
import type { PlanEditorProps } from './planEditor';

const FIRST_HOUR = 4;
const LAST_HOUR = 21;
const HOURS = Array.from({ length: LAST_HOUR - FIRST_HOUR + 1 }, (_, index) => FIRST_HOUR + index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const COLUMN_COUNT = 6;

/** Tee times fall on any minute, so two buttons adjust what the grids have set. */
export function TeeTimeEditor({ plan: { teeTime }, onChange }: PlanEditorProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'round.plan' });
  const clock = getJapanClock(teeTime);
  useIosAnnouncement(formatClockTime(teeTime));

  function setTeeTime(hour: number, minute: number): void {
    onChange({ teeTime: getDayStart(teeTime) + hour * HOUR_MS + minute * MINUTE_MS });
  }

  return (
    <>
      <View className="flex-row items-center justify-center">
        <RoundButton
          icon="minus"
          label={t('earlier')}
          disabled={clock.hour() === FIRST_HOUR && clock.minute() === 0}
          onPress={() => onChange({ teeTime: teeTime - MINUTE_MS })}
        />
        <AppText variant="numeral" aria-live="polite" className="min-w-44 text-center">
          {formatClockTime(teeTime)}
        </AppText>
        <RoundButton
          icon="plus"
          label={t('later')}
          disabled={clock.hour() === LAST_HOUR && clock.minute() === 59}
          onPress={() => onChange({ teeTime: teeTime + MINUTE_MS })}
        />
      </View>
      <OptionGrid
        title={t('hour')}
        columnCount={COLUMN_COUNT}
        options={HOURS.map((hour) => ({
          label: String(hour),
          description: t('hourOption', { hour }),
          isSelected: hour === clock.hour(),
          onSelect: () => setTeeTime(hour, clock.minute()),
        }))}
      />
      <OptionGrid
        title={t('minute')}
        columnCount={COLUMN_COUNT}
        options={MINUTES.map((minute) => ({
          label: String(minute).padStart(2, '0'),
          description: t('minuteOption', { minute }),
          isSelected: minute === clock.minute(),
          onSelect: () => setTeeTime(clock.hour(), minute),
        }))}
      />
    </>
  );
}
