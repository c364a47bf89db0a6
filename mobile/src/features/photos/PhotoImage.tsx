import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/design/Icon';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';

/** The camera's portrait format. */
export const PHOTO_ASPECT_RATIO = 3 / 4;

interface PhotoFrameProps {
  /** Leaves out the placeholder's text, for which a thumbnail has no room. */
  isThumbnail?: boolean;
  /** Without it the image is decorative, as inside a labelled button. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a placeholder when `uri` is `null` or cannot be decoded. */
export function PhotoFrame({
  uri,
  isThumbnail,
  accessibilityLabel,
  style,
}: PhotoFrameProps & { uri: string | null }): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  // Not a boolean, because a list recycles this component for other photos.
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  if (uri === null || uri === unreadableUri) {
    return (
      <View style={[styles.frame, style]}>
        <Icon icon={ImageOff} color="secondaryText" size={isThumbnail ? 20 : 28} />
        {!isThumbnail && (
          <Text variant="caption" color="secondaryText" align="center">
            {t('photos.missing')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={{ uri }}
        alt={accessibilityLabel}
        accessibilityIgnoresInvertColors
        // Android would otherwise keep every photo in memory at the camera's resolution.
        resizeMethod="resize"
        onError={() => setUnreadableUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function PhotoImage({
  filePath,
  ...frame
}: PhotoFrameProps & { filePath: string }): ReactElement {
  const { photos } = useServices();
  return <PhotoFrame uri={photos.findUri(filePath)} {...frame} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.field,
  },
}));
