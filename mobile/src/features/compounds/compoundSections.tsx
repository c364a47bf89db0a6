import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { CompoundOverview } from '@/db/compoundOverview';
import { TextButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { EmptySection } from '@/design/EmptyState';
import { SectionHeading } from '@/design/Heading';
import { ItemRow } from '@/design/ItemRow';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { DoseLogRow } from '@/features/doses/DoseLogRow';
import { ScheduleCard } from '@/features/schedules/ScheduleCard';
import { useI18n } from '@/i18n/useI18n';

export function SchedulesSection({
  overview,
}: {
  overview: CompoundOverview;
}): ReactElement | null {
  const { t } = useI18n();
  const { compound, schedules } = overview;
  if (compound.archived && schedules.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('compounds.detail.schedules')}>
        {!compound.archived && (
          <TextButton
            icon={Plus}
            label={t('compounds.detail.addSchedule')}
            onPress={() =>
              router.navigate({ pathname: '/schedules/new', params: { compoundId: compound.id } })
            }
          />
        )}
      </SectionHeading>
      {schedules.length === 0 && (
        <EmptySection illustration="calendar" hint={t('compounds.detail.noSchedulesHint')} />
      )}
      {schedules.map((details) => (
        <ScheduleCard key={details.schedule.id} details={details} />
      ))}
    </>
  );
}

interface RecentDosesSectionProps {
  overview: CompoundOverview;
  onShowMore: () => void;
}

export function RecentDosesSection({
  overview,
  onShowMore,
}: RecentDosesSectionProps): ReactElement {
  const { t } = useI18n();
  const { compound, recentLogs, hasLogs, hasMoreLogs, hasHiddenLogs } = overview;
  return (
    <>
      <SectionHeading title={t('compounds.detail.recentDoses')} />
      {!hasLogs && (
        <EmptySection illustration="timeline" hint={t('compounds.detail.noDosesHint')} />
      )}
      {recentLogs.length > 0 && (
        <CardList>
          {recentLogs.map((doseLog) => (
            <DoseLogRow key={doseLog.id} doseLog={doseLog} compound={compound} titledBy="day" />
          ))}
          {hasMoreLogs && (
            <ItemRow
              title={t('compounds.detail.showMore')}
              titleColor="accent"
              trailing={null}
              onPress={onShowMore}
            />
          )}
        </CardList>
      )}
      {hasHiddenLogs && !hasMoreLogs && <OlderEntriesRow />}
    </>
  );
}
