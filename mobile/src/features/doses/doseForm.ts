import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import type { DoseAmount } from '@/core/doseUnits';
import { DOSE_STATUSES, DOSE_UNITS, type Compound, type DoseLog } from '@/core/model';
import { SITE_ZONES, type SiteZone } from '@/core/siteZones';
import { isExceededByDose } from '@/core/vialRemainder';
import type { VialChoice } from '@/db/doseContext';
import type { DoseDraft } from '@/db/doseDrafts';
import type { OccurrenceLink } from '@/db/doseLogs';
import {
  createAmountSchema,
  createNoteSchema,
  createPastDateTimeSchema,
} from '@/features/common/forms/fieldSchemas';
import type { I18n } from '@/i18n/createI18n';
import { useI18n } from '@/i18n/useI18n';

export interface DoseFields extends Omit<DoseLog, 'amount' | keyof OccurrenceLink> {
  amount: string;
  link: OccurrenceLink | null;
  suggestedZone: SiteZone | null;
  /** The vial for which the offer to finish it was accepted. */
  finishedVialId: string | null;
}

export type DoseValues = Omit<DoseFields, 'amount'> & { amount: number };

export function createDoseSchema(i18n: I18n): z.ZodType<DoseValues, z.ZodTypeDef, DoseFields> {
  return z.object({
    id: z.string(),
    compoundId: z.string(),
    status: z.enum(DOSE_STATUSES),
    amount: createAmountSchema(i18n),
    unit: z.enum(DOSE_UNITS),
    takenAt: createPastDateTimeSchema(i18n),
    link: z.object({ scheduleId: z.string(), scheduledDate: z.string() }).nullable(),
    siteZone: z.enum(SITE_ZONES).nullable(),
    suggestedZone: z.enum(SITE_ZONES).nullable(),
    vialId: z.string().nullable(),
    finishedVialId: z.string().nullable(),
    note: createNoteSchema(i18n),
  });
}

export function formatAmountField({ formatInput }: I18n, amount: number | null): string {
  return amount === null ? '' : formatInput(amount);
}

export function getDraftFields(i18n: I18n, { isLinkRequested, ...draft }: DoseDraft): DoseFields {
  const amount = formatAmountField(i18n, draft.amount);
  return { ...draft, amount, status: 'taken', finishedVialId: null, note: '' };
}

export function getLogFields(i18n: I18n, doseLog: DoseLog): DoseFields {
  const { scheduleId, scheduledDate, amount, ...fields } = doseLog;
  return {
    ...fields,
    amount: formatAmountField(i18n, amount),
    link: scheduleId !== null && scheduledDate !== null ? { scheduleId, scheduledDate } : null,
    suggestedZone: null,
    finishedVialId: null,
  };
}

/** A skipped log keeps no site and no vial. */
export function toDoseLog({ link, suggestedZone, finishedVialId, ...values }: DoseValues): DoseLog {
  const isTaken = values.status === 'taken';
  return {
    ...values,
    scheduleId: link?.scheduleId ?? null,
    scheduledDate: link?.scheduledDate ?? null,
    siteZone: isTaken ? values.siteZone : null,
    vialId: isTaken ? values.vialId : null,
  };
}

/** The current value of a field of the enclosing dose form. */
export function useDoseValue<Name extends keyof DoseFields>(name: Name): DoseFields[Name] {
  const { control } = useFormContext<DoseFields>();
  return useWatch({ control, compute: (fields: DoseFields) => fields[name] });
}

/** The amount and unit in the form, or `null` while the amount is not valid. */
export function useEnteredDose(): DoseAmount | null {
  const { data: amount } = createAmountSchema(useI18n()).safeParse(useDoseValue('amount'));
  const unit = useDoseValue('unit');
  return amount === undefined ? null : { amount, unit };
}

export function useSelectedVial(vialChoices: VialChoice[]): VialChoice | undefined {
  const vialId = useDoseValue('vialId');
  return vialChoices.find(({ vial }) => vial.id === vialId);
}

/** Whether the compound is injected and none of `vialChoices` holds the entered dose. */
export function useNeedsNewVial(
  { rotationZones, archived }: Compound,
  vialChoices: VialChoice[],
): boolean {
  const dose = useEnteredDose();
  const isOutOfVials = vialChoices.every((usage) => dose !== null && isExceededByDose(usage, dose));
  return rotationZones.length > 0 && !archived && isOutOfVials;
}
