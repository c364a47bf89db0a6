import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimeInputProps } from './DateTimeInputProps';

/** Android has one dialog for a date and one for a time, so `datetime` opens both in turn. */
export function AndroidDateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  onChange,
  onClose,
}: DateTimeInputProps): null {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const dialogMode = mode === 'time' || pickedDate ? 'time' : 'date';

  const acceptValue = useEffectEvent((pickedValue: Date) => {
    if (mode === 'datetime' && dialogMode === 'date') {
      setPickedDate(pickedValue);
      return;
    }
    onChange(pickedValue);
    onClose();
  });

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: pickedDate ?? value,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, pickedValue) => acceptValue(pickedValue),
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    // A dialog is a window of its own and would stay above the lock screen.
    return () => void DateTimePickerAndroid.dismiss(dialogMode);
  }, [dialogMode]);

  return null;
}
