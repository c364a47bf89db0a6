import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { LockedContext } from '@/design/LockedContext';
import { ReportFooterHeightContext } from '@/design/PinnedFooter';
import { Toast } from '@/design/Toast';
import { useI18n } from '@/i18n/useI18n';
import { logError } from './logError';
import { useServices } from './useServices';

export interface ToastRequest {
  message: string;
  isError?: boolean;
  /** Adds the Undo button. */
  onUndo?: () => void;
  /** Called when the toast times out or is replaced, whether or not Undo was pressed. */
  onClosed?: () => void;
}

interface ActiveToast extends ToastRequest {
  sequenceNumber: number;
}

const BRIEF_DURATION_MS = 3_500;
const EXTENDED_DURATION_MS = 7_000;
/** Long enough to hear the message and move the focus to the last element on the screen. */
const SCREEN_READER_UNDO_DURATION_MS = 30_000;

const ToastContext = createContext<ActiveToast | null>(null);
const FooterHeightContext = createContext(0);
const ShowToastContext = createContext<((request: ToastRequest) => void) | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ActiveToast | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const duration = useToastDuration(toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast, duration]);

  useEffect(() => () => toast?.onClosed?.(), [toast]);

  function showToast(request: ToastRequest): void {
    setToast((previous) => ({ ...request, sequenceNumber: (previous?.sequenceNumber ?? 0) + 1 }));
  }

  return (
    <ShowToastContext value={showToast}>
      <ReportFooterHeightContext value={setFooterHeight}>
        <FooterHeightContext value={footerHeight}>
          <ToastContext value={toast}>{children}</ToastContext>
        </FooterHeightContext>
      </ReportFooterHeightContext>
    </ShowToastContext>
  );
}

function useToastDuration(toast: ActiveToast | null): number {
  const { isScreenReaderEnabled } = useServices();
  const { data: hasScreenReader } = useQuery({
    queryKey: ['screenReader', toast?.sequenceNumber],
    queryFn: isScreenReaderEnabled,
    enabled: toast?.onUndo !== undefined,
  });
  if (toast?.onUndo) return hasScreenReader ? SCREEN_READER_UNDO_DURATION_MS : EXTENDED_DURATION_MS;
  return toast?.isError ? EXTENDED_DURATION_MS : BRIEF_DURATION_MS;
}

export function ToastHost(): ReactElement | null {
  const { t } = useI18n();
  const toast = use(ToastContext);
  const footerHeight = use(FooterHeightContext);
  if (use(LockedContext) || !toast) return null;
  return (
    <Toast
      key={toast.sequenceNumber}
      message={toast.message}
      isError={toast.isError}
      footerHeight={footerHeight}
      action={toast.onUndo && { label: t('common.undo'), onPress: toast.onUndo }}
    />
  );
}

/** One toast shows at a time; a new one replaces it. */
export function useShowToast(): (request: ToastRequest) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

/** Returns a rejection handler that logs the error and tells the user. */
export function useReportFailure(): (error: unknown, message?: string) => void {
  const { t } = useI18n();
  const showToast = useShowToast();
  return (error, message = t('common.errors.actionFailed')) => {
    logError(error);
    showToast({ message, isError: true });
  };
}

/** True while a toast offers Undo. */
export function useHasPendingUndo(): boolean {
  return use(ToastContext)?.onUndo !== undefined;
}
