import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { Compound } from '@/core/model';
import { deleteCompound } from '@/db/compounds';
import { Button } from '@/design/Button';
import { ConfirmSheet } from '@/features/common/ConfirmSheet';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';

interface DeleteCompoundButtonProps {
  compound: Compound;
  hasLogs: boolean;
  onDeleted: () => void;
}

/** Deletes at once, with Undo. A compound with logs is archived instead, after a confirmation. */
export function DeleteCompoundButton({
  compound,
  hasLogs,
  onDeleted,
}: DeleteCompoundButtonProps): ReactElement {
  const { t } = useI18n();
  const mutate = useLogbookMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteOrArchive(): void {
    setIsConfirming(false);
    const message = t(hasLogs ? 'compounds.archive.archived' : 'compounds.detail.deleted');
    if (mutate((database) => deleteCompound(database, compound), { message })) onDeleted();
  }

  return (
    <>
      <Button
        label={t('compounds.detail.delete')}
        icon={Trash}
        variant="danger"
        onPress={hasLogs ? () => setIsConfirming(true) : deleteOrArchive}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('compounds.archive.title', { name: compound.name })}
        message={t('compounds.archive.message')}
        confirmLabel={t('compounds.archive.confirm')}
        isDestructive
        onConfirm={deleteOrArchive}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
