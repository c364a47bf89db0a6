import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { listWeeklyAverages } from '@/core/checkInAverages';
import type { CheckInMetric } from '@/core/model';
import type { CheckInHistory } from '@/db/checkInHistory';
import { IconButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { AverageBarChart } from './AverageBarChart';

interface WeeklyAveragesCardProps {
  history: CheckInHistory;
  metric: CheckInMetric;
  /** Moves one period back (-1) or forward (1). Without it, the card has no period buttons. */
  onMovePeriod?: (direction: -1 | 1) => void;
}

export function WeeklyAveragesCard({
  history,
  metric,
  onMovePeriod,
}: WeeklyAveragesCardProps): ReactElement {
  const { t, formatDate, firstWeekday } = useI18n();
  const today = useToday();
  const { checkIns, range, firstCheckInDay } = history;
  const bars = listWeeklyAverages(checkIns, metric, range, firstWeekday).map((week) => {
    const date = formatDate(week.weekStartDate, 'short');
    return { ...week, axisLabel: date, name: t('checkIns.history.weekLabel', { date }) };
  });

  return (
    <Card>
      <Row gap="none">
        <Column gap="none" fill>
          <CardHeading title={t('checkIns.history.weeklyTitle')} />
          <Text variant="caption" color="secondaryText">
            {`${formatDate(range.fromDate, 'short', today)} – ${formatDate(range.toDate, 'short', today)}`}
          </Text>
        </Column>
        {onMovePeriod && (
          <>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('checkIns.history.earlier')}
              disabled={range.fromDate <= (firstCheckInDay ?? today)}
              onPress={() => onMovePeriod(-1)}
            />
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('checkIns.history.later')}
              disabled={range.toDate >= today}
              onPress={() => onMovePeriod(1)}
            />
          </>
        )}
      </Row>
      <AverageBarChart bars={bars} />
      <Text variant="caption" color="secondaryText">
        {t('checkIns.history.weeklyCaption')}
      </Text>
    </Card>
  );
}
