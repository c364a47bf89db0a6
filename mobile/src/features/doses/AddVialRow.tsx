import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { useI18n } from '@/i18n/useI18n';

export function AddVialRow({ compoundId }: { compoundId: string }): ReactElement {
  const { t } = useI18n();
  return (
    <ItemRow
      title={t('doses.vial.add')}
      subtitle={t('doses.vial.addHint')}
      leading={<IconTile icon={Plus} />}
      onPress={() => router.navigate({ pathname: '/vials/new', params: { compoundId } })}
    />
  );
}
