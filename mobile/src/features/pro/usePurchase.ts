import { useRef } from 'react';
import { useShowToast } from '@/features/common/toasts';
import { useI18n } from '@/i18n/useI18n';
import { purchasePlan } from './entitlement';
import { useStoreMutation } from './entitlementHooks';

export interface Purchase {
  isPurchasing: boolean;
  /** Why the last attempt did not give Pro. A cancellation is not a problem. */
  problem: 'failed' | 'refused' | 'unconfirmed' | null;
  start(planId: string): void;
}

export function usePurchase(onPurchased: () => void): Purchase {
  const { t } = useI18n();
  const showToast = useShowToast();
  const { mutate, data, isPending, isError } = useStoreMutation(purchasePlan);
  // `isPending` changes a render later, which is too late for a double tap.
  const isStartedRef = useRef(false);
  const rejection = data === 'refused' || data === 'unconfirmed' ? data : null;

  return {
    isPurchasing: isPending,
    problem: isError ? 'failed' : rejection,
    start(planId) {
      if (isStartedRef.current) return;
      isStartedRef.current = true;
      mutate(planId, {
        onSuccess: (outcome) => {
          if (outcome !== 'purchased') return;
          showToast({ message: t('pro.paywall.purchased') });
          onPurchased();
        },
        onSettled: () => {
          isStartedRef.current = false;
        },
      });
    },
  };
}
