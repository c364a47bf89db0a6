import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { hasUnsavedChanges } from '@/features/common/forms/unsavedChanges';
import { logError } from '@/features/common/logError';
import { useOnForeground } from '@/features/common/useOnForeground';
import { useServices } from '@/features/common/useServices';
import { createI18n } from '@/i18n/createI18n';
import { I18nContext } from '@/i18n/useI18n';

/** Follows the device's language, formats and time zone, which can change in the background. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { deviceLocale } = useServices();
  const [settings, setSettings] = useState(() => deviceLocale.readSettings());
  const i18n = useMemo(() => createI18n(settings), [settings]);

  useOnForeground(() => {
    const currentSettings = deviceLocale.readSettings();
    if (currentSettings.timeZone !== settings.timeZone) {
      // `settings` keeps the old time zone, so the next foreground tries again.
      if (!hasUnsavedChanges()) deviceLocale.restartRuntime().catch(logError);
    } else if (JSON.stringify(currentSettings) !== JSON.stringify(settings)) {
      setSettings(currentSettings);
    }
  });

  return <I18nContext value={i18n}>{children}</I18nContext>;
}
