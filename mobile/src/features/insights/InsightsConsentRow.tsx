import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { getRecordedDate } from '@/core/calendar';
import { updateSettings } from '@/db/settings';
import { IconTile } from '@/design/IconTile';
import { SwitchRow } from '@/design/SwitchRow';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useHasPro } from '@/features/common/useProAccess';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { ConsentSheet } from './ConsentSheet';

/** Consent can be withdrawn without Pro, and given with Pro only. */
export function InsightsConsentRow(): ReactElement {
  const { t, formatDate } = useI18n();
  const { aiConsentAt } = useSettings();
  const hasPro = useHasPro();
  const mutate = useLogbookMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function handleChange(isOn: boolean): void {
    if (!isOn) {
      mutate((database) => updateSettings(database, { aiConsentAt: null }), {
        message: t('insights.setting.withdrawn'),
      });
    } else if (hasPro) setIsSheetVisible(true);
    else router.navigate('/paywall?feature=insights');
  }

  const subtitle =
    aiConsentAt === null
      ? t('insights.setting.notGranted')
      : t('insights.setting.granted', {
          date: formatDate(getRecordedDate(aiConsentAt), 'withYear'),
        });

  return (
    <>
      <SwitchRow
        title={t('insights.setting.title')}
        subtitle={subtitle}
        leading={<IconTile icon={Sparkles} size="small" />}
        value={aiConsentAt !== null}
        onChange={handleChange}
      />
      <ConsentSheet
        isVisible={isSheetVisible}
        confirmLabel={t('insights.consent.agree')}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
