import type { LocalDate } from '@/core/calendar';
import type { Settings } from '@/core/model';
import { runTransaction, type Database, type UndoWrite } from '@/db/database';
import { updateSettings } from '@/db/settings';
import { useI18n } from '@/i18n/useI18n';
import { useNotifyLogbookChanged } from './logbookChanges';
import { logError } from './logError';
import { useReportFailure, useShowToast } from './toasts';
import { useHistoryStartDate } from './useProAccess';
import { useServices } from './useServices';

/** Synchronous, because it runs inside a transaction. */
type Write = (database: Database) => UndoWrite | undefined | void;

interface Confirmation {
  /** The toast's text. The toast offers Undo when the write returns an `UndoWrite`. */
  message: string;
  /** The saved entry's date. If the free history limit hides it, the toast says so instead. */
  entryDate?: LocalDate;
  /** Called when the toast closes and the write still stands. */
  onUndoExpired?: () => void;
}

/** Returns whether the write was committed. A failure changes nothing and tells the user. */
export type Mutate = (write: Write, confirmation?: Confirmation) => boolean;

export function useLogbookMutation(): Mutate {
  const { database, playSaveHaptic } = useServices();
  const { t } = useI18n();
  const historyStartDate = useHistoryStartDate();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  const showToast = useShowToast();
  const reportFailure = useReportFailure();

  function commitWrite(write: Write): { undoWrite: ReturnType<Write> } | null {
    let undoWrite;
    try {
      undoWrite = runTransaction<ReturnType<Write>>(database, write);
    } catch (error) {
      reportFailure(error, t('common.errors.saveFailed'));
      return null;
    }
    notifyLogbookChanged();
    return { undoWrite };
  }

  function confirmWrite(undoWrite: ReturnType<Write>, confirmation: Confirmation): void {
    const { message, entryDate, onUndoExpired } = confirmation;
    const isEntryHidden = entryDate && historyStartDate && entryDate < historyStartDate;
    const undoState = { isUndone: false, attemptCount: 0 };

    function showUndoToast(toast: { message: string; isError?: boolean }): void {
      const { attemptCount } = undoState;
      showToast({
        ...toast,
        onUndo: undoWrite ? undo : undefined,
        // A toast that closes because Undo was pressed has not expired.
        onClosed: () => attemptCount === undoState.attemptCount && onUndoExpired?.(),
      });
    }

    function undo(): void {
      if (!undoWrite || undoState.isUndone) return;
      undoState.attemptCount += 1;
      undoState.isUndone = commitWrite(undoWrite) !== null;
      if (undoState.isUndone) showToast({ message: t('common.undone') });
      else showUndoToast({ message: t('common.errors.saveFailed'), isError: true });
    }

    playSaveHaptic().catch(logError);
    showUndoToast({ message: isEntryHidden ? t('common.olderEntries.savedMessage') : message });
  }

  return (write, confirmation) => {
    const commit = commitWrite(write);
    if (commit && confirmation) confirmWrite(commit.undoWrite, confirmation);
    return commit !== null;
  };
}

export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const mutate = useLogbookMutation();
  return (changes) => mutate((database) => updateSettings(database, changes));
}
