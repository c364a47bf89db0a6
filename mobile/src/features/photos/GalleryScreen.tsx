import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProgressPhoto } from '@/core/model';
import { readPhotoPage } from '@/db/progressPhotos';
import { Button } from '@/design/Button';
import { Row } from '@/design/Layout';
import { spacing } from '@/design/tokens';
import { useLogbookPages } from '@/features/common/logbookQueries';
import { PagedList } from '@/features/common/PagedList';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useI18n } from '@/i18n/useI18n';
import { NoPhotosState } from './NoPhotosState';
import { PhotoCard } from './PhotoCard';
import { PhotosGate } from './PhotosGate';

export function GalleryScreen(): ReactElement {
  return (
    <PhotosGate>
      <Gallery />
    </PhotosGate>
  );
}

function Gallery(): ReactElement {
  const { t } = useI18n();
  const pages = useLogbookPages(['photos'], readPhotoPage);
  const photoCount = pages.data?.length ?? 0;

  const footer = (
    <Row gap="sm" wrap>
      {photoCount > 1 && (
        <Button
          label={t('photos.compare.title')}
          icon={Columns2}
          variant="secondary"
          onPress={() => router.navigate('/photos/compare')}
          style={styles.button}
        />
      )}
      <Button
        label={t('photos.take')}
        icon={Camera}
        onPress={() => router.navigate('/photos/new')}
        style={styles.button}
      />
    </Row>
  );

  return (
    <StackScreen
      title={t('photos.title')}
      isScrollable={photoCount === 0}
      footer={photoCount > 0 && footer}
    >
      <QueryContent query={pages}>
        {(photos) =>
          photos.length === 0 ? (
            <NoPhotosState title={t('photos.emptyTitle')} hint={t('photos.emptyHint')} />
          ) : (
            <PagedList
              pages={pages}
              data={photos}
              numColumns={2}
              keyExtractor={({ id }) => id}
              renderItem={renderCell}
              contentContainerStyle={styles.grid}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function renderCell({ item: photo }: { item: ProgressPhoto }): ReactElement {
  return (
    <View style={styles.cell}>
      <PhotoCard
        photo={photo}
        onPress={() => router.navigate({ pathname: '/photos/[id]', params: { id: photo.id } })}
      />
    </View>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.md },
  cell: { flex: 1, padding: CELL_PADDING },
  button: { flexGrow: 1 },
});
