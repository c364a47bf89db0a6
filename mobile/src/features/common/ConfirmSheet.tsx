import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { Sheet, type SheetProps } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useI18n();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        // The buttons stay on screen while the sheet slides out.
        onPress={() => sheet.isVisible && onConfirm()}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}
