import { useCameraPermissions } from 'expo-camera';
import type { ReactNode } from 'react';
import { EmptyState } from '@/design/EmptyState';
import { logError } from '@/features/common/logError';
import { useReportFailure } from '@/features/common/toasts';
import { useOnForeground } from '@/features/common/useOnForeground';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { CameraFrame } from './CameraFrame';

/** Asks for the camera on mount, and renders `children` once it is allowed. */
export function CameraPermissionGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useI18n();
  const { openSystemSettings } = useServices();
  const reportFailure = useReportFailure();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({
    request: true,
  });
  // The user may return from the system settings with the camera allowed.
  useOnForeground(() => refreshPermission().catch(logError));

  if (permission === null) return <CameraFrame>{null}</CameraFrame>;
  if (permission.granted) return children;
  const ask = permission.canAskAgain ? requestPermission : openSystemSettings;
  return (
    <CameraFrame>
      <EmptyState
        illustration="photos"
        title={t('photos.camera.permissionTitle')}
        hint={t('photos.camera.permissionHint')}
        action={{
          label: t(permission.canAskAgain ? 'photos.camera.allow' : 'photos.camera.openSettings'),
          onPress: () => ask().catch(reportFailure),
        }}
      />
    </CameraFrame>
  );
}
