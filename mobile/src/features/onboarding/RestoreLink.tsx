import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/design/Button';
import { useI18n } from '@/i18n/useI18n';

export function RestoreLink(): ReactElement {
  const { t } = useI18n();
  return (
    <TextButton
      label={t('onboarding.restore')}
      onPress={() => router.navigate('/restore')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', marginVertical: -6 },
});
