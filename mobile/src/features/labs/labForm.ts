import { z } from 'zod/v3';
import type { LocalDate } from '@/core/calendar';
import {
  findMarkerKey,
  LAB_MARKER_KEYS,
  listMarkerUnits,
  normalizeMarker,
} from '@/core/labMarkers';
import { findListedUnit } from '@/core/labUnits';
import { MAX_NAME_LENGTH } from '@/core/limits';
import type { LabResult } from '@/core/model';
import {
  createDecimalSchema,
  createNoteSchema,
  createPastDateSchema,
  createTextSchema,
  validateMagnitude,
} from '@/features/common/forms/fieldSchemas';
import type { Translate } from '@/i18n/catalogTypes';
import type { I18n } from '@/i18n/createI18n';
import { getMarkerName } from './getMarkerName';

export type LabValues = Omit<LabResult, 'id'>;

export interface LabFields extends Omit<LabValues, 'value'> {
  value: string;
  /** Whether the marker, and the unit, have a text field in place of their list. */
  isMarkerTyped: boolean;
  isUnitTyped: boolean;
}

/** The latest result of each marker in the logbook. */
export type KnownMarkers = Pick<LabResult, 'marker' | 'unit'>[];

/** The key of the listed marker that `text` names, or else the text itself. */
export function resolveMarker(t: Translate, text: string): string {
  const namedKey = LAB_MARKER_KEYS.find(
    (markerKey) => normalizeMarker(getMarkerName(t, markerKey)) === normalizeMarker(text),
  );
  return namedKey ?? findMarkerKey(text) ?? text.trim();
}

export function createLabSchema(i18n: I18n): z.ZodType<LabValues, z.ZodTypeDef, LabFields> {
  const { t } = i18n;
  return (
    z
      .object({
        marker: createTextSchema(i18n, MAX_NAME_LENGTH)
          .min(1, t('labs.editor.markerRequired'))
          .transform((text) => resolveMarker(t, text)),
        value: createDecimalSchema(i18n, (value) => validateMagnitude(i18n, value)),
        unit: createTextSchema(i18n, MAX_NAME_LENGTH),
        drawnOn: createPastDateSchema(i18n),
        note: createNoteSchema(i18n),
        isMarkerTyped: z.boolean(),
        isUnitTyped: z.boolean(),
      })
      // A free-text marker can be a ratio or an index, which has no unit.
      .refine(({ marker, unit }) => unit !== '' || findMarkerKey(marker) === null, {
        path: ['unit'],
        message: t('labs.editor.unitRequired'),
      })
      .transform(({ marker, value, unit, drawnOn, note }) => ({
        marker,
        value,
        unit,
        drawnOn,
        note,
      }))
  );
}

/** Selects `unit` in the marker's list, or puts it in the text field when it is not listed. */
export function getUnitFields(
  marker: string,
  unit: string,
): Pick<LabFields, 'unit' | 'isUnitTyped'> {
  const listedUnit = findListedUnit(marker, unit);
  return { unit: listedUnit ?? unit, isUnitTyped: listedUnit === null };
}

/** The unit of the marker's latest result, or else its conventional unit. */
export function getDefaultUnit(marker: string, knownMarkers: KnownMarkers): string {
  const knownMarker = knownMarkers.find(
    (known) => normalizeMarker(known.marker) === normalizeMarker(marker),
  );
  return knownMarker?.unit ?? listMarkerUnits(marker)[0] ?? '';
}

export function createNewLabFields(
  marker: string,
  drawnOn: LocalDate,
  knownMarkers: KnownMarkers,
): LabFields {
  const unitFields = getUnitFields(marker, getDefaultUnit(marker, knownMarkers));
  return { marker, isMarkerTyped: false, value: '', ...unitFields, drawnOn, note: '' };
}
