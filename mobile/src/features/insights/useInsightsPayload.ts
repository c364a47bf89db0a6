import type { UseQueryResult } from '@tanstack/react-query';
import { buildInsightsPayload, type InsightsPayload } from '@/core/insightsPayload';
import { readInsightRecords } from '@/db/insightRecords';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { getMarkerName } from '@/features/labs/getMarkerName';
import { useI18n } from '@/i18n/useI18n';

export function useInsightsPayload(): UseQueryResult<InsightsPayload> {
  const { t, language } = useI18n();
  const today = useToday();
  return useLogbookQuery(['insightsPayload', today, language], (database) =>
    buildInsightsPayload(readInsightRecords(database, today), today, (marker) =>
      getMarkerName(t, marker),
    ),
  );
}
