import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import type { Compound } from '@/core/model';
import { readCompoundVials } from '@/db/vialOverview';
import { TextButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { EmptySection } from '@/design/EmptyState';
import { SectionHeading } from '@/design/Heading';
import { ItemRow } from '@/design/ItemRow';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { FinishedVialRow, OpenVialRow } from './vialRows';

const INITIAL_FINISHED_COUNT = 2;
const FINISHED_PAGE_SIZE = 10;

/** The vial section of a compound's screen: a heading and a card. */
export function CompoundVials({ compound }: { compound: Compound }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const [finishedLimit, setFinishedLimit] = useState(INITIAL_FINISHED_COUNT);
  const compoundId = compound.id;
  const query = useLogbookQuery(['compoundVials', compoundId, today, finishedLimit], (database) =>
    readCompoundVials(database, { compoundId, today, finishedLimit }),
  );

  return (
    <>
      <SectionHeading title={t('vials.list.title')}>
        {!compound.archived && (
          <TextButton
            icon={Plus}
            label={t('vials.list.add')}
            onPress={() => router.navigate({ pathname: '/vials/new', params: { compoundId } })}
          />
        )}
      </SectionHeading>
      <QueryContent query={query}>
        {({ openVials, finishedVials, hasOlderVials, vialInUseId, schedules }) =>
          openVials.length + finishedVials.length === 0 ? (
            <EmptySection illustration="vials" hint={t('vials.list.emptyHint')} />
          ) : (
            <CardList>
              {openVials.map((usage) => (
                <OpenVialRow
                  key={usage.vial.id}
                  usage={usage}
                  category={compound.category}
                  schedules={usage.vial.id === vialInUseId ? schedules : []}
                />
              ))}
              {finishedVials.map((vial) => (
                <FinishedVialRow key={vial.id} vial={vial} />
              ))}
              {hasOlderVials && (
                <ItemRow
                  title={t('vials.list.showOlder')}
                  titleColor="accent"
                  trailing={null}
                  onPress={() => setFinishedLimit(finishedLimit + FINISHED_PAGE_SIZE)}
                />
              )}
            </CardList>
          )
        }
      </QueryContent>
    </>
  );
}
