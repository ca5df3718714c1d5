import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `text` whenever it changes. Phones need this where a browser reads
 * `aria-live` or `role="alert"`: iOS has no live regions, and React Native's Text ignores both.
 */
export function useAnnouncement(text: string, { onMount }: { onMount: boolean }): void {
  const announcedText = useRef(onMount ? '' : text);
  useEffect(() => {
    if (text && text !== announcedText.current) AccessibilityInfo.announceForAccessibility(text);
    announcedText.current = text;
  }, [text]);
}
