import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactElement } from 'react';
import { Button, TextButton } from '@/design/Button';
import { Row } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { Text } from '@/design/Text';
import { navigateBack } from '@/features/common/navigation';
import { useHasPro } from '@/features/common/useProAccess';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { useRestorePurchases } from './entitlementHooks';
import { PaywallFrame } from './PaywallFrame';
import { PlanPicker } from './PlanPicker';
import { ProFeatureList } from './ProFeatureList';
import { listProFeatures, PRO_FEATURES, type ProFeature } from './proFeatures';
import { PurchaseFooter } from './PurchaseFooter';
import { usePlanStatusText } from './usePlanStatusText';
import { usePurchase } from './usePurchase';

/** A pushed screen below the paywall is the locked feature. From a tab, the feature is opened. */
function useReturnToFeature(feature: ProFeature | undefined): () => void {
  const navigation = useNavigation();
  return () => {
    const hasPushedScreenBelow = (navigation.getState()?.index ?? 0) > 1;
    if (feature && !hasPushedScreenBelow) router.dismissTo(PRO_FEATURES[feature].href);
    else navigateBack();
  };
}

export function PaywallScreen(): ReactElement {
  const { t } = useI18n();
  const { billing, health } = useServices();
  const parameters = useLocalSearchParams<{ feature?: string }>();
  const hasPro = useHasPro();
  const statusText = usePlanStatusText();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: !hasPro,
  });

  const features = listProFeatures(health !== null);
  const lockedFeature = features.find((feature) => feature === parameters.feature);
  const close = useReturnToFeature(lockedFeature);
  const purchase = usePurchase(close);
  const { restore, isRestoring } = useRestorePurchases(close);

  if (hasPro) {
    return (
      <PaywallFrame
        headline={t('pro.paywall.activeHeadline')}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <ProFeatureList features={features} isUnlocked />
        <Notice
          tone="success"
          icon={BadgeCheck}
          title={statusText}
          message={t('pro.paywall.manage')}
        />
      </PaywallFrame>
    );
  }

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const otherFeatures = features.filter((feature) => feature !== lockedFeature);
  return (
    <PaywallFrame
      headline={t(
        lockedFeature ? `pro.features.${lockedFeature}.headline` : 'pro.paywall.headline',
      )}
      headerAction={
        <TextButton
          label={t('pro.paywall.restore')}
          accessibilityLabel={t('pro.restore.title')}
          color="onGradient"
          disabled={isRestoring || purchase.isPurchasing}
          onPress={restore}
        />
      }
      footer={
        <PurchaseFooter plansQuery={plansQuery} selectedPlan={selectedPlan} purchase={purchase} />
      }
    >
      <ProFeatureList features={lockedFeature ? [lockedFeature, ...otherFeatures] : features} />
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedId={selectedPlan.id}
          disabled={purchase.isPurchasing}
          onSelect={setSelectedId}
        />
      )}
      <Text variant="caption" color="secondaryText" align="center">
        {t('pro.paywall.freeTier')}
      </Text>
      <Row gap="xl" justify="center">
        <TextButton
          label={t('pro.paywall.privacy')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <TextButton
          label={t('pro.paywall.disclaimer')}
          onPress={() => router.navigate('/settings/disclaimer')}
        />
      </Row>
    </PaywallFrame>
  );
}
