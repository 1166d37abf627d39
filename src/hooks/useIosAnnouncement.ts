import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read each change of `text`. Use it beside `aria-live`, which iOS ignores. */
export function useIosAnnouncement(text: string): void {
  const previousText = useRef(text);

  useEffect(() => {
    if (Platform.OS !== 'ios' || text === previousText.current) return;
    previousText.current = text;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
