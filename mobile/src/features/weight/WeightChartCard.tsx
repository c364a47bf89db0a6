import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { LocalDate } from '@/core/calendar';
import { listPeriodRanges, WEIGHT_PERIODS, type WeightPeriod } from '@/core/weightChart';
import { listChartCompounds } from '@/db/weightChart';
import { Card } from '@/design/Card';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { useHasPro } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { DoseLegend } from './DoseLegend';
import { WeightChartPager } from './WeightChartPager';

/** The chart scrolls back as far as `earliestDate`. */
export function WeightChartCard({ earliestDate }: { earliestDate: LocalDate }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const hasPro = useHasPro();
  const compoundsQuery = useLogbookQuery(['weightChartCompounds'], listChartCompounds);
  const [selectedCompoundId, setSelectedCompoundId] = useState<string | null>(null);
  // Kept for a free user too, so that the choice applies on return from a purchase.
  const [selectedPeriod, setSelectedPeriod] = useState<WeightPeriod>('month');
  const period = hasPro ? selectedPeriod : 'month';
  const ranges = listPeriodRanges(period, { earliestDate, today });

  function selectPeriod(nextPeriod: WeightPeriod): void {
    setSelectedPeriod(nextPeriod);
    if (!hasPro && nextPeriod !== 'month') router.navigate('/paywall?feature=history');
  }

  return (
    <Card>
      <SegmentedControl
        accessibilityLabel={t('weight.periodLabel')}
        options={WEIGHT_PERIODS.map((value) => ({ value, label: t(`weight.periods.${value}`) }))}
        value={period}
        onChange={selectPeriod}
      />
      <QueryContent query={compoundsQuery}>
        {(compounds) => {
          const compound = compounds.find(({ id }) => id === selectedCompoundId) ?? compounds[0];
          return (
            <>
              <WeightChartPager
                // Other ranges start again from the latest one.
                key={`${period}-${ranges.length}`}
                period={period}
                ranges={ranges}
                compound={compound ?? null}
              />
              {compound && (
                <DoseLegend
                  compound={compound}
                  compounds={compounds}
                  onChange={setSelectedCompoundId}
                />
              )}
            </>
          );
        }}
      </QueryContent>
    </Card>
  );
}
