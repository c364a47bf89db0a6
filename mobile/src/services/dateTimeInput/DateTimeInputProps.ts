import type { ReactNode } from 'react';

/** The system's date and time picker. It is open while it is mounted. */
export interface DateTimeInputProps {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  accentColor: string;
  onChange(value: Date): void;
  /** Called when a picker that has its own dialog closes. */
  onClose(): void;
  /** Wraps an inline picker in the app's sheet. Android shows its own dialogs instead. */
  renderSheet(picker: ReactNode): ReactNode;
}
