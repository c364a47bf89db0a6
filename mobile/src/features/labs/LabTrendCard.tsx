import type { ReactElement } from 'react';
import {
  buildLabTrend,
  calculateDisplayedLabChange,
  type DatedLabMeasurement,
} from '@/core/labTrend';
import { listLabSeries } from '@/db/labResults';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/Layout';
import { Notice } from '@/design/Notice';
import { Numeral } from '@/design/Numeral';
import { Text } from '@/design/Text';
import { ChangePill } from '@/features/charts/ChangePill';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { LabTrendChart } from './LabTrendChart';

export function LabTrendCard({ marker }: { marker: string }): ReactElement {
  const query = useLogbookQuery(['labSeries', marker], (database) =>
    listLabSeries(database, marker),
  );
  return (
    <Card>
      <QueryContent query={query}>{(results) => <LabTrend results={results} />}</QueryContent>
    </Card>
  );
}

function LabTrend({ results }: { results: DatedLabMeasurement[] }): ReactElement | null {
  const { t, formatChange, formatDate, formatNumber } = useI18n();
  const latestResult = results.at(-1);
  if (!latestResult) return null;

  const previousResult = results.at(-2);
  const change = previousResult ? calculateDisplayedLabChange(previousResult, latestResult) : null;
  const { points, omittedCount } = buildLabTrend(results);

  return (
    <>
      <Row justify="space-between">
        <Column gap="none" fill>
          <Numeral value={formatNumber(latestResult.value)} unit={latestResult.unit} />
          <Text variant="caption" color="secondaryText">
            {t('labs.trend.drawnOn', { date: formatDate(latestResult.drawnOn, 'withYear') })}
          </Text>
        </Column>
        {change !== null && <ChangePill change={change} label={formatChange(change)} />}
      </Row>
      <LabTrendChart points={points} />
      {!previousResult && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('labs.trend.addSecondResult')}
        </Text>
      )}
      {omittedCount > 0 && (
        <Notice tone="neutral" message={t('labs.trend.omitted', { count: omittedCount })} />
      )}
    </>
  );
}
