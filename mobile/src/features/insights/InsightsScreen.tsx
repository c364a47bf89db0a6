import type { ReactElement } from 'react';
import { TabScreen } from '@/features/common/TabScreen';
import { useHasPro } from '@/features/common/useProAccess';
import { UpgradePrompt } from '@/features/pro/UpgradePrompt';
import { useI18n } from '@/i18n/useI18n';
import { InsightList } from './InsightList';

export function InsightsScreen(): ReactElement {
  const { t } = useI18n();
  const hasPro = useHasPro();
  return (
    <TabScreen title={t('common.tabs.insights')} isScrollable={!hasPro}>
      {hasPro ? <InsightList /> : <UpgradePrompt feature="insights" />}
    </TabScreen>
  );
}
