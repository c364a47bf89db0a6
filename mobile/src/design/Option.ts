export interface Option<Value extends string> {
  value: Value;
  label: string;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value extends string> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
