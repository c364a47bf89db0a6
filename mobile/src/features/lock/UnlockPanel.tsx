import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Column } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import type { AuthenticationResult } from '@/services/authentication/Authenticator';
import type { Authenticate } from './useAppLock';

interface UnlockPanelProps {
  /** Opens the system prompt each time it becomes true. */
  shouldPrompt: boolean;
  authenticate: Authenticate;
  onUnlock: () => void;
}

export function UnlockPanel({
  shouldPrompt,
  authenticate,
  onUnlock,
}: UnlockPanelProps): ReactElement {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();
  const [lastResult, setLastResult] = useState<AuthenticationResult | null>(null);
  useBlockedInput();

  const showPrompt = (): void => void authenticate(t('lock.prompts.unlock')).then(setLastResult);
  const onPromptDue = useEffectEvent(showPrompt);
  useEffect(() => {
    if (shouldPrompt) onPromptDue();
  }, [shouldPrompt]);

  /** Unlocks even if the setting fails to save, so that the owner is never locked out. */
  function openWithoutLock(): void {
    updateSettings({ lockEnabled: false });
    onUnlock();
  }

  const hasNoPasscode = lastResult === 'unavailable';
  const variant = hasNoPasscode ? 'noPasscode' : 'locked';
  return (
    <Card style={styles.panel}>
      <Column align="center" gap="sm">
        <IconTile
          icon={hasNoPasscode ? LockKeyholeOpen : LockKeyhole}
          color={hasNoPasscode ? 'warning' : 'accent'}
        />
        <Text variant="headline" role="heading" align="center" style={styles.title}>
          {t(`lock.${variant}.title`)}
        </Text>
        <Text color="secondaryText" align="center">
          {t(`lock.${variant}.hint`)}
        </Text>
      </Column>
      {lastResult === 'failed' && <Notice tone="error" message={t('lock.locked.failed')} />}
      <Button
        label={t(`lock.${variant}.action`)}
        onPress={hasNoPasscode ? openWithoutLock : showPrompt}
      />
    </Card>
  );
}

/** Keeps the keyboard and Android's back button from reaching the hidden screens. */
function useBlockedInput(): void {
  useEffect(() => {
    Keyboard.dismiss();
    // A deep link can open a form that focuses its first field.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xl, gap: 20 },
  title: { marginTop: spacing.xs },
});
