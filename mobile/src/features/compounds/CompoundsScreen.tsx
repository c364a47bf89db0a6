import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { GroupHeading } from '@/design/Heading';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useI18n } from '@/i18n/useI18n';
import { CompoundCard } from './CompoundCard';
import { CompoundRow } from './CompoundRow';
import { useCompounds } from './useCompounds';

function openNewCompound(): void {
  router.navigate('/compounds/new');
}

export function CompoundsScreen(): ReactElement {
  const { t } = useI18n();
  const query = useCompounds();
  const addButton = (
    <IconButton
      icon={Plus}
      accessibilityLabel={t('compounds.list.add')}
      onPress={openNewCompound}
    />
  );
  const hasCompoundInUse = query.data?.some((compound) => !compound.archived);

  return (
    <StackScreen title={t('compounds.list.title')} headerAction={hasCompoundInUse && addButton}>
      <QueryContent query={query}>
        {(compounds) => {
          const archivedCompounds = compounds.filter((compound) => compound.archived);
          return (
            <>
              {hasCompoundInUse ? (
                compounds
                  .filter((compound) => !compound.archived)
                  .map((compound) => <CompoundCard key={compound.id} compound={compound} />)
              ) : (
                <EmptyState
                  illustration="vials"
                  title={t('compounds.list.emptyTitle')}
                  hint={t('compounds.list.emptyHint')}
                  action={{ label: t('compounds.list.add'), icon: Plus, onPress: openNewCompound }}
                />
              )}
              {archivedCompounds.length > 0 && (
                <>
                  <GroupHeading title={t('compounds.list.archived')} />
                  <CardList>
                    {archivedCompounds.map((compound) => (
                      <CompoundRow key={compound.id} compound={compound} />
                    ))}
                  </CardList>
                </>
              )}
            </>
          );
        }}
      </QueryContent>
    </StackScreen>
  );
}
