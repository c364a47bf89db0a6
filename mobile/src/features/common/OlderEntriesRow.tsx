import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';

/** Ends any list or chart from which the free history limit hides something. */
export function OlderEntriesRow(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ItemRow
        title={t('common.olderEntries.title')}
        subtitle={t('common.olderEntries.hint')}
        titleColor="accent"
        leading={<Icon icon={Lock} color="accent" />}
        onPress={() => router.navigate('/paywall?feature=history')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 2,
    borderRadius: radius.card,
    backgroundColor: colors.accentContainer,
  },
}));
