import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ColorName } from '@/design/tokens';

/** Every paid feature. The key is the paywall's `feature` parameter and its catalog key. */
export const PRO_FEATURES = {
  history: { icon: RotateCcwClock, color: 'accent', href: '/timeline' },
  insights: { icon: Sparkles, color: 'peptide', href: '/insights' },
  labTrends: { icon: ChartLine, color: 'trt', href: '/labs' },
  photos: { icon: Camera, color: 'warning', href: '/photos' },
  health: { icon: HeartPulse, color: 'hrt', href: '/settings/health' },
} as const satisfies Record<string, { icon: LucideIcon; color: ColorName; href: Href }>;

export type ProFeature = keyof typeof PRO_FEATURES;

/** The features with an `UpgradePrompt`. Hidden history is marked by `OlderEntriesRow` instead. */
export type PromptedFeature = Exclude<ProFeature, 'history'>;

export function listProFeatures(hasHealth: boolean): ProFeature[] {
  const features = Object.keys(PRO_FEATURES) as ProFeature[];
  return features.filter((feature) => hasHealth || feature !== 'health');
}
