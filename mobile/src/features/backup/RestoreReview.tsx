import { useState, type ReactElement } from 'react';
import { countTableRows } from '@/db/readLogbook';
import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { useProgressTask } from '@/features/archive/useProgressTask';
import { ConfirmSheet } from '@/features/common/ConfirmSheet';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { StackScreen } from '@/features/common/StackScreen';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { BackupSummary } from './BackupSummary';
import type { ValidBackup } from './inspectBackup';
import { RestoreProgress } from './RestoreProgress';
import { useRestoreBackup } from './useRestoreBackup';

interface RestoreReviewProps {
  backup: ValidBackup;
  onPickFile: () => void;
}

/** Shows what a valid backup holds, confirms, and restores it. */
export function RestoreReview({ backup, onPickFile }: RestoreReviewProps): ReactElement {
  const { t } = useI18n();
  const { healthSyncOn } = useSettings();
  const restoreBackup = useRestoreBackup();
  const { state, start, reset } = useProgressTask();
  const [isConfirming, setIsConfirming] = useState(false);
  const phoneRowCounts = useLogbookSnapshot(['tableRowCounts'], countTableRows).data;
  const isPhoneEmpty =
    phoneRowCounts && Object.values(phoneRowCounts).every((count) => count === 0);
  const missingPhotoCount = backup.document.tables.progressPhotos.length - backup.photoEntries.size;

  function startRestore(): void {
    setIsConfirming(false);
    start((reportProgress) => restoreBackup(backup, reportProgress));
  }

  if (state.status === 'running') {
    return (
      <RestoreProgress
        label={t('backup.restore.restoring')}
        hint={t('backup.restore.restoringHint')}
        fraction={state.fraction ?? 0}
        onCancel={reset}
      />
    );
  }

  const footer = (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          title={t('backup.restore.failedTitle')}
          message={t('backup.restore.failed')}
        />
      )}
      <Button
        label={t('backup.restore.action')}
        onPress={isPhoneEmpty ? startRestore : () => setIsConfirming(true)}
      />
    </>
  );
  return (
    <StackScreen title={t('backup.restore.title')} footer={footer}>
      <BackupSummary
        document={backup.document}
        phoneRowCounts={isPhoneEmpty ? undefined : phoneRowCounts}
      />
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={t('backup.restore.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <Notice message={t('backup.restore.effects')} />
      {healthSyncOn && <Notice message={t('backup.restore.healthEffect')} />}
      <Button
        label={t('backup.restore.chooseAnotherFile')}
        variant="secondary"
        onPress={onPickFile}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('backup.restore.confirmTitle')}
        message={t('backup.restore.confirmMessage')}
        confirmLabel={t('backup.restore.confirm')}
        isDestructive
        onConfirm={startRestore}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}
