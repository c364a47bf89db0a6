import type { ReactNode } from 'react';
import { StackScreen } from '@/features/common/StackScreen';
import { useHasPro } from '@/features/common/useProAccess';
import type { PromptedFeature } from './proFeatures';
import { UpgradePrompt } from './UpgradePrompt';

interface ProGateProps {
  feature: PromptedFeature;
  /** The screen's title while it is locked. */
  title: string;
  /** The whole screen. */
  children: ReactNode;
}

/** Replaces a pushed Pro screen with its upgrade prompt for a free user. */
export function ProGate({ feature, title, children }: ProGateProps): ReactNode {
  if (useHasPro()) return children;
  return (
    <StackScreen title={title}>
      <UpgradePrompt feature={feature} />
    </StackScreen>
  );
}
