import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/design/Button';
import { ScreenFrame, type ScreenFrameProps } from '@/design/ScreenFrame';
import { Text } from '@/design/Text';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';
import { navigateBack } from './navigation';

export interface StackScreenProps extends Omit<ScreenFrameProps, 'header' | 'hasBottomInset'> {
  title: string;
  /** An `IconButton` at the end of the header. */
  headerAction?: ReactNode;
}

/** A pushed screen: back button, centered title, content and an optional pinned footer. */
export function StackScreen({ title, headerAction, ...frame }: StackScreenProps): ReactElement {
  const { t } = useI18n();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        color="text"
        accessibilityLabel={t('common.back')}
        onPress={navigateBack}
      />
      <Text
        variant="cardTitle"
        role="heading"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </View>
  );
  return <ScreenFrame header={header} hasBottomInset {...frame} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row' },
});
