import { getLocales } from 'expo-localization';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '@/design/EmptyState';
import { ScreenFrame } from '@/design/ScreenFrame';
import { NotFoundState } from '@/features/common/QueryContent';
import { createTranslate } from '@/i18n/createTranslate';
import { selectLanguage } from '@/i18n/languageSupport';
import { useI18n } from '@/i18n/useI18n';

/** Renders with no services and no router, so it reads the language and the insets itself. */
export function StartupFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { language } = selectLanguage(getLocales().map((locale) => locale.languageTag));
  const t = createTranslate(language);
  return (
    <SafeAreaProvider>
      <FailureScreen
        title={t('common.errors.startupTitle')}
        hint={t('common.errors.startupHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </SafeAreaProvider>
  );
}

export function RenderFailureScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useI18n();
  return (
    <FailureScreen
      title={t('common.errors.renderTitle')}
      hint={t('common.errors.renderHint')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <ScreenFrame hasBottomInset>
      <NotFoundState />
    </ScreenFrame>
  );
}

function FailureScreen(
  props: Omit<ComponentProps<typeof EmptyState>, 'illustration'>,
): ReactElement {
  return (
    <ScreenFrame hasBottomInset>
      <EmptyState illustration="error" {...props} />
    </ScreenFrame>
  );
}
