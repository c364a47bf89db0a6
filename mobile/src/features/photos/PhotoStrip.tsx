import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import type { ProgressPhoto } from '@/core/model';
import { readPhotoPage } from '@/db/progressPhotos';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useToday } from '@/features/common/clock';
import { useLogbookPages } from '@/features/common/logbookQueries';
import { PagedList } from '@/features/common/PagedList';
import { useI18n } from '@/i18n/useI18n';
import { PhotoImage } from './PhotoImage';

interface PhotoStripProps {
  selectedId: string;
  onSelect: (photo: ProgressPhoto) => void;
}

/** Every photo as a thumbnail in one scrolling row, newest first. */
export function PhotoStrip({ selectedId, onSelect }: PhotoStripProps): ReactElement {
  const { t, formatDate, formatDateTime } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const pages = useLogbookPages(['photos'], readPhotoPage);

  function renderThumbnail({ item: photo }: { item: ProgressPhoto }): ReactElement {
    const isSelected = photo.id === selectedId;
    return (
      <Touchable
        role="radio"
        accessibilityLabel={t('photos.photoOf', { dateTime: formatDateTime(photo.takenAt, today) })}
        aria-checked={isSelected}
        onPress={() => onSelect(photo)}
        style={styles.item}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <PhotoImage filePath={photo.filePath} isThumbnail />
        </View>
        <Text
          variant="micro"
          color={isSelected ? 'accent' : 'secondaryText'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {formatDate(getRecordedDate(photo.takenAt), 'short', today)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" accessibilityLabel={t('photos.title')} style={styles.strip}>
      <PagedList
        horizontal
        pages={pages}
        data={pages.data}
        extraData={selectedId}
        keyExtractor={({ id }) => id}
        renderItem={renderThumbnail}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  item: { width: 88, gap: 2, paddingHorizontal: 2 },
  outline: { padding: 2, borderRadius: 18, borderWidth: 2, borderColor: colors.surface },
  selectedOutline: { borderColor: colors.accent },
}));
