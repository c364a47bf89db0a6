import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useNotifyLogbookChanged } from '@/features/common/logbookChanges';
import { logError } from '@/features/common/logError';
import { useShowToast } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import type { Services } from '@/services/Services';
import { restorePurchases } from './entitlement';

/** Store calls run one at a time, so that a slow refresh cannot overwrite a later purchase. */
const STORE_SCOPE = { id: 'store' };

/** Runs a store call that may change the cached entitlement, then refreshes the screens. */
export function useStoreMutation<Result, Input = void>(
  callStore: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  return useMutation({
    scope: STORE_SCOPE,
    mutationFn: (input: Input) => callStore(services, input),
    onSuccess: () => notifyLogbookChanged(),
    onError: (error) => logError(error),
  });
}

interface RestorePurchases {
  isRestoring: boolean;
  restore(): void;
}

/** Reports the result in a toast. */
export function useRestorePurchases(onRestored?: () => void): RestorePurchases {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { mutate, isPending } = useStoreMutation(restorePurchases);
  return {
    isRestoring: isPending,
    restore: () =>
      mutate(undefined, {
        onSuccess: (hasPro) => {
          const message = t(hasPro ? 'pro.restore.restored' : 'pro.restore.notFound');
          showToast({ message, isError: !hasPro });
          if (hasPro) onRestored?.();
        },
        onError: () => showToast({ message: t('pro.restore.failed'), isError: true }),
      }),
  };
}
