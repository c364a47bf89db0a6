import type { BrowserServices } from '../../browser/createBrowserServices';
import type { ScreenState, StepContext } from '../ScreenState';
import { EMPTY_PRO, FREE, PRO } from './logbooks';

async function generateInsight({ press, t }: StepContext): Promise<void> {
  await press(t('insights.generate'));
  await press(t('insights.consent.agreeAndGenerate'));
}

async function waitForCamera({ page }: StepContext): Promise<void> {
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
}

const turnOnHealthSync = ({ press, t }: StepContext): Promise<void> =>
  press(t('health.switch'), 'switch');

/** The paywall, Insights, photos and Apple Health. */
export const PRO_STATES: ScreenState[] = [
  { name: 'paywall', path: '/paywall', ...FREE },
  { name: 'paywall-for-feature', path: '/paywall?feature=photos', ...FREE },
  { name: 'paywall-active', path: '/paywall', ...PRO },
  {
    name: 'paywall-store-failed',
    path: '/paywall',
    ...FREE,
    isFailure: true,
    configure: ({ billing }: BrowserServices): void => {
      billing.isStoreReachable = false;
    },
  },

  { name: 'insights-free', path: '/insights', ...FREE },
  { name: 'insights-too-little-data', path: '/insights', ...EMPTY_PRO },
  { name: 'insights-empty', path: '/insights', ...PRO },
  {
    name: 'insights-consent-sheet',
    path: '/insights',
    ...PRO,
    runSteps: ({ press, t }) => press(t('insights.generate')),
  },
  {
    name: 'insights-generating',
    path: '/insights',
    ...PRO,
    configure: ({ insights }: BrowserServices): void => {
      insights.delayMs = 600_000;
    },
    runSteps: generateInsight,
  },
  { name: 'insights-card', path: '/insights', ...PRO, runSteps: generateInsight },
  {
    name: 'insights-failed',
    path: '/insights',
    ...PRO,
    configure: ({ insights }: BrowserServices): void => {
      insights.failure = 'timeout';
    },
    runSteps: generateInsight,
  },
  {
    name: 'insights-offline',
    path: '/insights',
    ...PRO,
    configure: ({ connectivity }) => connectivity.setOnline(false),
  },

  { name: 'photos-free', path: '/photos', ...FREE },
  { name: 'photos-empty', path: '/photos', ...EMPTY_PRO },
  { name: 'photos', path: '/photos', ...PRO },
  { name: 'photo', path: '/photos/photo-3', ...PRO },
  {
    name: 'photo-file-missing',
    path: '/photos/photo-3',
    ...PRO,
    configure: ({ photos }) => photos.files.clear(),
  },
  { name: 'photos-compare', path: '/photos/compare', ...PRO },
  { name: 'photos-compare-empty', path: '/photos/compare', ...EMPTY_PRO },
  { name: 'photo-camera', path: '/photos/new', ...PRO, runSteps: waitForCamera },
  {
    name: 'photo-review',
    path: '/photos/new',
    ...PRO,
    runSteps: async (context: StepContext): Promise<void> => {
      const { page, press, t } = context;
      await waitForCamera(context);
      await press(t('photos.take'));
      await page.getByRole('button', { name: t('photos.save') }).waitFor();
    },
  },

  { name: 'health-free', path: '/settings/health', ...FREE },
  { name: 'health-off', path: '/settings/health', ...PRO },
  { name: 'health-on', path: '/settings/health', ...PRO, runSteps: turnOnHealthSync },
  {
    name: 'health-denied',
    path: '/settings/health',
    ...PRO,
    configure: ({ health }: BrowserServices): void => {
      health.promptResult = 'denied';
    },
    runSteps: turnOnHealthSync,
  },
];
