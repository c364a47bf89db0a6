import type { ReactElement } from 'react';
import { useI18n } from '@/i18n/useI18n';
import { TabScreen } from '../common/TabScreen';

export function LogMenuScreen(): ReactElement {
  const { t } = useI18n();
  return <TabScreen title={t('common.tabs.log')}>{null}</TabScreen>;
}
