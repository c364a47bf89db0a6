import { act, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { readSettings, updateSettings } from '@/db/settings';
import {
  advanceTime,
  fillField,
  flushUpdates,
  pressControl,
  renderApp,
  setAppState,
} from '../../../../dev/testing/renderApp';

const FORM_URL = '/check-ins/2027-01-11';

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Cadra is locked' });
const queryForm = () => screen.queryByRole('button', { name: 'Save check-in' });

afterEach(() => jest.restoreAllMocks());

/** Opens a form by deep link with the lock on. `authenticatorFields` overrides the fake. */
function launchWithLock(authenticatorFields = {}) {
  return renderApp({
    url: FORM_URL,
    prepare(database, { authenticator }) {
      updateSettings(database, { lockEnabled: true });
      Object.assign(authenticator, authenticatorFields);
    },
  });
}

/** Passes the launch prompt. Later prompts stay open until the test resolves them. */
async function launchAndUnlock() {
  const services = await launchWithLock();
  services.authenticator.promptResult = 'pending';
  return services;
}

async function stayInBackground(seconds: number) {
  await setAppState('background');
  await advanceTime(seconds * 1000);
  await setAppState('active');
}

async function resolvePrompt({ authenticator }, result: string) {
  authenticator.resolvePrompt(result);
  await flushUpdates();
}

it('acceptance 8: App lock', async () => {
  const services = await launchAndUnlock();

  await stayInBackground(90);
  expect(queryLockScreen()).toBeVisible();
  expect(queryForm()).toBeNull();

  await resolvePrompt(services, 'failed');
  expect(queryForm()).toBeNull();

  await pressControl('Unlock');
  await resolvePrompt(services, 'success');
  expect(queryLockScreen()).toBeNull();
  expect(queryForm()).toBeVisible();
});

describe('with the lock off', () => {
  it('never prompts', async () => {
    const { authenticator } = await renderApp({ url: FORM_URL });

    await stayInBackground(90);

    expect(queryForm()).toBeVisible();
    expect(authenticator.promptCount).toBe(0);
  });

  it('shows the app in the app switcher', async () => {
    const { screenPrivacy } = await renderApp({ url: FORM_URL });

    await setAppState('inactive');

    expect(queryForm()).toBeVisible();
    expect(screenPrivacy.isAppSwitcherHidden).toBe(false);
  });
});

describe('at launch', () => {
  it('hides a deep link until the prompt succeeds', async () => {
    const services = await launchWithLock({ promptResult: 'pending' });
    expect(queryForm()).toBeNull();
    expect(screen.getByText('Save check-in', { includeHiddenElements: true })).not.toBeVisible();

    await resolvePrompt(services, 'success');

    expect(queryForm()).toBeVisible();
  });

  it('leaves a retry button after a cancelled prompt', async () => {
    const { authenticator } = await launchWithLock({ promptResult: 'cancelled' });
    expect(authenticator.promptCount).toBe(1);

    authenticator.promptResult = 'success';
    await pressControl('Unlock');

    expect(queryForm()).toBeVisible();
  });

  it('says so when authentication fails', async () => {
    await launchWithLock({ promptResult: 'failed' });

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again, or use your passcode/);
  });

  it('lets the owner in and turns the lock off when the passcode was removed', async () => {
    const { database } = await launchWithLock({ hasPasscode: false });
    expect(screen.getByRole('heading', { name: 'This phone has no passcode' })).toBeVisible();

    await pressControl('Open my logbook');

    expect(queryForm()).toBeVisible();
    expect(readSettings(database).lockEnabled).toBe(false);
  });

  it('lets the owner in without a passcode even when the setting cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { database } = await launchWithLock({ hasPasscode: false });
    database.run('PRAGMA query_only = ON');

    await pressControl('Open my logbook');

    expect(queryForm()).toBeVisible();
  });
});

describe('after leaving the app', () => {
  it('stays unlocked for less than a minute', async () => {
    await launchAndUnlock();

    await stayInBackground(59);

    expect(queryForm()).toBeVisible();
  });

  it('locks when the clock was set backwards', async () => {
    await launchAndUnlock();

    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-11T08:00:00'));
    await setAppState('active');

    expect(queryLockScreen()).toBeVisible();
  });

  it('shows a cover in the app switcher', async () => {
    const { screenPrivacy } = await launchAndUnlock();

    await setAppState('inactive');

    expect(screen.getByTestId('lockCover')).toBeVisible();
    expect(queryForm()).toBeNull();
    expect(screenPrivacy.isAppSwitcherHidden).toBe(true);
  });

  it('keeps a half-filled form', async () => {
    const services = await launchAndUnlock();
    await fillField('Note', 'Slept badly');

    await stayInBackground(90);
    await resolvePrompt(services, 'success');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
  });

  it('removes an open sheet from the moment of leaving until it is unlocked', async () => {
    const querySheet = () =>
      screen.queryByText('Discard your changes?', { includeHiddenElements: true });
    const services = await launchAndUnlock();
    await fillField('Note', 'Slept badly');
    await pressControl('Back');

    await setAppState('background');
    expect(querySheet()).toBeNull();
    await stayInBackground(90);
    expect(querySheet()).toBeNull();

    await resolvePrompt(services, 'success');
    expect(querySheet()).toBeOnTheScreen();
  });

  it('prompts again on returning to the lock screen', async () => {
    const { authenticator } = await launchWithLock({ promptResult: 'cancelled' });

    await stayInBackground(5);

    expect(authenticator.promptCount).toBe(2);
  });
});

describe('while locked', () => {
  it('dismisses a keyboard that a hidden form opens', async () => {
    await launchWithLock({ promptResult: 'cancelled' });
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));

    expect(dismiss).toHaveBeenCalled();
  });

  it("leaves the app on Android's back button instead of closing the hidden screen", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await launchAndUnlock();
    jest.replaceProperty(Platform, 'OS', 'android');
    await stayInBackground(90);

    // Android calls the most recently added listener first.
    const [, onBackPress] = addBackListener.mock.lastCall;

    expect(onBackPress()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });
});
