import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DURATION_MS = 160;
const STAGGER_MS = 30;
const MAX_STAGGERED_INDEX = 3;

interface EntranceProps {
  /** The position among siblings, which staggers the start. */
  index?: number;
  /** Where the content starts, in points below its position. */
  offsetY?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its content into place within 250 ms, unless Reduce Motion is on. */
export function Entrance({
  index = 0,
  offsetY = 10,
  style,
  children,
}: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const delay = Math.min(index, MAX_STAGGERED_INDEX) * STAGGER_MS;
  return (
    <MotiView
      // Cached content is legible from the first frame.
      from={isMotionReduced ? undefined : { opacity: 0.4, translateY: offsetY }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ type: 'timing', duration: DURATION_MS, delay }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
