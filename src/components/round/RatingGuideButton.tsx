import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import { RATING_LEVELS, RATING_THRESHOLDS } from '@/domain/rating';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, ratingColors } from '@/theme';

const { good, fair, poor } = RATING_THRESHOLDS;

/** Opens the sheet that explains the ratings' thresholds. */
export function RatingGuideButton(): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatWindSpeedWithUnit } = useFormatters();
  const [isVisible, setIsVisible] = useState(false);

  const getLimits = (
    limits: typeof fair | typeof poor,
  ): Record<'hourly' | 'total' | 'wind' | 'wbgt', string | number> => ({
    hourly: limits.hourlyPrecipMm,
    total: limits.totalPrecipMm,
    wind: formatWindSpeedWithUnit(limits.windMs),
    wbgt: limits.wbgtC,
  });
  const rules = {
    great: t('round.guide.great'),
    good: t('round.guide.good', {
      probability: good.precipProb,
      wbgt: good.wbgtC,
      temperature: formatTemperature(good.maxTempC),
    }),
    fair: t('round.guide.fair', {
      ...getLimits(fair),
      temperature: formatTemperature(fair.maxTempC),
    }),
    poor: t('round.guide.poor', getLimits(poor)),
  };

  return (
    <>
      <RoundButton icon="help" label={t('round.guide.title')} onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title={t('round.guide.title')}
        onClose={() => setIsVisible(false)}
      >
        <AppText variant="label" color={colors.muted}>
          {t('round.guide.intro')}
        </AppText>
        {RATING_LEVELS.map((level) => (
          <View
            key={level}
            accessible
            className="flex-row items-start gap-3 border-t border-divider pt-3"
          >
            <View className="min-w-[72px]">
              <Pill label={t(`weather.ratingLevels.${level}`)} color={ratingColors[level]} />
            </View>
            <AppText variant="label" className="flex-1 pt-0.5">
              {rules[level]}
            </AppText>
          </View>
        ))}
        <AppText variant="caption" color={colors.muted} className="border-t border-divider pt-3">
          {t('round.guide.disclaimer')}
        </AppText>
      </Sheet>
    </>
  );
}
