import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import TestTubes from 'lucide-react-native/icons/test-tubes';
import type { ReactElement } from 'react';
import { TextButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { SectionHeading } from '@/design/Heading';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { QueryContent } from '@/features/common/QueryContent';
import { TabScreen } from '@/features/common/TabScreen';
import { CompoundRow } from '@/features/compounds/CompoundRow';
import { useCompounds } from '@/features/compounds/useCompounds';
import { useI18n } from '@/i18n/useI18n';
import { DoseShortcut } from './DoseShortcut';
import { EntryShortcuts } from './EntryShortcuts';
import { useLatestEntries } from './useLatestEntries';

const LISTED_COMPOUND_COUNT = 4;

const HISTORY_LINKS = [
  { titleKey: 'checkInHistory', icon: ChartColumn, href: '/check-ins' },
  { titleKey: 'weightHistory', icon: ChartLine, href: '/weight' },
  { titleKey: 'labHistory', icon: TestTubes, href: '/labs' },
  { titleKey: 'photoHistory', icon: Images, href: '/photos' },
] as const;

export function LogMenuScreen(): ReactElement {
  const { t } = useI18n();
  const query = useLatestEntries();
  return (
    <TabScreen title={t('common.tabs.log')}>
      <QueryContent query={query}>
        {(latest) => (
          <>
            <DoseShortcut dose={latest.dose} />
            <EntryShortcuts latest={latest} />
            <CompoundShortcuts />
            <SectionHeading title={t('logMenu.history')} />
            <CardList>
              {HISTORY_LINKS.map(({ titleKey, icon, href }) => (
                <ItemRow
                  key={href}
                  title={t(`logMenu.${titleKey}`)}
                  leading={<IconTile icon={icon} size="small" />}
                  onPress={() => router.navigate(href)}
                />
              ))}
            </CardList>
          </>
        )}
      </QueryContent>
    </TabScreen>
  );
}

function CompoundShortcuts(): ReactElement {
  const { t } = useI18n();
  const compounds = useCompounds().data?.filter((compound) => !compound.archived);
  return (
    <>
      <SectionHeading title={t('logMenu.compounds')}>
        <TextButton label={t('common.seeAll')} onPress={() => router.navigate('/compounds')} />
      </SectionHeading>
      <CardList>
        {compounds?.slice(0, LISTED_COMPOUND_COUNT).map((compound) => (
          <CompoundRow key={compound.id} compound={compound} />
        ))}
        {compounds?.length === 0 && (
          <ItemRow
            title={t('logMenu.addCompound')}
            leading={<IconTile icon={Plus} />}
            onPress={() => router.navigate('/compounds/new')}
          />
        )}
      </CardList>
    </>
  );
}
