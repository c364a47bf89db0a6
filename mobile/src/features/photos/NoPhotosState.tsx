import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { EmptyState } from '@/design/EmptyState';
import { useI18n } from '@/i18n/useI18n';

export function NoPhotosState(texts: { title: string; hint: string }): ReactElement {
  const { t } = useI18n();
  return (
    <EmptyState
      illustration="photos"
      {...texts}
      action={{
        label: t('photos.take'),
        icon: Camera,
        onPress: () => router.navigate('/photos/new'),
      }}
    />
  );
}
