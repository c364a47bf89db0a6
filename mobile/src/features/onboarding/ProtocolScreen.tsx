import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TEMPLATE_CATEGORIES } from '@/core/compoundTemplates';
import type { CompoundCategory } from '@/core/model';
import { TextButton } from '@/design/Button';
import { TouchableCard } from '@/design/Card';
import { Column, Row } from '@/design/Layout';
import { ScreenFrame } from '@/design/ScreenFrame';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { ProtocolDrawing } from './ProtocolDrawing';
import { RestoreLink } from './RestoreLink';

const CARD_WIDTH = 136;

export function ProtocolScreen(): ReactElement {
  const { t } = useI18n();
  const { fontScale } = useWindowDimensions();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  if (settings.protocolType !== null) return <Redirect href="/" />;
  if (settings.disclaimerAcceptedAt === null) return <Redirect href="/welcome" />;

  function chooseProtocol(protocolType: CompoundCategory): void {
    updateSettings({ protocolType, tracksMorningErection: protocolType !== 'hrt' });
  }

  const header = (
    <Row justify="flex-end" style={styles.header}>
      <TextButton
        label={t('onboarding.protocol.skip')}
        onPress={() => chooseProtocol('other')}
        style={styles.skip}
      />
    </Row>
  );

  return (
    <ScreenFrame header={header} hasBottomInset>
      <Column gap="sm" style={styles.heading}>
        <Text variant="screenTitle" role="heading">
          {t('onboarding.protocol.title')}
        </Text>
        <Text color="secondaryText">{t('onboarding.protocol.hint')}</Text>
      </Column>
      <Row align="stretch" wrap>
        {TEMPLATE_CATEGORIES.map((category) => (
          <TouchableCard
            key={category}
            accessibilityLabel={t(`onboarding.protocol.names.${category}`)}
            accessibilityHint={t(`onboarding.protocol.descriptions.${category}`)}
            onPress={() => chooseProtocol(category)}
            style={[styles.card, { flexBasis: CARD_WIDTH * fontScale }]}
          >
            <ProtocolDrawing category={category} />
            <Column gap="xs" style={styles.texts}>
              <Text variant="cardTitle" align="center">
                {t(`onboarding.protocol.names.${category}`)}
              </Text>
              <Text variant="caption" color="secondaryText" align="center">
                {t(`onboarding.protocol.descriptions.${category}`)}
              </Text>
            </Column>
          </TouchableCard>
        ))}
      </Row>
      <Column justify="flex-end" style={styles.restore}>
        <RestoreLink />
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 20, paddingVertical: spacing.lg },
  skip: { justifyContent: 'flex-end' },
  restore: { flexGrow: 1, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  card: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.md, paddingVertical: 20 },
  texts: { alignSelf: 'stretch' },
});
