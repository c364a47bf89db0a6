import { useIsFocused } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';
import { toRecordedDateTime } from '@/core/calendar';
import { Button } from '@/design/Button';
import { LockedContext } from '@/design/LockedContext';
import { radius } from '@/design/tokens';
import { DiscardGuard } from '@/features/common/forms/DiscardGuard';
import { EditorScreen } from '@/features/common/forms/EditorScreen';
import { useEditor } from '@/features/common/forms/useEditor';
import { logError } from '@/features/common/logError';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { CameraFrame } from './camera/CameraFrame';
import { CameraPermissionGate } from './camera/CameraPermissionGate';
import { DEFAULT_CAMERA_SETTINGS } from './camera/cameraSettings';
import { Viewfinder } from './camera/Viewfinder';
import { createPhotoSchema, PhotoFields } from './PhotoFields';
import { PhotoFrame } from './PhotoImage';
import { PhotosGate } from './PhotosGate';
import { usePhotoWrites } from './usePhotoWrites';

export function NewPhotoScreen(): ReactElement {
  return (
    <PhotosGate>
      <NewPhotoEditor />
    </PhotosGate>
  );
}

/** Deletes the camera's temporary file after a retake and when the screen closes. */
function useCaptureCleanup(captureUri: string | null): void {
  const { photos } = useServices();
  useEffect(() => {
    if (captureUri === null) return;
    return () => {
      try {
        photos.discardCapture(captureUri);
      } catch (error) {
        // The next launch clears the camera's cache.
        logError(error);
      }
    };
  }, [captureUri, photos]);
}

/** One form spans the camera and the review, so that a retake keeps the date and the note. */
function NewPhotoEditor(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const isLocked = use(LockedContext);
  const isFocused = useIsFocused();
  const { addPhoto } = usePhotoWrites();
  const [cameraSettings, setCameraSettings] = useState(DEFAULT_CAMERA_SETTINGS);
  const schema = createPhotoSchema(i18n).and(z.object({ captureUri: z.string().nullable() }));
  const editor = useEditor(schema, { captureUri: null, takenAt: '', note: '' });
  const { control, getValues, setValue } = editor.form;
  const { isDirty } = useFormState({ control });
  const captureUri = useWatch({ control, name: 'captureUri' });
  useCaptureCleanup(captureUri);

  function reviewCapture(uri: string): void {
    if (getValues('takenAt') === '') setValue('takenAt', toRecordedDateTime(new Date()));
    setValue('captureUri', uri, { shouldDirty: true });
  }

  if (captureUri === null) {
    return (
      <>
        {/* Android's permission request backgrounds the app, so a remount would request in a loop. */}
        <CameraPermissionGate>
          {isLocked || !isFocused ? (
            <CameraFrame>{null}</CameraFrame>
          ) : (
            <Viewfinder
              settings={cameraSettings}
              onSettingsChange={setCameraSettings}
              onCapture={reviewCapture}
            />
          )}
        </CameraPermissionGate>
        <DiscardGuard hasChanges={isDirty} isClosing={editor.isClosing} />
      </>
    );
  }

  return (
    <EditorScreen
      editor={editor}
      title={t('photos.newTitle')}
      submitLabel={t('photos.save')}
      onSubmit={async ({ takenAt, note }) => {
        if (await addPhoto(captureUri, { takenAt, note })) editor.close();
      }}
    >
      <PhotoFrame uri={captureUri} accessibilityLabel={t('photos.photo')} style={styles.image} />
      <Button
        label={t('photos.retake')}
        icon={RotateCcw}
        variant="secondary"
        size="small"
        onPress={() => setValue('captureUri', null)}
        style={styles.retake}
      />
      <PhotoFields />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  image: { width: '76%', alignSelf: 'center', borderRadius: radius.card },
  retake: { alignSelf: 'center' },
});
