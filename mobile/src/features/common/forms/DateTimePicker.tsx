import { use, type ReactElement } from 'react';
import { Button } from '@/design/Button';
import { LockedContext } from '@/design/LockedContext';
import { Sheet } from '@/design/Sheet';
import { useTheme } from '@/design/theme';
import { useI18n } from '@/i18n/useI18n';
import type { DateTimeInputProps } from '@/services/dateTimeInput/DateTimeInputProps';
import { useServices } from '../useServices';

export interface DateTimePickerProps extends Pick<
  DateTimeInputProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange' | 'onClose'
> {
  title: string;
}

/** The phone's own picker, open while it is mounted. */
export function DateTimePicker({ title, ...input }: DateTimePickerProps): ReactElement | null {
  const { DateTimeInput } = useServices();
  const { t, uses24HourClock } = useI18n();
  const { colors } = useTheme();
  if (use(LockedContext)) return null;

  const doneButton = (
    <Button
      label={t('common.done')}
      onPress={() => {
        // An inline picker reports changes only, so accepting its initial value needs this call.
        input.onChange(input.value);
        input.onClose();
      }}
    />
  );

  return (
    <DateTimeInput
      {...input}
      accessibilityLabel={title}
      uses24HourClock={uses24HourClock}
      accentColor={colors.accent}
      renderSheet={(picker) => (
        <Sheet isVisible title={title} onClose={input.onClose} footer={doneButton}>
          {picker}
        </Sheet>
      )}
    />
  );
}
