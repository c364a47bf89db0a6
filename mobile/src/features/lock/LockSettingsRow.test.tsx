import { screen } from 'expo-router/testing-library';
import { readSettings, updateSettings } from '@/db/settings';
import {
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
} from '../../../../dev/testing/renderApp';

const getSwitch = () => screen.getByRole('switch', { name: 'App lock' });
const pressSwitch = () => pressControl('App lock', 'switch');

function openSettings(lockEnabled: boolean) {
  return renderApp({
    url: '/settings',
    prepare: (database) => updateSettings(database, { lockEnabled }),
  });
}

it.each([true, false])('sets lockEnabled to %s after authenticating', async (expected) => {
  const { database, screenPrivacy } = await openSettings(!expected);

  await pressSwitch();

  expect(screen.getByRole('switch', { name: 'App lock', checked: expected })).toBeVisible();
  expect(readSettings(database).lockEnabled).toBe(expected);
  expect(screenPrivacy.isAppSwitcherHidden).toBe(expected);
});

it.each([true, false])('keeps lockEnabled %s when the prompt is cancelled', async (expected) => {
  const { authenticator, database } = await openSettings(expected);
  authenticator.promptResult = 'cancelled';

  await pressSwitch();

  expect(readSettings(database).lockEnabled).toBe(expected);
});

it('stays on and says so when authentication fails', async () => {
  const { authenticator } = await openSettings(true);
  authenticator.promptResult = 'failed';

  await pressSwitch();

  expect(getSwitch()).toBeChecked();
  expect(screen.getByText(/App lock is unchanged/)).toBeOnTheScreen();
});

it('asks for a passcode first on a phone that has none', async () => {
  const { authenticator } = await openSettings(false);
  authenticator.hasPasscode = false;

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(/Set a passcode on your phone first/)).toBeOnTheScreen();
});

it('can be turned off after the passcode was removed', async () => {
  const { authenticator } = await openSettings(true);
  authenticator.hasPasscode = false;

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
});

it('shows no cover and no second prompt when its own prompt makes the app inactive', async () => {
  const { authenticator } = await openSettings(false);
  authenticator.promptResult = 'pending';

  await pressSwitch();
  await setAppState('inactive');
  authenticator.resolvePrompt('success');
  await flushUpdates();

  expect(getSwitch()).toBeVisible();
  expect(authenticator.promptCount).toBe(1);
});
