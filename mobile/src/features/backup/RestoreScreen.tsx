import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState, type ReactElement } from 'react';
import type { ReportProgress } from '@/core/progress';
import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { Notice } from '@/design/Notice';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useProgressTask } from '@/features/archive/useProgressTask';
import { StackScreen } from '@/features/common/StackScreen';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { describeBackupError } from './describeBackupError';
import { inspectBackup, type ValidBackup } from './inspectBackup';
import { RestoreProgress } from './RestoreProgress';
import { RestoreReview } from './RestoreReview';

/** Picks and checks a file, then hands it to `RestoreReview`. */
export function RestoreScreen(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { fileExchange } = useServices();
  const { state, start, reset } = useProgressTask();
  const [backup, setBackup] = useState<ValidBackup | null>(null);
  const failure =
    state.status === 'failed'
      ? (describeBackupError(state.error, i18n) ?? t('backup.restore.readFailed'))
      : undefined;

  useAnnouncement(failure);
  useEffect(() => () => backup?.file.close(), [backup]);

  async function pickAndInspect(reportProgress: ReportProgress): Promise<void> {
    setBackup(null);
    const file = await fileExchange.pickFile();
    if (!file) return;
    try {
      setBackup(await inspectBackup(file, reportProgress));
    } catch (error) {
      file.close();
      throw error;
    }
  }

  if (backup) return <RestoreReview backup={backup} onPickFile={() => start(pickAndInspect)} />;
  if (state.status === 'running' && state.fraction !== null) {
    return (
      <RestoreProgress
        label={t('backup.restore.checking')}
        hint={t('backup.restore.checkingHint')}
        fraction={state.fraction}
        onCancel={reset}
      />
    );
  }

  const footer = (
    <Button
      label={t(failure ? 'backup.restore.chooseAnotherFile' : 'backup.restore.chooseFile')}
      icon={FolderOpen}
      isBusy={state.status === 'running'}
      onPress={() => start(pickAndInspect)}
    />
  );
  return (
    <StackScreen title={t('backup.restore.title')} footer={footer}>
      {failure ? (
        <>
          <EmptyState
            illustration="error"
            title={t('backup.restore.refusedTitle')}
            hint={failure}
          />
          <Notice message={t('backup.restore.unchanged')} />
        </>
      ) : (
        <EmptyState
          illustration="timeline"
          title={t('backup.restore.introTitle')}
          hint={t('backup.restore.introHint')}
        />
      )}
    </StackScreen>
  );
}
