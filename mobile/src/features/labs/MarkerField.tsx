import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { findMarkerKey, LAB_MARKER_KEYS, normalizeMarker } from '@/core/labMarkers';
import { findListedUnit } from '@/core/labUnits';
import { TextButton } from '@/design/Button';
import { DropdownField } from '@/design/Dropdown';
import { Column } from '@/design/Layout';
import { TextField } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { useField } from '@/features/common/forms/useField';
import { useI18n } from '@/i18n/useI18n';
import { getMarkerName } from './getMarkerName';
import {
  getDefaultUnit,
  getUnitFields,
  resolveMarker,
  type KnownMarkers,
  type LabFields,
} from './labForm';

/** The markers in the logbook come first, then the other listed ones. None appears twice. */
function listMarkerChoices(selectedMarker: string, knownMarkers: KnownMarkers): string[] {
  const markers = [
    ...knownMarkers.map(({ marker }) => findMarkerKey(marker) ?? marker),
    ...LAB_MARKER_KEYS,
    ...(selectedMarker === '' ? [] : [selectedMarker]),
  ];
  return [...new Map(markers.map((marker) => [normalizeMarker(marker), marker])).values()];
}

/** The form's `marker`, from a searchable list or typed. Choosing one also sets the unit. */
export function MarkerField({ knownMarkers }: { knownMarkers: KnownMarkers }): ReactElement {
  const { t } = useI18n();
  const { getValues, setValue, clearErrors } = useFormContext<LabFields>();
  const { value: marker, onChange: setMarker, error, inputRef } = useField<string>('marker');
  const { value: isTyped, onChange: setIsTyped } = useField<boolean>('isMarkerTyped');

  function setUnit(nextMarker: string, nextUnit: string): void {
    const { unit, isUnitTyped } = getUnitFields(nextMarker, nextUnit);
    setValue('unit', unit, { shouldDirty: true });
    setValue('isUnitTyped', isUnitTyped, { shouldDirty: true });
    clearErrors('unit');
  }

  function selectMarker(nextMarker: string): void {
    if (nextMarker === marker) return;
    // A value that is already entered keeps its unit if the new marker has that unit too.
    const { value, unit } = getValues();
    const keepsUnit = value !== '' && findListedUnit(nextMarker, unit) !== null;
    setMarker(nextMarker);
    setUnit(nextMarker, keepsUnit ? unit : getDefaultUnit(nextMarker, knownMarkers));
  }

  function switchToTyping(): void {
    setIsTyped(true);
    // A free-text name stays, so that a typing mistake in it can be corrected.
    if (findMarkerKey(marker) === null) return;
    setMarker('');
    if (getValues('value') === '') setUnit('', '');
  }

  function switchToList(): void {
    const typedMarker = resolveMarker(t, marker);
    setIsTyped(false);
    setMarker(typedMarker);
    setUnit(typedMarker, getValues('unit') || getDefaultUnit(typedMarker, knownMarkers));
  }

  return (
    <Column>
      {isTyped ? (
        <TextField
          ref={inputRef}
          label={t('labs.editor.markerName')}
          autoFocus
          autoCorrect={false}
          value={marker}
          onChangeText={setMarker}
          error={error}
        />
      ) : (
        <DropdownField
          label={t('labs.editor.marker')}
          placeholder={t('labs.editor.markerPlaceholder')}
          searchPlaceholder={t('labs.editor.markerSearch')}
          options={listMarkerChoices(marker, knownMarkers).map((value) => ({
            value,
            label: getMarkerName(t, value),
          }))}
          value={marker === '' ? null : marker}
          onChange={selectMarker}
          error={error}
        />
      )}
      <TextButton
        label={t(isTyped ? 'labs.editor.chooseMarker' : 'labs.editor.typeMarker')}
        onPress={isTyped ? switchToList : switchToTyping}
        style={styles.toggle}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.xs },
});
