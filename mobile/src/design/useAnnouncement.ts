import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { LockedContext } from './LockedContext';

/** Has the screen reader speak each new non-empty `message`, once the app is unlocked. */
export function useAnnouncement(message: string | undefined): void {
  const isLocked = use(LockedContext);
  useEffect(() => {
    if (message && !isLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isLocked]);
}
