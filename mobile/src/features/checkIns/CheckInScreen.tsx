import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';
import { findCheckIn } from '@/db/checkIns';
import { useToday } from '@/features/common/clock';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { QueryScreen } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { CheckInEditor } from './CheckInEditor';

export function CheckInScreen(): ReactElement {
  const { t } = useI18n();
  const { day } = useLocalSearchParams<{ day: string }>();
  const today = useToday();
  const historyStartDate = useHistoryStartDate();
  const query = useLogbookSnapshot(['checkIn', day], (database) => {
    const checkIn = findCheckIn(database, day);
    // After travel west, a stored check-in can be dated tomorrow.
    const isOpenDay = z.string().date().safeParse(day).success && day <= today;
    return checkIn || isOpenDay ? { checkIn } : null;
  });

  return (
    <QueryScreen title={t('checkIns.title')} query={query}>
      {({ checkIn }) =>
        checkIn && historyStartDate && day < historyStartDate ? (
          <StackScreen title={t('checkIns.title')}>
            <OlderEntriesRow />
          </StackScreen>
        ) : (
          <CheckInEditor key={day} day={day} checkIn={checkIn} />
        )
      }
    </QueryScreen>
  );
}
