import { router, useLocalSearchParams } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ProgressPhoto } from '@/core/model';
import { findPhoto } from '@/db/progressPhotos';
import { Button } from '@/design/Button';
import { radius } from '@/design/tokens';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { QueryScreen } from '@/features/common/QueryContent';
import { useI18n } from '@/i18n/useI18n';
import { createPhotoSchema, PhotoFields } from './PhotoFields';
import { PhotoImage } from './PhotoImage';
import { PhotosGate } from './PhotosGate';
import { usePhotoWrites } from './usePhotoWrites';

export function PhotoScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLogbookSnapshot(['photo', id], (database) => findPhoto(database, id));
  return (
    <PhotosGate>
      <QueryScreen title={t('photos.photo')} query={query}>
        {(photo) => <PhotoEditor key={id} photo={photo} />}
      </QueryScreen>
    </PhotosGate>
  );
}

function PhotoEditor({ photo }: { photo: ProgressPhoto }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { updatePhoto, deletePhoto } = usePhotoWrites();
  const editor = useEditor(createPhotoSchema(i18n), { takenAt: photo.takenAt, note: photo.note });

  return (
    <EditorScreen
      editor={editor}
      title={t('photos.photo')}
      submitLabel={t('photos.save')}
      onSubmit={(values) => {
        if (updatePhoto({ ...photo, ...values })) editor.close();
      }}
      deleteAction={{
        label: t('photos.delete'),
        onPress: () => deletePhoto(photo) && editor.close(),
      }}
    >
      <PhotoImage
        filePath={photo.filePath}
        accessibilityLabel={t('photos.photo')}
        style={styles.image}
      />
      <PhotoFields />
      <Button
        label={t('photos.compare.title')}
        icon={Columns2}
        variant="secondary"
        onPress={() => router.navigate({ pathname: '/photos/compare', params: { id: photo.id } })}
      />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  image: { borderRadius: radius.card },
});
