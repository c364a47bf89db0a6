import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InsightsPayload } from '@/core/insightsPayload';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column } from '@/design/Layout';
import { spacing } from '@/design/tokens';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { ConsentSheet, DisclosureSheet } from './ConsentSheet';
import { GenerationStatus } from './GenerationStatus';
import { PeriodSummary } from './PeriodSummary';
import type { InsightGeneration } from './useInsightGeneration';
import { useIsOnline } from './useIsOnline';

interface GenerateCardProps {
  payload: InsightsPayload;
  hasEnoughData: boolean;
  generation: InsightGeneration;
}

export function GenerateCard({
  payload,
  hasEnoughData,
  generation: { state, generateInsight, storeInsight },
}: GenerateCardProps): ReactElement {
  const { t } = useI18n();
  const { insights: client } = useServices();
  const hasConsent = useSettings().aiConsentAt !== null;
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'consent' | 'disclosure' | null>(null);

  const isPending = state.status === 'pending';
  const isUnsaved = state.status === 'unsaved';
  const isRetry = isUnsaved || (state.status === 'failed' && state.failure !== 'dailyLimit');
  const canGenerate = client !== null && isOnline && hasEnoughData;
  const idleLabel = isRetry ? t('common.retry') : t('insights.generate');

  function startGeneration(): void {
    if (client) generateInsight(client, payload);
  }

  function handlePress(): void {
    if (isUnsaved) storeInsight(state.insight);
    else if (hasConsent) startGeneration();
    else setOpenSheet('consent');
  }

  return (
    <Card style={styles.card}>
      <PeriodSummary series={payload.series} />
      <Column gap="lg" style={styles.actions}>
        <Column>
          <GenerationStatus state={state} hasClient={client !== null} isOnline={isOnline} />
          <Button
            label={isPending ? t('insights.generating') : idleLabel}
            icon={isRetry ? RotateCw : Sparkles}
            isBusy={isPending}
            disabled={!canGenerate && !isPending && !isUnsaved}
            onPress={handlePress}
          />
        </Column>
        <TextButton
          label={t('insights.whatIsSent')}
          icon={ShieldCheck}
          onPress={() => setOpenSheet('disclosure')}
          style={styles.link}
        />
      </Column>
      <ConsentSheet
        isVisible={openSheet === 'consent'}
        confirmLabel={t('insights.consent.agreeAndGenerate')}
        onClose={() => setOpenSheet(null)}
        onGranted={startGeneration}
      />
      <DisclosureSheet isVisible={openSheet === 'disclosure'} onClose={() => setOpenSheet(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  actions: { padding: spacing.lg },
  link: { alignSelf: 'center' },
});
