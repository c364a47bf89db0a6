import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Adherence, DoseOutcome } from '@/core/adherence';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { Column, Row } from '@/design/Layout';
import { Numeral } from '@/design/Numeral';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';

const OUTCOMES: DoseOutcome[] = ['taken', 'skipped', 'missed'];

/** The scheduled doses that were taken, above a strip with one column per day. */
export function AdherenceCard({ adherence }: { adherence: Adherence }): ReactElement {
  const { t, formatDate, formatNumber } = useI18n();
  const styles = useStyles();
  const { counts, scheduledCount, days } = adherence;
  const [firstDay] = days;
  return (
    <Card>
      <CardHeading title={t('compounds.adherence.title')} />
      <Numeral
        value={formatNumber(counts.taken)}
        unit={t('compounds.adherence.ofScheduled', { count: scheduledCount })}
      />
      <Column gap="xs" aria-hidden>
        <View style={styles.strip}>
          {days.map(({ date, outcomes }) => (
            <View key={date} style={[styles.day, outcomes.length === 0 && styles.emptyDay]}>
              {outcomes.map((outcome, index) => (
                <View key={index} style={[styles.mark, styles[outcome]]} />
              ))}
            </View>
          ))}
        </View>
        <Row justify="space-between">
          <Text variant="micro" color="secondaryText">
            {firstDay && formatDate(firstDay.date, 'short')}
          </Text>
          <Text variant="micro" color="secondaryText">
            {t('common.today')}
          </Text>
        </Row>
      </Column>
      <Row wrap>
        {OUTCOMES.map((outcome) => (
          <Row key={outcome} gap="xs">
            <View style={[styles.legendMark, styles[outcome]]} />
            <Text variant="caption" color="secondaryText">
              {t(`compounds.adherence.${outcome}`, { count: counts[outcome] })}
            </Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', gap: 3, height: 34 },
  day: { flex: 1, gap: 2, borderRadius: radius.full },
  emptyDay: { backgroundColor: colors.field },
  mark: { flex: 1, borderRadius: radius.full },
  legendMark: { width: 8, height: 14, borderRadius: radius.full },
  // Solid, thin and hollow, so that the outcomes differ in shape as well as in color.
  taken: { backgroundColor: colors.accent },
  skipped: { backgroundColor: colors.secondaryText, transform: [{ scaleX: 0.4 }] },
  missed: { borderWidth: 1.5, borderColor: colors.warning },
}));
