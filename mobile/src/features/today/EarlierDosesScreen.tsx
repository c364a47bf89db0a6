import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDoseKey, type ScheduledDose } from '@/core/dueDoses';
import { dismissEarlierDoses, readDueDoses } from '@/db/dueDoses';
import { Button } from '@/design/Button';
import { CardSegment } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { GroupHeading } from '@/design/Heading';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useNow, useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { navigateBack } from '@/features/common/navigation';
import { QueryScreen } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { OpenDoseRow } from './OpenDoseRow';
import { useDoseActions } from './useDoseActions';

export function EarlierDosesScreen(): ReactElement {
  const { t } = useI18n();
  const query = useLogbookQuery(['earlierDoses', useNow().getTime()], (database) =>
    readDueDoses(database, new Date()).earlierDoses.reverse(),
  );
  const title = t('today.earlier.title');
  return (
    <QueryScreen title={title} query={query}>
      {(doses) =>
        doses.length > 0 ? (
          <StackScreen
            title={title}
            isScrollable={false}
            footer={<DismissFooter count={doses.length} />}
          >
            <EarlierDoseList doses={doses} />
          </StackScreen>
        ) : (
          <StackScreen title={title}>
            <EmptyState
              illustration="calendar"
              title={t('today.earlier.emptyTitle')}
              hint={t('today.earlier.emptyHint')}
              action={{ label: t('today.day.backToToday'), onPress: navigateBack }}
            />
          </StackScreen>
        )
      }
    </QueryScreen>
  );
}

function EarlierDoseList({ doses }: { doses: ScheduledDose[] }): ReactElement {
  const { t, formatDay } = useI18n();
  const today = useToday();
  const actions = useDoseActions();
  const rows = doses.map((dose, index) => ({
    dose,
    isFirst: doses[index - 1]?.date !== dose.date,
    isLast: doses[index + 1]?.date !== dose.date,
  }));
  return (
    <FlashList
      data={rows}
      keyExtractor={({ dose }) => getDoseKey(dose)}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text color="secondaryText" style={styles.hint}>
          {t('today.earlier.hint')}
        </Text>
      }
      renderItem={({ item: { dose, isFirst, isLast } }) => (
        <>
          {isFirst && (
            <View style={styles.heading}>
              <GroupHeading title={formatDay(dose.date, today, 'long')} />
            </View>
          )}
          <CardSegment isFirst={isFirst} isLast={isLast}>
            <OpenDoseRow dose={dose} actions={actions} isInDayList />
          </CardSegment>
        </>
      )}
    />
  );
}

function DismissFooter({ count }: { count: number }): ReactElement {
  const { t } = useI18n();
  const mutate = useLogbookMutation();

  function dismissDoses(): void {
    mutate((database) => dismissEarlierDoses(database, new Date()), {
      message: t('today.earlier.dismissed', { count }),
    });
  }

  return (
    <>
      <Text variant="caption" color="secondaryText" align="center">
        {t('today.earlier.dismissHint')}
      </Text>
      <Button label={t('today.earlier.dismissAll')} variant="secondary" onPress={dismissDoses} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  hint: { paddingHorizontal: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
