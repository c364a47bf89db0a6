import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findOutermostPhoto } from '@/db/progressPhotos';
import { CardList } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { SwitchRow } from '@/design/SwitchRow';
import { Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { logError } from '@/features/common/logError';
import { useReportFailure } from '@/features/common/toasts';
import { useI18n } from '@/i18n/useI18n';
import { PHOTO_ASPECT_RATIO, PhotoImage } from '../PhotoImage';
import { CameraControls } from './CameraControls';
import { CameraFrame } from './CameraFrame';
import { NEXT_TIMER_SECONDS, type CameraSettings } from './cameraSettings';
import { useCountdown } from './useCountdown';

const JPEG_QUALITY = 0.8;
/** Keeps the whole preview in view on a short phone. */
const MAX_PREVIEW_HEIGHT_FRACTION = 0.6;

interface ViewfinderProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (captureUri: string) => void;
}

/** The camera runs while this is mounted. */
export function Viewfinder({
  settings,
  onSettingsChange,
  onCapture,
}: ViewfinderProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const reportFailure = useReportFailure();
  const maxWidth = useWindowDimensions().height * MAX_PREVIEW_HEIGHT_FRACTION * PHOTO_ASPECT_RATIO;
  const cameraRef = useRef<CameraView>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const { data: lastPhoto } = useLogbookSnapshot(['lastPhoto'], (database) =>
    findOutermostPhoto(database, 'newest'),
  );
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.takePictureAsync({ quality: JPEG_QUALITY }),
    onSuccess: (picture) => picture && onCapture(picture.uri),
    onError: (error) => reportFailure(error, t('photos.camera.captureFailed')),
  });
  const { remainingSeconds, start, cancel } = useCountdown(() => capture.mutate());
  useAnnouncement(remainingSeconds?.toString());
  const { facing, timerSeconds, showsLastPhoto } = settings;

  function pressShutter(): void {
    if (remainingSeconds !== null) cancel();
    else if (timerSeconds > 0) start(timerSeconds);
    else capture.mutate();
  }

  function restartCamera(nextFacing: CameraSettings['facing']): void {
    setCameraState('starting');
    onSettingsChange({ ...settings, facing: nextFacing });
  }

  if (cameraState === 'failed') {
    return (
      <CameraFrame>
        <EmptyState
          illustration="error"
          title={t('photos.camera.failedTitle')}
          hint={t('photos.camera.failedHint')}
          action={{ label: t('common.retry'), onPress: () => restartCamera('back') }}
        />
      </CameraFrame>
    );
  }

  const controls = (
    <CameraControls
      settings={settings}
      isReady={cameraState === 'ready' && !capture.isPending}
      isCountingDown={remainingSeconds !== null}
      onTimerPress={() =>
        onSettingsChange({ ...settings, timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })
      }
      onShutterPress={pressShutter}
      onFlipPress={() => restartCamera(facing === 'back' ? 'front' : 'back')}
    />
  );

  return (
    <CameraFrame footer={controls}>
      <View style={[styles.preview, { maxWidth }]}>
        <CameraView
          // A new view reports `onCameraReady` for the other lens too.
          key={facing}
          ref={cameraRef}
          facing={facing}
          ratio="4:3"
          onCameraReady={() => setCameraState('ready')}
          onMountError={(error) => {
            logError(error);
            setCameraState('failed');
          }}
          style={StyleSheet.absoluteFill}
        />
        {showsLastPhoto && lastPhoto && (
          <PhotoImage
            filePath={lastPhoto.filePath}
            style={[styles.lastPhoto, facing === 'front' && styles.mirrored]}
          />
        )}
        {remainingSeconds !== null && (
          <View style={styles.countdown}>
            <Text variant="numeral" color="onGradient" style={styles.countdownText}>
              {remainingSeconds}
            </Text>
          </View>
        )}
      </View>
      {lastPhoto && (
        <CardList>
          <SwitchRow
            title={t('photos.camera.overlay')}
            value={showsLastPhoto}
            onChange={(isOn) => onSettingsChange({ ...settings, showsLastPhoto: isOn })}
          />
        </CardList>
      )}
    </CameraFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: {
    width: '100%',
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignSelf: 'center',
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  lastPhoto: { position: 'absolute', width: '100%', opacity: 0.4 },
  // The front camera's preview is mirrored and its photos are not.
  mirrored: { transform: [{ scaleX: -1 }] },
  countdown: {
    minWidth: 150,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: `${colors.scrim}99`,
  },
  // Readable from across a room.
  countdownText: { fontSize: 88, lineHeight: 110 },
}));
