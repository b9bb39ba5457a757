import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has the screen reader say `message` when it appears. iOS has no live regions, and on Android one
 * that appears together with its text is not reliably read.
 */
export function useErrorAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message === undefined) return;
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
