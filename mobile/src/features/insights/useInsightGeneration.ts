import { useRef, useState } from 'react';
import { toRecordedDateTime } from '@/core/calendar';
import { personalizeInsightBody } from '@/core/insightBody';
import type { InsightsPayload } from '@/core/insightsPayload';
import type { Insight } from '@/core/model';
import { convertFromKg } from '@/core/weightUnits';
import { saveInsight } from '@/db/insights';
import { readSettings } from '@/db/settings';
import { useReportFailure } from '@/features/common/toasts';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useWeightFormat } from '@/features/weight/useWeightFormat';
import { useI18n } from '@/i18n/useI18n';
import type { InsightsClient, InsightsFailure } from '@/services/insights/InsightsClient';
import { buildInsightsRequest } from './buildInsightsRequest';

export type GenerationState =
  | { status: 'idle' | 'pending' }
  | { status: 'failed'; failure: InsightsFailure }
  /** The card arrived but the write failed. It is kept, since it used up a daily generation. */
  | { status: 'unsaved'; insight: Insight };

export interface InsightGeneration {
  state: GenerationState;
  generateInsight(client: InsightsClient, payload: InsightsPayload): void;
  storeInsight(insight: Insight): void;
}

export function useInsightGeneration(): InsightGeneration {
  const services = useServices();
  const { t, language, formatDate, formatAmount } = useI18n();
  const weightUnit = useWeightFormat().unit;
  const mutate = useLogbookMutation();
  const reportFailure = useReportFailure();
  const [state, setState] = useState<GenerationState>({ status: 'idle' });
  // A second tap can arrive before `state` has rendered.
  const isPendingRef = useRef(false);

  function storeInsight(insight: Insight): void {
    // Withdrawing consent, or deleting all data, discards a card that was still on its way.
    if (readSettings(services.database).aiConsentAt === null) return setState({ status: 'idle' });
    const isSaved = mutate((database) => void saveInsight(database, insight), {
      message: t('insights.generated'),
    });
    setState(isSaved ? { status: 'idle' } : { status: 'unsaved', insight });
  }

  async function requestInsight(client: InsightsClient, payload: InsightsPayload): Promise<void> {
    const request = await buildInsightsRequest(services, language, payload.series);
    const result = await client.generateInsight(request);
    if ('failure' in result) return setState({ status: 'failed', failure: result.failure });

    storeInsight({
      id: services.createId(),
      createdAt: toRecordedDateTime(new Date()),
      // The proxy's period is in UTC dates; these are the phone's dates for the same days.
      periodStart: payload.periodStart,
      periodEnd: payload.periodEnd,
      language,
      body: personalizeInsightBody(result.response.body, payload, {
        formatDate: (date) => formatDate(date, 'short'),
        formatWeight: (kg) => formatAmount(convertFromKg(kg, weightUnit), weightUnit, 1),
      }),
    });
  }

  function generateInsight(client: InsightsClient, payload: InsightsPayload): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending' });
    void requestInsight(client, payload)
      .catch((error: unknown) => {
        reportFailure(error);
        setState({ status: 'idle' });
      })
      .finally(() => {
        isPendingRef.current = false;
      });
  }

  return { state, generateInsight, storeInsight };
}
