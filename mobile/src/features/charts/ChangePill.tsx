import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Pill } from '@/design/Pill';

/** The arrow shows the direction. The color never does, because the app does not judge a value. */
export function ChangePill({ change, label }: { change: number; label: string }): ReactElement {
  if (change === 0) return <Pill icon={MoveRight} label={label} />;
  return <Pill icon={change > 0 ? TrendingUp : TrendingDown} label={label} />;
}
