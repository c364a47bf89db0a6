import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRecordedTime } from '@/core/calendar';
import type { ProgressPhoto } from '@/core/model';
import { ItemRow } from '@/design/ItemRow';
import { useI18n } from '@/i18n/useI18n';
import { PhotoImage } from './PhotoImage';
import { usePhotoCaption } from './usePhotoCaption';

export function PhotoTimelineRow({ photo }: { photo: ProgressPhoto }): ReactElement {
  const { t, formatTime } = useI18n();
  const caption = usePhotoCaption(photo.takenAt);
  return (
    <ItemRow
      title={t('photos.photo')}
      subtitle={[caption?.weightText, caption?.dosesText, photo.note].filter(Boolean).join(' · ')}
      subtitleLineCount={2}
      detail={formatTime(getRecordedTime(photo.takenAt))}
      leading={<PhotoImage filePath={photo.filePath} isThumbnail style={styles.thumbnail} />}
      onPress={() => router.navigate({ pathname: '/photos/[id]', params: { id: photo.id } })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, borderRadius: 12 },
});
