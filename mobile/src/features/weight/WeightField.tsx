import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import { parseDecimalInput } from '@/core/decimalInput';
import type { WeightEntry, WeightUnit } from '@/core/model';
import { toDisplayWeight } from '@/core/weightUnits';
import { IconButton } from '@/design/Button';
import { FieldError } from '@/design/Field';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { fontFamily, radius, spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { ReadingButtons } from '@/features/common/forms/DecimalInput';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { WeightUnitControl } from './WeightUnitControl';

interface WeightFieldProps {
  /** The entry being edited, or `null`. */
  entry: WeightEntry | null;
  /** The step buttons start from this weight while the field is empty. */
  latestEntry: WeightEntry | null;
}

const STEP = 0.1;

/** The form's `weight` and `unit`: a large numeral between two step buttons. */
export function WeightField({ entry, latestEntry }: WeightFieldProps): ReactElement {
  const { t, decimalSeparator, formatAmount, formatDay, formatInput } = useI18n();
  const styles = useStyles();
  const { colors } = useTheme();
  const today = useToday();
  const { trigger } = useFormContext();
  const { value: text, onChange: setText, error, inputRef } = useField<string>('weight');
  const { value: unit, onChange: setUnit } = useField<WeightUnit>('unit');

  const parsedText = parseDecimalInput(text, decimalSeparator);
  const typedWeight = 'value' in parsedText ? parsedText.value : null;
  const latestWeight = latestEntry && toDisplayWeight(latestEntry.kg, unit);
  const baseWeight = text === '' ? latestWeight : typedWeight;
  const isAmbiguous = 'error' in parsedText && parsedText.error === 'ambiguous';
  const message = isAmbiguous ? t('common.validation.numberAmbiguous') : error;

  function changeUnit(nextUnit: WeightUnit): void {
    setUnit(nextUnit);
    // A stored weight converts. A typed one stays, because the user is correcting its unit.
    if (entry && typedWeight === toDisplayWeight(entry.kg, unit)) {
      setText(formatInput(toDisplayWeight(entry.kg, nextUnit)));
    }
    if (error) void trigger('weight');
  }

  function renderStepButton(direction: 'decrease' | 'increase'): ReactElement {
    const step = direction === 'increase' ? STEP : -STEP;
    return (
      <View style={styles.stepButton}>
        <IconButton
          icon={direction === 'increase' ? Plus : Minus}
          accessibilityLabel={t(`weight.editor.${direction}`, { step: formatAmount(STEP, unit) })}
          disabled={baseWeight === null || baseWeight + step <= 0}
          onPress={() => baseWeight !== null && setText(formatInput(baseWeight + step))}
        />
      </View>
    );
  }

  return (
    <Column gap="sm" align="center">
      <View style={styles.unitControl}>
        <WeightUnitControl value={unit} onChange={changeUnit} />
      </View>
      <Row style={styles.inputRow}>
        {renderStepButton('decrease')}
        <TextInput
          ref={inputRef}
          accessibilityLabel={t('weight.editor.weightInUnit', { unit: t(`common.units.${unit}`) })}
          accessibilityHint={message}
          autoFocus={entry === null}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          placeholder="0"
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          value={text}
          onChangeText={setText}
          style={[styles.input, message ? styles.invalidInput : null]}
        />
        {renderStepButton('increase')}
      </Row>
      {message && <FieldError message={message} />}
      {isAmbiguous && <ReadingButtons text={text} onSelect={setText} />}
      {!message && latestEntry && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('weight.editor.last', {
            weight: formatAmount(toDisplayWeight(latestEntry.kg, unit), unit),
            day: formatDay(getRecordedDate(latestEntry.measuredAt), today),
          })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unitControl: { minWidth: 132 },
  inputRow: { alignSelf: 'stretch' },
  stepButton: { borderRadius: radius.full, backgroundColor: colors.accentContainer },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.divider,
    fontFamily: fontFamily.bold,
    fontSize: 48,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { borderColor: colors.error },
}));
