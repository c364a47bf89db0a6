import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Notice } from '@/design/Notice';
import { TextField } from '@/design/TextField';
import { useProgressTask } from '@/features/archive/useProgressTask';
import { ConfirmSheet } from '@/features/common/ConfirmSheet';
import { useNotifyLogbookChanged } from '@/features/common/logbookChanges';
import { logError } from '@/features/common/logError';
import { useReportFailure, useShowToast } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { refreshEntitlement } from '@/features/pro/entitlement';
import { useI18n } from '@/i18n/useI18n';
import { deleteAllData } from './deleteAllData';

export function DeleteAllRow(): ReactElement {
  const { t } = useI18n();
  const deleteData = useDeleteAllData();
  const { state, start, reset } = useProgressTask();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteAll.confirmationWord');
  const isConfirmed = normalizeWord(typedText) === normalizeWord(word);

  function openSheet(): void {
    reset();
    setTypedText('');
    setIsSheetVisible(true);
  }

  return (
    <>
      <ItemRow
        title={t('settings.deleteAll.title')}
        titleColor="error"
        subtitle={t('settings.deleteAll.hint')}
        leading={<IconTile icon={Trash} color="error" size="small" />}
        onPress={openSheet}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('settings.deleteAll.sheetTitle')}
        message={t('settings.deleteAll.message')}
        confirmLabel={t('settings.deleteAll.confirm')}
        isDestructive
        isConfirmDisabled={!isConfirmed || state.status === 'running'}
        onConfirm={() => start(deleteData)}
        onClose={() => setIsSheetVisible(false)}
      >
        {state.status === 'failed' && (
          <Notice tone="error" message={t('settings.deleteAll.failed')} />
        )}
        <TextField
          label={t('settings.deleteAll.fieldLabel', { word })}
          hint={t('settings.deleteAll.keptNote')}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}

/** The first-launch guard leaves Settings once the settings are gone. */
function useDeleteAllData(): () => Promise<void> {
  const { t } = useI18n();
  const services = useServices();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  return async () => {
    const errors = await deleteAllData(services);
    notifyLogbookChanged();
    if (errors.length > 0) reportFailure(errors, t('settings.deleteAll.incomplete'));
    else showToast({ message: t('settings.deleteAll.done') });
    // The cached entitlement was deleted too, but the subscription still stands.
    refreshEntitlement(services).then(notifyLogbookChanged, logError);
  };
}

/** Ignores letter case, outer spaces and full-width forms. */
function normalizeWord(text: string): string {
  return text.normalize('NFKC').trim().toUpperCase();
}
