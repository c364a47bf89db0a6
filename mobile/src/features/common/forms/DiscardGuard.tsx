import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n/useI18n';
import { ConfirmSheet } from '../ConfirmSheet';
import { useTrackUnsavedChanges } from './unsavedChanges';

interface DiscardGuardProps {
  hasChanges: boolean;
  isClosing: () => boolean;
}

/** Asks before the back button, a swipe or Android's back key leaves a changed form. */
export function DiscardGuard({ hasChanges, isClosing }: DiscardGuardProps): ReactElement {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  useTrackUnsavedChanges(hasChanges);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosing()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
