import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { navigateBack } from '@/features/common/navigation';
import { useI18n } from '@/i18n/useI18n';
import type { Plan } from '@/services/billing/Billing';
import type { Purchase } from './usePurchase';

interface PurchaseFooterProps {
  plansQuery: UseQueryResult<Plan[]>;
  selectedPlan: Plan | undefined;
  purchase: Purchase;
}

/** The paywall's one button, with the reason whenever it cannot subscribe. */
export function PurchaseFooter({
  plansQuery,
  selectedPlan,
  purchase,
}: PurchaseFooterProps): ReactElement {
  const { t } = useI18n();

  if (plansQuery.isFetching) {
    return (
      <Button label={t('pro.paywall.loadingPlans')} isBusy onPress={() => plansQuery.refetch()} />
    );
  }
  if (plansQuery.isError) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('pro.paywall.plansFailedTitle')}
          message={t('pro.paywall.plansFailed')}
        />
        <Button label={t('common.retry')} onPress={() => plansQuery.refetch()} />
      </>
    );
  }
  if (!selectedPlan) {
    return (
      <>
        <Notice
          icon={Store}
          title={t('pro.paywall.noStoreTitle')}
          message={t('pro.paywall.noStore')}
        />
        <Button label={t('common.done')} variant="secondary" onPress={navigateBack} />
      </>
    );
  }

  const { id, period, priceText } = selectedPlan;
  const { problem, isPurchasing } = purchase;
  return (
    <>
      {problem && (
        <Notice
          tone={problem === 'unconfirmed' ? 'warning' : 'error'}
          message={t(`pro.paywall.${problem}`)}
        />
      )}
      <Button
        label={
          isPurchasing
            ? t('pro.paywall.purchasing')
            : t(`pro.paywall.subscribe.${period}`, { price: priceText })
        }
        isBusy={isPurchasing}
        onPress={() => purchase.start(id)}
      />
      <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
        {t('pro.paywall.renewal')}
      </Text>
    </>
  );
}
