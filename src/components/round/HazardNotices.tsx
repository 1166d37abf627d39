import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastSet } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Coordinate } from '@/domain/geo';
import { getNextPlayingPeriod, type Hazard, listHazards } from '@/domain/hazards';
import { getDayOffset, HOUR_MS } from '@/domain/time';
import { useRoundText } from '@/hooks/useRoundText';
import { useNow } from '@/stores/clock';

const ICONS: Record<Hazard['kind'], IconName> = {
  thunder: 'lightning-bolt',
  heat: 'sun-thermometer-outline',
  frost: 'snowflake',
  sunset: 'weather-sunset-down',
};

function getTone(hazard: Hazard): 'info' | 'warning' | 'danger' {
  if (hazard.kind === 'frost') return 'info';
  const isSevere =
    hazard.kind === 'thunder' || (hazard.kind === 'heat' && hazard.band === 'extreme');
  return isSevere ? 'danger' : 'warning';
}

interface HazardNoticeProps {
  hazard: Hazard;
  /** Precedes the message where the screen does not show the day. */
  day?: string;
  className?: string;
}

export function HazardNotice({ hazard, day, className }: HazardNoticeProps): ReactElement {
  const { t } = useTranslation();
  const message = useRoundText().describeHazard(hazard);
  return (
    <Notice
      tone={getTone(hazard)}
      icon={ICONS[hazard.kind]}
      message={day ? t('round.hazards.onDay', { day, message }) : message}
      className={className}
    />
  );
}

/** The hazards of the next playing hours; nothing when there is none. */
export function UpcomingHazards({
  forecast,
  position,
}: {
  forecast: ForecastSet;
  position: Coordinate;
}): ReactElement[] {
  const { t } = useTranslation();
  const now = useNow(HOUR_MS);
  const { startTime, endTime } = getNextPlayingPeriod(now);
  const day = t(getDayOffset(startTime, now) === 0 ? 'common.today' : 'common.tomorrow');
  return (
    listHazards(forecast, position, startTime, endTime)
      // Sunset matters to a round with an end time, not to a day.
      .filter((hazard) => hazard.kind !== 'sunset')
      .map((hazard) => (
        <HazardNotice key={hazard.kind} hazard={hazard} day={day} className="mb-2.5" />
      ))
  );
}
