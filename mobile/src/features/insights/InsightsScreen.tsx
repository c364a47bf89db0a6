import type { ReactElement } from 'react';
import { useI18n } from '@/i18n/useI18n';
import { TabScreen } from '../common/TabScreen';
import { useHasPro } from '../common/useProAccess';
import { UpgradePrompt } from '../pro/UpgradePrompt';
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
