import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader speak each new message. A browser needs a live region instead. */
export function useAnnouncement(message: string) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
}
