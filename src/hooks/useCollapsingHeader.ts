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
  /** The space to leave at the top of the list. */
  listInset: number;
  /** 0 expanded, 1 collapsed. */
  progress: SharedValue<number>;
  /** For the list whose scrolling collapses the header. */
  onScroll: ScrollHandlerProcessed;
}

/** `isForcedCollapsed` collapses the header whatever the list's scroll position. */
export function useCollapsingHeader(isForcedCollapsed = false): CollapsingHeader {
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);
  const progress = useSharedValue(Number(isForcedCollapsed));
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (!isForcedCollapsed) progress.set(clamp(contentOffset.y / height, 0, 1));
  });

  useEffect(() => {
    progress.set(withTiming(Number(isForcedCollapsed), TRANSITION));
  }, [isForcedCollapsed, progress]);

  return { height, setHeight, listInset: isForcedCollapsed ? 0 : height, progress, onScroll };
}
