import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DoseUnit } from '@/core/model';
import {
  calculateVialDraw,
  findVolumeExcess,
  RECONSTITUTION_FRACTION_DIGITS,
  type Reconstitution,
} from '@/core/reconstitution';
import type { VialContentUnit } from '@/core/vialRemainder';
import { Card } from '@/design/Card';
import { CardHeading } from '@/design/Heading';
import { Notice } from '@/design/Notice';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { DecimalInput } from '@/features/common/forms/DecimalInput';
import {
  createOptionalDecimalSchema,
  validateMagnitude,
} from '@/features/common/forms/fieldSchemas';
import { useField } from '@/features/common/forms/useField';
import { DoseUnitPicker } from '@/features/doses/DoseUnitPicker';
import { useI18n } from '@/i18n/useI18n';
import { Syringe } from './Syringe';
import { useEnteredVial, type VialType } from './vialForm';

/** IU never converts to mass, so a vial offers only the units that its content converts to. */
const DOSE_UNITS_BY_CONTENT: Record<VialContentUnit, DoseUnit[]> = {
  mg: ['mg', 'mcg', 'ml'],
  iu: ['iu', 'ml'],
};

/** The dose is not part of the form: it is never prefilled and never stored. */
export function ReconstitutionPanel({ compoundUnit }: { compoundUnit: DoseUnit }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const vial = useEnteredVial();
  const type = useField<VialType>('type').value;
  const contentUnit = useField<VialContentUnit>('unit').value;
  const [doseText, setDoseText] = useState('');
  const [chosenUnit, setChosenUnit] = useState(compoundUnit);

  const doseUnits = DOSE_UNITS_BY_CONTENT[contentUnit];
  const unit = doseUnits.includes(chosenUnit) ? chosenUnit : contentUnit;
  const doseSchema = createOptionalDecimalSchema(i18n, (value) => validateMagnitude(i18n, value));
  const { data: amount, error } = doseSchema.safeParse(doseText);
  const draw = vial && amount ? calculateVialDraw(vial, { amount, unit }) : null;
  const excess = draw && vial?.diluentMl ? findVolumeExcess(draw, vial.diluentMl) : null;

  return (
    <Card>
      <CardHeading title={t(`vials.panel.${type}Title`)}>
        <Pill tone="neutral" icon={Info} label={t('vials.panel.referenceOnly')} />
      </CardHeading>
      <DecimalInput
        label={t('vials.panel.dose')}
        value={doseText}
        onChangeText={setDoseText}
        error={error?.issues[0]?.message}
        suffix={
          <DoseUnitPicker
            accessibilityLabel={t('vials.panel.doseUnit')}
            units={doseUnits}
            value={unit}
            onChange={setChosenUnit}
          />
        }
      />
      <Syringe syringeUnits={draw && !excess ? draw.syringeUnits : 0} />
      {draw ? (
        <DrawResults draw={draw} contentUnit={contentUnit} />
      ) : (
        <Text variant="caption" color="secondaryText" align="center">
          {t('vials.panel.hint')}
        </Text>
      )}
      {excess && <Notice tone="warning" message={t(`vials.panel.exceeds.${excess}`)} />}
    </Card>
  );
}

interface DrawResultsProps {
  draw: Reconstitution;
  contentUnit: VialContentUnit;
}

function DrawResults({ draw, contentUnit }: DrawResultsProps): ReactElement {
  const { t, formatFixed } = useI18n();
  const styles = useStyles();
  const results = [
    { value: draw.concentration, unit: t(`vials.unitsPerMl.${contentUnit}`), color: 'text' },
    { value: draw.volumeMl, unit: t('common.units.ml'), color: 'text' },
    { value: draw.syringeUnits, unit: t('vials.panel.syringeUnits'), color: 'accent' },
  ] as const;

  return (
    <View style={styles.results}>
      {results.map(({ value, unit, color }) => {
        const valueText = formatFixed(value, RECONSTITUTION_FRACTION_DIGITS);
        return (
          <View
            key={unit}
            accessible
            accessibilityLabel={t('common.valueWithUnit', { value: valueText, unit })}
            style={styles.result}
          >
            <Text variant="headline" color={color} align="center">
              {valueText}
            </Text>
            <Text variant="caption" color="secondaryText" align="center">
              {unit}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  results: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, overflow: 'hidden' },
  // The negative margin clips the divider of each line's first result, also after wrapping.
  result: {
    flexGrow: 1,
    minWidth: '28%',
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
}));
