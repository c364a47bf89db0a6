import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { SwitchRow } from '@/design/SwitchRow';
import { useShowToast } from '@/features/common/toasts';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { useAuthenticate } from './useAppLock';

export function LockSettingsRow(): ReactElement {
  const { t } = useI18n();
  const { lockEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();
  const authenticate = useAuthenticate();

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    const result = await authenticate(
      t(isEnabled ? 'lock.prompts.turnOn' : 'lock.prompts.turnOff'),
    );
    if (result === 'success' || (result === 'unavailable' && !isEnabled)) {
      updateSettings({ lockEnabled: isEnabled });
    } else if (result !== 'cancelled') {
      showToast({ message: t(`lock.setting.${result}`), isError: true });
    }
  }

  return (
    <SwitchRow
      title={t('lock.setting.title')}
      subtitle={t('lock.setting.subtitle')}
      leading={<IconTile icon={LockKeyhole} size="small" />}
      value={lockEnabled}
      onChange={setLockEnabled}
    />
  );
}
