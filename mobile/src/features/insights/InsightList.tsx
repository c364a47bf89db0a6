import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InsightsPayload } from '@/core/insightsPayload';
import { hasEnoughInsightData } from '@/core/insightsReadiness';
import type { Insight } from '@/core/model';
import { readInsightPage } from '@/db/insights';
import { EmptyState } from '@/design/EmptyState';
import { SectionHeading } from '@/design/Heading';
import { spacing } from '@/design/tokens';
import { useLogbookPages } from '@/features/common/logbookQueries';
import { PagedList } from '@/features/common/PagedList';
import { QueryContent } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { GenerateCard } from './GenerateCard';
import { InsightCard } from './InsightCard';
import { ReadinessCard } from './ReadinessCard';
import { useInsightGeneration } from './useInsightGeneration';
import { useInsightsPayload } from './useInsightsPayload';

export function InsightList(): ReactElement {
  const { t } = useI18n();
  const payloadQuery = useInsightsPayload();
  const pages = useLogbookPages(['insights'], readInsightPage);
  const generation = useInsightGeneration();

  function renderList(payload: InsightsPayload, insights: Insight[]): ReactElement {
    const hasEnoughData = hasEnoughInsightData(payload.series);
    const header = (
      <>
        <GenerateCard payload={payload} hasEnoughData={hasEnoughData} generation={generation} />
        {!hasEnoughData && <ReadinessCard series={payload.series} />}
        {insights.length > 0 && <SectionHeading title={t('insights.listTitle')} />}
        {insights.length === 0 && hasEnoughData && (
          <EmptyState
            illustration="insights"
            title={t('insights.empty.title')}
            hint={t('insights.empty.hint')}
          />
        )}
      </>
    );
    return (
      <PagedList
        pages={pages}
        data={insights}
        keyExtractor={(insight) => insight.id}
        renderItem={({ item }) => <InsightCard insight={item} />}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={header}
      />
    );
  }

  return (
    <QueryContent query={payloadQuery}>
      {(payload) => (
        <QueryContent query={pages}>{(insights) => renderList(payload, insights)}</QueryContent>
      )}
    </QueryContent>
  );
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { height: spacing.md },
});
