import Bell from 'lucide-react-native/icons/bell';
import Calculator from 'lucide-react-native/icons/calculator';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { getRecordedDate } from '@/core/calendar';
import { CardList } from '@/design/Card';
import { GroupHeading } from '@/design/Heading';
import { StackScreen } from '@/features/common/StackScreen';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { PageIntroduction, TopicRow } from './textPage';

const FIRST_LAUNCH_TOPICS = [
  { key: 'records', icon: NotebookPen },
  { key: 'adults', icon: Stethoscope },
] as const;

const FEATURE_TOPICS = [
  { key: 'math', icon: Calculator },
  { key: 'insights', icon: Sparkles },
  { key: 'reminders', icon: Bell },
] as const;

export function DisclaimerScreen(): ReactElement {
  const { t, formatDate } = useI18n();
  const { disclaimerAcceptedAt } = useSettings();
  const acceptanceNote =
    disclaimerAcceptedAt &&
    t('settings.disclaimer.acceptedOn', {
      date: formatDate(getRecordedDate(disclaimerAcceptedAt), 'withYear'),
    });
  return (
    <StackScreen title={t('settings.disclaimer.title')}>
      <PageIntroduction headline={t('onboarding.disclaimer.title')} summary={acceptanceNote} />
      <CardList>
        {FIRST_LAUNCH_TOPICS.map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`onboarding.disclaimer.${key}Title`)}
            body={t(`onboarding.disclaimer.${key}Text`)}
          />
        ))}
      </CardList>
      <GroupHeading title={t('settings.disclaimer.featuresHeading')} />
      <CardList>
        {FEATURE_TOPICS.map(({ key, icon }) => (
          <TopicRow
            key={key}
            icon={icon}
            title={t(`settings.disclaimer.${key}.title`)}
            body={t(`settings.disclaimer.${key}.body`)}
          />
        ))}
      </CardList>
    </StackScreen>
  );
}
