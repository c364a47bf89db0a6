import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Compound } from '@/core/model';
import { readCompoundOverview, type CompoundOverview } from '@/db/compoundOverview';
import { restoreCompound } from '@/db/compounds';
import { Button, IconButton } from '@/design/Button';
import { Notice } from '@/design/Notice';
import { useNow, useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { navigateBack } from '@/features/common/navigation';
import { QueryScreen } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { CompoundVials } from '@/features/vials/CompoundVials';
import { useI18n } from '@/i18n/useI18n';
import { AdherenceCard } from './AdherenceCard';
import { RecentDosesSection, SchedulesSection } from './compoundSections';
import { CompoundSummaryCard } from './CompoundSummaryCard';
import { DeleteCompoundButton } from './DeleteCompoundButton';

const INITIAL_LOG_COUNT = 5;
const LOG_PAGE_SIZE = 20;

export function CompoundScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const historyStartDate = useHistoryStartDate();
  const [logLimit, setLogLimit] = useState(INITIAL_LOG_COUNT);
  // Keeps the last content on screen, instead of "Nothing here", while the screen slides out.
  const [deletedOverview, setDeletedOverview] = useState<CompoundOverview | null>(null);
  const overviewQuery = { compoundId: id, now, historyStartDate, logLimit };
  const query = useLogbookQuery(['compoundOverview', overviewQuery], (database) =>
    readCompoundOverview(database, overviewQuery),
  );

  function closeScreen(overview: CompoundOverview): void {
    setDeletedOverview(overview);
    navigateBack();
  }

  return (
    <QueryScreen
      title={t('compounds.detail.title')}
      query={{ ...query, data: deletedOverview ?? query.data }}
    >
      {(overview) => {
        const { compound, nextDose, adherence, hasLogs } = overview;
        return (
          <StackScreen
            title={compound.name}
            headerAction={
              <IconButton
                icon={Pencil}
                accessibilityLabel={t('compounds.editor.editTitle')}
                onPress={() =>
                  router.navigate({ pathname: '/compounds/[id]/edit', params: { id } })
                }
              />
            }
            footer={<MainAction compound={compound} />}
          >
            {compound.archived && (
              <Notice
                icon={Archive}
                title={t('compounds.archive.noticeTitle')}
                message={t('compounds.archive.noticeMessage')}
              />
            )}
            <CompoundSummaryCard compound={compound} nextDose={nextDose} />
            <SchedulesSection overview={overview} />
            {adherence.scheduledCount > 0 && <AdherenceCard adherence={adherence} />}
            <CompoundVials compound={compound} />
            <RecentDosesSection
              overview={overview}
              onShowMore={() => setLogLimit(logLimit + LOG_PAGE_SIZE)}
            />
            {!(compound.archived && hasLogs) && (
              <DeleteCompoundButton
                compound={compound}
                hasLogs={hasLogs}
                onDeleted={() => closeScreen(overview)}
              />
            )}
          </StackScreen>
        );
      }}
    </QueryScreen>
  );
}

function MainAction({ compound }: { compound: Compound }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const mutate = useLogbookMutation();

  function restore(): void {
    mutate((database) => restoreCompound(database, compound, today), {
      message: t('compounds.archive.restored'),
    });
  }

  return compound.archived ? (
    <Button label={t('compounds.archive.restore')} icon={ArchiveRestore} onPress={restore} />
  ) : (
    <Button
      label={t('compounds.detail.logDose')}
      icon={Plus}
      onPress={() =>
        router.navigate({ pathname: '/doses/new', params: { compoundId: compound.id } })
      }
    />
  );
}
