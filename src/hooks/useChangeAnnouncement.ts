import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers each time it changes. Live regions cannot do this: iOS has none. */
export function useChangeAnnouncement(text: string | null): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousText.current = text;
  }, [text]);
}
