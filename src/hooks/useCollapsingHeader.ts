import { useEffect, useState } from 'react';
import {
  clamp,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const ESTIMATED_HEIGHT = 228;
const TRANSITION = { duration: 200 };

export interface CollapsingHeader {
  /** The height of the part that scrolls away. */
  height: number;
  setHeight: (height: number) => void;
  /** 0 expanded, 1 collapsed. */
  progress: SharedValue<number>;
  /** For the list whose scrolling collapses the header. */
  onScroll: ScrollHandlerProcessed;
}

/** `isForcedCollapsed` collapses the header for content that has no list to do so. */
export function useCollapsingHeader(isForcedCollapsed = false): CollapsingHeader {
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);
  const progress = useSharedValue(Number(isForcedCollapsed));
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    progress.set(clamp(contentOffset.y / height, 0, 1));
  });

  useEffect(() => {
    progress.set(withTiming(Number(isForcedCollapsed), TRANSITION));
  }, [isForcedCollapsed, progress]);

  return { height, setHeight, progress, onScroll };
}
