import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/design/Button';
import { Icon } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import type { Option } from '@/design/Option';
import { Sheet, type SheetProps } from '@/design/Sheet';
import { Touchable } from '@/design/Touchable';
import { useI18n } from '@/i18n/useI18n';

export interface SheetOption<Value extends string> extends Option<Value> {
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value extends string> extends Omit<SheetProps, 'footer' | 'children'> {
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among rows, such as a compound or a vial. It closes after a choice. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet
      {...sheet}
      footer={<Button label={t('common.cancel')} variant="secondary" onPress={sheet.onClose} />}
    >
      <Column gap="none" role="radiogroup" accessibilityLabel={sheet.title}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={[option.label, option.subtitle].filter(Boolean).join(', ')}
            aria-checked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          >
            <ItemRow
              title={option.label}
              subtitle={option.subtitle}
              leading={option.leading}
              trailing={option.value === value && <Icon icon={Check} color="accent" />}
            />
          </Touchable>
        ))}
      </Column>
    </Sheet>
  );
}
