import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';
import { PRO_FEATURES, type ProFeature } from './proFeatures';

interface ProFeatureListProps {
  features: ProFeature[];
  isUnlocked?: boolean;
}

export function ProFeatureList({ features, isUnlocked }: ProFeatureListProps): ReactElement {
  const { t } = useI18n();
  return (
    <Card>
      {features.map((feature) => (
        <Row key={feature} accessible>
          <IconTile icon={PRO_FEATURES[feature].icon} color={PRO_FEATURES[feature].color} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">{t(`pro.features.${feature}.title`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`pro.features.${feature}.summary`)}
            </Text>
          </Column>
          {isUnlocked && <Icon icon={Check} color="success" />}
        </Row>
      ))}
    </Card>
  );
}
