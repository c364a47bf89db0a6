import { useEffect, useEffectEvent, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Compound } from '@/core/model';
import { readDoseDefaults, readSuggestedZone } from '@/db/doseDrafts';
import { findVial } from '@/db/vials';
import { useOnLogbookChange } from '@/features/common/logbookChanges';
import { useReportFailure } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { formatAmountField, type DoseFields, type DoseValues } from './doseForm';

export type DoseFieldName = keyof DoseFields;

/** A change of one of these can change another field's default. */
const SOURCE_FIELDS: string[] = ['compoundId', 'takenAt', 'link', 'status'];
const COMPOUND_SPECIFIC_FIELDS: DoseFieldName[] = ['link', 'amount', 'unit', 'vialId'];

interface DoseDefaultsOptions {
  form: UseFormReturn<DoseFields, unknown, DoseValues>;
  compounds: Compound[];
  /** The fields whose initial values are already the user's choice. */
  pinnedFields: DoseFieldName[];
}

/** Keeps each prefilled field in step with the compound and the time, until the user sets it. */
export function useDoseDefaults({ form, compounds, pinnedFields }: DoseDefaultsOptions): void {
  const { database } = useServices();
  const i18n = useI18n();
  const reportFailure = useReportFailure();
  const pinnedFieldsRef = useRef(new Set<string>(pinnedFields));

  function applyDefaults(isNewCompound: boolean): void {
    const pinned = pinnedFieldsRef.current;
    const fields = form.getValues();
    const compound = compounds.find(({ id }) => id === fields.compoundId);
    if (!compound) return;
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

    if (isNewCompound) {
      COMPOUND_SPECIFIC_FIELDS.forEach((name) => pinned.delete(name));
      const suggestedZone = readSuggestedZone(database, compound);
      form.setValue('suggestedZone', suggestedZone);
      if (!pinned.has('siteZone') || suggestedZone === null) {
        form.setValue('siteZone', suggestedZone, options);
      }
    }

    // A vial that the user chose here can be finished or deleted while the form is open.
    if (fields.vialId !== null && !pinnedFields.includes('vialId')) {
      if (findVial(database, fields.vialId)?.finished !== false) pinned.delete('vialId');
    }

    const link = pinned.has('link') ? fields.link : undefined;
    const defaults = readDoseDefaults(database, { ...fields, compound, link });
    if (!pinned.has('link')) form.setValue('link', defaults.link, options);
    if (!pinned.has('vialId')) form.setValue('vialId', defaults.vialId, options);
    const replacesAmount = defaults.amount !== null || isNewCompound;
    if (replacesAmount && !pinned.has('amount') && !pinned.has('unit')) {
      form.setValue('amount', formatAmountField(i18n, defaults.amount), options);
      form.setValue('unit', defaults.unit, options);
    }
  }

  function refreshDefaults(isNewCompound: boolean): void {
    try {
      applyDefaults(isNewCompound);
    } catch (error) {
      reportFailure(error);
    }
  }

  const handleUserChange = useEffectEvent((name: string) => {
    pinnedFieldsRef.current.add(name);
    if (SOURCE_FIELDS.includes(name)) refreshDefaults(name === 'compoundId');
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => {
          // Only a control's change has this type. A `setValue` inside the notification would
          // reach later subscribers before it, and they would keep the older values.
          if (type === 'change' && name) queueMicrotask(() => handleUserChange(name));
        },
      }),
    [form],
  );

  // A vial that is added from this form gets preselected. The form's own save is left alone.
  useOnLogbookChange(() => !form.formState.isSubmitting && refreshDefaults(false));
}
