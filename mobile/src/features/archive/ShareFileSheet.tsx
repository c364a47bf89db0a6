import LockOpen from 'lucide-react-native/icons/lock-open';
import { useRef, useState, type ReactElement } from 'react';
import type { ReportProgress } from '@/core/progress';
import { Notice } from '@/design/Notice';
import { ConfirmSheet } from '@/features/common/ConfirmSheet';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { TaskProgress } from './TaskProgress';
import { UnmountSignal } from './UnmountSignal';
import { useProgressTask } from './useProgressTask';
import { useWaitUntilUnlocked } from './useWaitUntilUnlocked';

interface ShareFileSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  actionLabel: string;
  progressLabel: string;
  /** Writes a file into the export cache and returns its name. */
  writeFile: (reportProgress: ReportProgress) => Promise<string>;
  /** Returns the message for an error that has its own, or `null`. */
  describeError?: (error: unknown) => string | null;
  onShared?: () => void;
  onClose: () => void;
}

/** Explains a file, writes it with progress, and hands it to the system's share sheet. */
export function ShareFileSheet({
  isVisible,
  actionLabel,
  progressLabel,
  writeFile,
  describeError,
  onShared,
  onClose,
  ...sheet
}: ShareFileSheetProps): ReactElement {
  const { t } = useI18n();
  const { fileExchange } = useServices();
  const { state, start, reset } = useProgressTask();
  const waitUntilUnlocked = useWaitUntilUnlocked();
  const contentUnmountRef = useRef(Promise.resolve());
  const [isSharing, setIsSharing] = useState(false);

  async function writeAndShare(reportProgress: ReportProgress): Promise<void> {
    const fileName = await writeFile(reportProgress);
    // On iOS, closing a modal under the share sheet dismisses only the share sheet, and the empty
    // modal then blocks every touch. The content unmounts once the native modal is gone.
    setIsSharing(true);
    await contentUnmountRef.current;
    // The share sheet would open above the lock screen and hand the logbook to anyone.
    await waitUntilUnlocked();
    await reportProgress(1);
    await fileExchange.shareExport(fileName);
    onShared?.();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheet}
      isVisible={isVisible && !isSharing}
      confirmLabel={state.status === 'failed' ? t('common.retry') : actionLabel}
      isConfirmDisabled={state.status === 'running'}
      onConfirm={() =>
        start((reportProgress) => writeAndShare(reportProgress).finally(() => setIsSharing(false)))
      }
      onClose={() => {
        reset();
        onClose();
      }}
    >
      <UnmountSignal promiseRef={contentUnmountRef} />
      {state.status === 'idle' && (
        <Notice tone="neutral" icon={LockOpen} message={t('backup.unencryptedNote')} />
      )}
      {state.status === 'running' && (
        <TaskProgress label={progressLabel} fraction={state.fraction ?? 0} />
      )}
      {state.status === 'failed' && (
        <Notice tone="error" message={describeError?.(state.error) ?? t('backup.writeFailed')} />
      )}
    </ConfirmSheet>
  );
}
