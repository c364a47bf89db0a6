import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { getDefaultRotationZones } from '@/core/compoundTemplates';
import {
  COMPOUND_CATEGORIES,
  DOSE_UNITS,
  type CompoundCategory,
  type DoseUnit,
} from '@/core/model';
import type { SiteZone } from '@/core/siteZones';
import { Card } from '@/design/Card';
import { DropdownField } from '@/design/Dropdown';
import { FieldRow } from '@/design/Field';
import { Notice } from '@/design/Notice';
import { FormNoteCard, FormTextField } from '@/features/common/forms/textFields';
import { useField } from '@/features/common/forms/useField';
import { RotationZonesPicker } from '@/features/doses/RotationZonesPicker';
import { useI18n } from '@/i18n/useI18n';

interface CompoundFieldsProps {
  nameHint?: string;
  isUnitLocked?: boolean;
  /** For a new compound: zones that the user has not changed follow the category and unit. */
  followsDefaultZones?: boolean;
}

export function CompoundFields({
  nameHint,
  isUnitLocked = false,
  followsDefaultZones = false,
}: CompoundFieldsProps): ReactElement {
  const { t } = useI18n();
  const category = useField<CompoundCategory>('category');
  const unit = useField<DoseUnit>('unit');
  const zones = useField<SiteZone[]>('rotationZones');
  const defaultZones = getDefaultRotationZones(category.value, unit.value);

  function changeKind(nextCategory: CompoundCategory, nextUnit: DoseUnit): void {
    if (followsDefaultZones && zones.value.join() === defaultZones.join()) {
      zones.onChange(getDefaultRotationZones(nextCategory, nextUnit));
    }
    category.onChange(nextCategory);
    unit.onChange(nextUnit);
  }

  return (
    <>
      <Card>
        <FormTextField
          name="name"
          label={t('compounds.editor.name')}
          hint={nameHint}
          autoCorrect={false}
        />
        <FieldRow>
          <DropdownField
            label={t('compounds.editor.category')}
            options={COMPOUND_CATEGORIES.map((value) => ({
              value,
              label: t(`common.categories.${value}`),
            }))}
            value={category.value}
            onChange={(value) => changeKind(value, unit.value)}
          />
          <DropdownField
            label={t('compounds.editor.unit')}
            options={DOSE_UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
            value={unit.value}
            disabled={isUnitLocked}
            onChange={(value) => changeKind(category.value, value)}
          />
        </FieldRow>
        {isUnitLocked && (
          <Notice tone="neutral" icon={Lock} message={t('compounds.editor.unitLocked')} />
        )}
      </Card>
      <RotationZonesPicker value={zones.value} onChange={zones.onChange} />
      <FormNoteCard name="notes" />
    </>
  );
}
