import path from 'node:path';
import type { BrowserServices } from '../../browser/createBrowserServices';
import type { ScreenState, StepContext } from '../ScreenState';
import { breakTable, EMPTY, FREE, FRESH_INSTALL, PRO } from './logbooks';

const LOCK_SQL = 'UPDATE settings SET lock_enabled = 1';

async function chooseBackupFile({ page, press, t }: StepContext, fixtureName: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await press(t('backup.restore.chooseFile'));
  await (await fileChooser).setFiles(path.join(__dirname, '../../fixtures', fixtureName));
  await page.getByRole('button', { name: t('backup.restore.chooseAnotherFile') }).waitFor();
}

/** First launch, the tabs, Settings, the lock and the failure screens. */
export const APP_STATES: ScreenState[] = [
  { name: 'welcome', path: '/welcome', ...FRESH_INSTALL },
  {
    name: 'welcome-protocol',
    path: '/welcome/protocol',
    ...FRESH_INSTALL,
    runSteps: ({ press, t }) => press(t('onboarding.disclaimer.accept')),
  },

  { name: 'today-empty', path: '/', ...EMPTY },
  { name: 'today-glp1', path: '/', ...FREE },
  { name: 'today-trt', path: '/', ...PRO },
  { name: 'today-peptides', path: '/', scenario: 'peptides' },
  { name: 'today-no-schedule', path: '/', ...FREE, sql: 'DELETE FROM schedules' },
  {
    name: 'today-done',
    path: '/',
    ...FREE,
    runSteps: ({ page, t }) => page.getByText(t('today.dose.skip'), { exact: true }).click(),
  },
  {
    name: 'today-other-day',
    path: '/',
    ...PRO,
    runSteps: ({ press, t }) => press(t('today.week.status.scheduled'), 'radio'),
  },
  {
    name: 'today-reminders-denied',
    path: '/',
    ...FREE,
    configure: ({ notifications }: BrowserServices): void => {
      notifications.permission = 'denied';
    },
  },
  { name: 'today-failed', path: '/', ...FREE, ...breakTable('dose_logs') },

  { name: 'log-empty', path: '/log', ...EMPTY },
  { name: 'log-free', path: '/log', ...FREE },
  { name: 'log-pro', path: '/log', ...PRO },

  { name: 'timeline-empty', path: '/timeline', ...EMPTY },
  { name: 'timeline-pro', path: '/timeline', ...PRO },
  {
    name: 'timeline-free-labs',
    path: '/timeline',
    ...FREE,
    runSteps: ({ press, t }) => press(t('timeline.types.lab'), 'radio'),
  },
  {
    name: 'timeline-filter-sheet',
    path: '/timeline',
    ...PRO,
    runSteps: ({ press, t }) => press(t('timeline.allCompounds')),
  },
  { name: 'timeline-failed', path: '/timeline', ...FREE, ...breakTable('lab_results') },

  { name: 'settings-free', path: '/settings', ...FREE },
  { name: 'settings-pro', path: '/settings', ...PRO },
  {
    name: 'settings-rotation-sheet',
    path: '/settings',
    ...FREE,
    runSteps: ({ press, t }) => press(t('doses.rotationWindow.title')),
  },
  {
    name: 'settings-backup-sheet',
    path: '/settings',
    ...FREE,
    runSteps: ({ press, t }) => press(t('backup.card.action')),
  },
  {
    name: 'settings-export-sheet',
    path: '/settings',
    ...FREE,
    runSteps: ({ press, t }) => press(t('backup.csv.title')),
  },
  {
    name: 'settings-delete-sheet',
    path: '/settings',
    ...FREE,
    runSteps: ({ press, t }) => press(t('settings.deleteAll.title')),
  },
  { name: 'settings-privacy', path: '/settings/privacy', ...PRO },
  { name: 'settings-disclaimer', path: '/settings/disclaimer', ...PRO },

  { name: 'restore', path: '/restore', ...PRO },
  {
    name: 'restore-review',
    path: '/restore',
    ...FREE,
    runSteps: (context) => chooseBackupFile(context, 'backup-v1.zip'),
  },
  {
    name: 'restore-invalid',
    path: '/restore',
    ...FREE,
    isFailure: true,
    runSteps: (context) => chooseBackupFile(context, 'logbook-v1.db'),
  },

  {
    name: 'lock',
    path: '/',
    ...FREE,
    sql: LOCK_SQL,
    configure: ({ authenticator }: BrowserServices): void => {
      authenticator.promptResult = 'cancelled';
    },
  },
  {
    name: 'lock-failed',
    path: '/',
    ...FREE,
    sql: LOCK_SQL,
    configure: ({ authenticator }: BrowserServices): void => {
      authenticator.promptResult = 'failed';
    },
  },
  {
    name: 'lock-no-passcode',
    path: '/',
    ...FREE,
    sql: LOCK_SQL,
    configure: ({ authenticator }: BrowserServices): void => {
      authenticator.hasPasscode = false;
    },
  },

  { name: 'not-found', path: '/unknown', ...PRO, isFailure: true },
  { name: 'startup-failed', path: '/', ...FREE, ...breakTable('settings') },
];
