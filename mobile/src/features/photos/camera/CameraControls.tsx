import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/design/Icon';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useI18n } from '@/i18n/useI18n';
import type { CameraSettings } from './cameraSettings';

interface CameraControlsProps {
  settings: CameraSettings;
  isReady: boolean;
  isCountingDown: boolean;
  onTimerPress: () => void;
  onShutterPress: () => void;
  onFlipPress: () => void;
}

export function CameraControls({
  settings: { facing, timerSeconds },
  isReady,
  isCountingDown,
  onTimerPress,
  onShutterPress,
  onFlipPress,
}: CameraControlsProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const hasTimer = timerSeconds > 0;
  return (
    <Row justify="space-evenly">
      <Touchable
        accessibilityLabel={
          hasTimer
            ? t('photos.camera.timerOn', { count: timerSeconds })
            : t('photos.camera.timerOff')
        }
        disabled={isCountingDown}
        onPress={onTimerPress}
        style={styles.sideButton}
      >
        <Icon icon={hasTimer ? Timer : TimerOff} color="accent" size={hasTimer ? 20 : 24} />
        {hasTimer && (
          <Text variant="micro" color="accent" maxFontSizeMultiplier={1.3}>
            {t('photos.camera.timerBadge', { seconds: timerSeconds })}
          </Text>
        )}
      </Touchable>
      <Touchable
        accessibilityLabel={t(isCountingDown ? 'photos.camera.cancelTimer' : 'photos.take')}
        disabled={!isReady}
        onPress={onShutterPress}
        style={styles.shutter}
      >
        <View style={isCountingDown ? styles.stopSquare : styles.shutterDisc} />
      </Touchable>
      <Touchable
        accessibilityLabel={t(`photos.camera.flip.${facing}`)}
        disabled={isCountingDown}
        onPress={onFlipPress}
        style={styles.sideButton}
      >
        <Icon icon={SwitchCamera} color="accent" size={24} />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const circle = (size: number) =>
    ({
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    }) as const;
  return {
    sideButton: { ...circle(56), backgroundColor: colors.accentContainer },
    shutter: { ...circle(74), borderWidth: 3, borderColor: colors.accent },
    shutterDisc: { ...circle(60), backgroundColor: colors.accent },
    stopSquare: { ...circle(30), borderRadius: spacing.sm, backgroundColor: colors.accent },
  };
});
