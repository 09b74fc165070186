import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with `aria-live`, which only Android and browsers have: VoiceOver must be told. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && text)
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
