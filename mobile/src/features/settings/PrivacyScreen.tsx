import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { CardList } from '@/design/Card';
import { GroupHeading } from '@/design/Heading';
import { StackScreen } from '@/features/common/StackScreen';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { PageIntroduction, TopicRow } from './textPage';

const TOPIC_ICONS = {
  storage: Smartphone,
  cloud: CloudOff,
  tracking: EyeOff,
  files: Share,
  insights: Sparkles,
  health: Heart,
  purchases: CreditCard,
} satisfies Record<string, LucideIcon>;

export function PrivacyScreen(): ReactElement {
  const { t } = useI18n();
  const { health } = useServices();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <PageIntroduction
        headline={t('settings.privacy.headline')}
        summary={t('settings.privacy.summary')}
      />
      <GroupHeading title={t('settings.privacy.defaultsHeading')} />
      <CardList>
        <PrivacyTopic topic="storage" />
        <PrivacyTopic topic="cloud" />
        <PrivacyTopic topic="tracking" />
      </CardList>
      <GroupHeading title={t('settings.privacy.optInHeading')} />
      <CardList>
        <PrivacyTopic topic="files" />
        <PrivacyTopic topic="insights" />
        {health && <PrivacyTopic topic="health" />}
        <PrivacyTopic topic="purchases" />
      </CardList>
    </StackScreen>
  );
}

function PrivacyTopic({ topic }: { topic: keyof typeof TOPIC_ICONS }): ReactElement {
  const { t } = useI18n();
  return (
    <TopicRow
      icon={TOPIC_ICONS[topic]}
      title={t(`settings.privacy.${topic}.title`)}
      body={t(`settings.privacy.${topic}.body`)}
    />
  );
}
