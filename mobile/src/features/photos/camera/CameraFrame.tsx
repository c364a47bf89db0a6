import type { ReactElement } from 'react';
import { StackScreen, type StackScreenProps } from '@/features/common/StackScreen';
import { useI18n } from '@/i18n/useI18n';

/** The screen around each state of the camera. */
export function CameraFrame(props: Omit<StackScreenProps, 'title'>): ReactElement {
  const { t } = useI18n();
  return <StackScreen title={t('photos.newTitle')} {...props} />;
}
