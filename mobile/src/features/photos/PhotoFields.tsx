import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { Card, CardList } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { FormDateTimeField } from '@/features/common/forms/dateFields';
import { createNoteSchema, createPastDateTimeSchema } from '@/features/common/forms/fieldSchemas';
import { FormTextField } from '@/features/common/forms/textFields';
import type { I18n } from '@/i18n/createI18n';
import { useI18n } from '@/i18n/useI18n';
import { usePhotoCaption } from './usePhotoCaption';

export interface PhotoValues {
  takenAt: string;
  note: string;
}

export function createPhotoSchema(i18n: I18n): z.ZodType<PhotoValues, z.ZodTypeDef, PhotoValues> {
  return z.object({ takenAt: createPastDateTimeSchema(i18n), note: createNoteSchema(i18n) });
}

/** The date and note of the enclosing form, and what the logbook holds around that date. */
export function PhotoFields(): ReactElement {
  const { t } = useI18n();
  const caption = usePhotoCaption(useWatch<PhotoValues, 'takenAt'>({ name: 'takenAt' }));
  return (
    <>
      <Card>
        <FormDateTimeField name="takenAt" label={t('photos.takenAt')} />
        <FormTextField
          name="note"
          label={t('common.note')}
          placeholder={t('common.notePlaceholder')}
          multiline
        />
      </Card>
      {caption && (
        <CardList>
          <ItemRow
            title={caption.weightText || t('photos.records.noWeight')}
            subtitle={caption.weightText && t('photos.records.weight')}
            leading={<IconTile icon={Scale} />}
          />
          <ItemRow
            title={caption.dosesText || t('photos.records.noDoses')}
            subtitle={caption.dosesText && t('photos.records.doses')}
            leading={<IconTile icon={Syringe} />}
          />
        </CardList>
      )}
    </>
  );
}
