import type { ReactElement } from 'react';
import { listAmbiguousReadings, parseDecimalInput } from '@/core/decimalInput';
import { Button } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { TextField, type TextFieldProps } from '@/design/TextField';
import { useI18n } from '@/i18n/useI18n';

export interface DecimalInputProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** A number field. For text such as "5,000" it offers both readings as buttons. */
export function DecimalInput({ value, onChangeText, ...field }: DecimalInputProps): ReactElement {
  const { t, decimalSeparator } = useI18n();
  const result = parseDecimalInput(value, decimalSeparator);
  const isAmbiguous = 'error' in result && result.error === 'ambiguous';
  return (
    <Column gap="xs">
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        {...field}
        value={value}
        onChangeText={onChangeText}
        error={isAmbiguous ? t('common.validation.numberAmbiguous') : field.error}
      />
      {isAmbiguous && <ReadingButtons text={value} onSelect={onChangeText} />}
    </Column>
  );
}

interface ReadingButtonsProps {
  text: string;
  onSelect: (reading: string) => void;
}

/** One button for each number that an ambiguous `text` can mean. */
export function ReadingButtons({ text, onSelect }: ReadingButtonsProps): ReactElement {
  const { formatInput } = useI18n();
  const readings = listAmbiguousReadings(text).map(formatInput);
  return (
    <Row gap="sm" wrap>
      {readings.map((reading) => (
        <Button
          key={reading}
          label={reading}
          variant="secondary"
          size="small"
          onPress={() => onSelect(reading)}
        />
      ))}
    </Row>
  );
}
