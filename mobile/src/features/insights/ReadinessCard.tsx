import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Scale from 'lucide-react-native/icons/scale';
import Smile from 'lucide-react-native/icons/smile';
import TestTube from 'lucide-react-native/icons/test-tube';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InsightsSeries } from '@/core/insightsContract';
import { listSourceProgress, type InsightSource } from '@/core/insightsReadiness';
import { CardList } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

/** The "too little data" state: what is missing, with a way to add it. */
export function ReadinessCard({ series }: { series: InsightsSeries }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const actions: Record<InsightSource, { icon: LucideIcon; href: Href }> = {
    checkIns: { icon: Smile, href: `/check-ins/${today}` },
    weights: { icon: Scale, href: '/weight/new' },
    labs: { icon: TestTube, href: '/labs/new' },
  };

  return (
    <CardList>
      <Column gap="xs" style={styles.heading}>
        <CardHeading title={t('insights.readiness.title')} />
        <Text variant="caption" color="secondaryText">
          {t('insights.readiness.hint')}
        </Text>
      </Column>
      {listSourceProgress(series).map(({ source, count, requiredCount }) => {
        const title = t(`insights.readiness.${source}.title`);
        const hint = t(`insights.readiness.${source}.hint`);
        const progress = t('insights.readiness.progress', { done: count, required: requiredCount });
        return (
          <ItemRow
            key={source}
            title={title}
            subtitle={hint}
            accessibilityLabel={[title, hint, progress].join(t('common.listSeparator'))}
            leading={<IconTile icon={actions[source].icon} />}
            badge={<Pill label={progress} />}
            onPress={() => router.navigate(actions[source].href)}
          />
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
