import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { Insight } from '@/core/model';
import { deleteInsight } from '@/db/insights';
import { IconButton } from '@/design/Button';
import { Card, Divider } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { InsightMarkdown } from './InsightMarkdown';

export function InsightCard({ insight }: { insight: Insight }): ReactElement {
  const { t, formatDate, formatDateTime } = useI18n();
  const today = useToday();
  const mutate = useLogbookMutation();
  const date = formatDateTime(insight.createdAt, today);

  function handleDelete(): void {
    mutate((database) => deleteInsight(database, insight.id), {
      message: t('insights.card.deleted'),
    });
  }

  return (
    <Card>
      <Row>
        <IconTile icon={Sparkles} />
        <Column gap="none" fill>
          <Text variant="bodyStrong" role="heading">
            {date}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('insights.card.period', {
              fromDate: formatDate(insight.periodStart, 'short', insight.periodEnd),
              toDate: formatDate(insight.periodEnd, 'withYear'),
            })}
          </Text>
        </Column>
        <IconButton
          icon={Trash}
          color="secondaryText"
          accessibilityLabel={t('insights.card.delete', { date })}
          onPress={handleDelete}
        />
      </Row>
      <InsightMarkdown body={insight.body} />
      <Divider />
      <Row gap="sm">
        <Icon icon={Info} color="secondaryText" size={16} />
        <Text variant="caption" color="secondaryText">
          {t('insights.card.footer')}
        </Text>
      </Row>
    </Card>
  );
}
