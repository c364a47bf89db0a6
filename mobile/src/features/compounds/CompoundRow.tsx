import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { useToday } from '@/features/common/clock';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { formatSchedules } from '@/features/schedules/scheduleSummary';
import { useI18n } from '@/i18n/useI18n';
import type { CompoundWithSchedules } from './useCompounds';

/** Opens the compound's screen. */
export function CompoundRow({ compound }: { compound: CompoundWithSchedules }): ReactElement {
  const i18n = useI18n();
  const today = useToday();
  const { id, name, category, archived, schedules } = compound;
  return (
    <ItemRow
      title={name}
      subtitle={
        archived ? i18n.t(`common.categories.${category}`) : formatSchedules(i18n, schedules, today)
      }
      leading={
        archived ? (
          <IconTile icon={Archive} color="secondaryText" />
        ) : (
          <CompoundIcon compound={compound} />
        )
      }
      onPress={() => router.navigate({ pathname: '/compounds/[id]', params: { id } })}
    />
  );
}
