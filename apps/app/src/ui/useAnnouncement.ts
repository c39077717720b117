import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks text when it appears. In a browser, `role="alert"` does that by itself. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS !== 'web') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
