import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ForecastSet } from '@/api/types';
import { Landscape } from '@/components/artwork/Landscape';
import { findStepAt } from '@/domain/forecastSteps';
import { getDayPhase } from '@/domain/sun';
import type { Target } from '@/domain/target';
import type { CollapsingHeader } from '@/hooks/useCollapsingHeader';
import { useNow } from '@/stores/clock';

/** The title row above the collapsing part, plus the landscape's overlap with the toolbar. */
const EXTRA_HEIGHT = 64 + 28;

interface HeaderLandscapeProps {
  forecast: ForecastSet | undefined;
  target: Target;
  header: CollapsingHeader;
}

/** The landscape of the current weather, which fades out as the header collapses. */
export function HeaderLandscape({
  forecast,
  target,
  header: { height, progress },
}: HeaderLandscapeProps): ReactElement {
  const insets = useSafeAreaInsets();
  const now = useNow();
  // `cloudy` is the neutral scene while the weather is unknown.
  const symbol = (forecast && findStepAt(forecast, now)?.symbol) ?? 'cloudy';
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ translateY: -progress.get() * height }],
  }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, width: '100%', height: insets.top + height + EXTRA_HEIGHT },
        collapseStyle,
      ]}
    >
      <Landscape symbol={symbol} dayPhase={getDayPhase(now, target)} variant="header" />
    </Animated.View>
  );
}
