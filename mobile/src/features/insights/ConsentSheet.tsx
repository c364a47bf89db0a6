import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { toRecordedDateTime } from '@/core/calendar';
import { Button } from '@/design/Button';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Sheet, type SheetProps } from '@/design/Sheet';
import { Text } from '@/design/Text';
import { ConfirmSheet } from '@/features/common/ConfirmSheet';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useI18n } from '@/i18n/useI18n';
import { RequestPreview } from './RequestPreview';

type DisclosureSheetProps = Pick<SheetProps, 'isVisible' | 'onClose'>;

interface ConsentSheetProps extends DisclosureSheetProps {
  confirmLabel: string;
  /** Called once the consent is stored. */
  onGranted?: () => void;
}

const TOPICS = [
  { name: 'sent', icon: Send },
  { name: 'withheld', icon: EyeOff },
  { name: 'recipients', icon: Server },
] as const;

export function ConsentSheet({ onGranted, ...sheet }: ConsentSheetProps): ReactElement {
  const { t } = useI18n();
  const updateSettings = useUpdateSettings();

  function grantConsent(): void {
    sheet.onClose();
    if (updateSettings({ aiConsentAt: toRecordedDateTime(new Date()) })) onGranted?.();
  }

  return (
    <ConfirmSheet
      {...sheet}
      title={t('insights.consent.title')}
      message={t('insights.consent.message')}
      cancelLabel={t('insights.consent.decline')}
      onConfirm={grantConsent}
    >
      <Disclosure />
    </ConfirmSheet>
  );
}

/** The consent sheet's content, to read at any time without deciding anything. */
export function DisclosureSheet(sheet: DisclosureSheetProps): ReactElement {
  const { t } = useI18n();
  return (
    <Sheet
      {...sheet}
      title={t('insights.whatIsSent')}
      footer={<Button label={t('common.close')} variant="secondary" onPress={sheet.onClose} />}
    >
      <Text color="secondaryText">{t('insights.consent.message')}</Text>
      <Disclosure />
    </Sheet>
  );
}

function Disclosure(): ReactElement {
  const { t } = useI18n();
  return (
    <>
      {TOPICS.map(({ name, icon }) => (
        <Row key={name} align="flex-start">
          <IconTile icon={icon} size="small" />
          <Column gap="none" fill accessible>
            <Text variant="bodyStrong">{t(`insights.consent.${name}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`insights.consent.${name}.text`)}
            </Text>
          </Column>
        </Row>
      ))}
      <RequestPreview />
    </>
  );
}
