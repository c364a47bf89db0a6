import type { ReactElement } from 'react';
import { getRecordedDate } from '@/core/calendar';
import type { ProgressPhoto } from '@/core/model';
import { TouchableCard } from '@/design/Card';
import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { PhotoImage } from './PhotoImage';
import { usePhotoCaption } from './usePhotoCaption';

interface PhotoCardProps {
  photo: ProgressPhoto;
  /** When set, the card is one side of a comparison. */
  isSelected?: boolean;
  onPress: () => void;
}

/** The card is half a screen wide. The photo's own screen has the same text at full scale. */
const MAX_CAPTION_SCALE = 1.4;

/** A photo with its date, nearest weight and that day's doses. It fills its parent. */
export function PhotoCard({ photo, isSelected, onPress }: PhotoCardProps): ReactElement {
  const { t, formatDay, formatDateTime } = useI18n();
  const styles = useStyles();
  const today = useToday();
  const caption = usePhotoCaption(photo.takenAt);
  const isOption = isSelected !== undefined;
  const lines = [caption?.weightText, caption?.dosesText].filter(Boolean);
  const name = t('photos.photoOf', { dateTime: formatDateTime(photo.takenAt, today) });
  return (
    <TouchableCard
      role={isOption ? 'radio' : 'button'}
      accessibilityLabel={[name, ...lines].join(t('common.listSeparator'))}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isOption && styles.option, isSelected && styles.selected]}
    >
      <PhotoImage filePath={photo.filePath} style={[styles.image, isOption && styles.tallImage]} />
      <Column gap="none" style={styles.texts}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          {formatDay(getRecordedDate(photo.takenAt), today)}
        </Text>
        {lines.map((line) => (
          <Text
            key={line}
            variant="caption"
            color="secondaryText"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          >
            {line}
          </Text>
        ))}
      </Column>
    </TouchableCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, gap: spacing.sm, padding: 6 },
  option: { padding: spacing.xs, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  image: { borderRadius: radius.card - 6 },
  tallImage: { aspectRatio: 9 / 16 },
  texts: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
}));
