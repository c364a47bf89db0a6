import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockedContext } from '@/design/LockedContext';
import { logError } from '@/features/common/logError';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { LockOverlay } from './LockOverlay';
import { UnlockPanel } from './UnlockPanel';
import { AuthenticateContext, useAppLock } from './useAppLock';

/** Hides `children` while the app is locked. They stay mounted, so a form keeps its values. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { screenPrivacy } = useServices();
  const { lockEnabled } = useSettings();
  const { state, authenticate, unlock } = useAppLock();

  useEffect(() => {
    screenPrivacy.setAppSwitcherHidden(lockEnabled).catch(logError);
  }, [screenPrivacy, lockEnabled]);

  const isLocked = lockEnabled && state.isLocked;
  const isHidden = isLocked || (lockEnabled && state.isCovered);
  // In the background the lock may be due on return, and a modal would show in the first frame.
  const shouldCloseModals = isLocked || (lockEnabled && state.backgroundedAt !== null);

  return (
    <AuthenticateContext value={authenticate}>
      <LockedContext value={shouldCloseModals}>
        {/* A flattened view would be created on locking, which reparents the native stack. */}
        <View
          collapsable={false}
          aria-hidden={isHidden}
          style={[styles.content, isHidden && styles.hidden]}
        >
          {children}
        </View>
      </LockedContext>
      {isHidden && (
        <LockOverlay>
          {isLocked && (
            <UnlockPanel
              shouldPrompt={state.isPromptDue && !state.isCovered}
              authenticate={authenticate}
              onUnlock={unlock}
            />
          )}
        </LockOverlay>
      )}
    </AuthenticateContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
