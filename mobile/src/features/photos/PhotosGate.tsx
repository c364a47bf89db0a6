import type { ReactElement, ReactNode } from 'react';
import { ProGate } from '@/features/pro/ProGate';
import { useI18n } from '@/i18n/useI18n';

export function PhotosGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useI18n();
  return (
    <ProGate feature="photos" title={t('photos.title')}>
      {children}
    </ProGate>
  );
}
