import { screen } from 'expo-router/testing-library';
import { readSettings, updateSettings } from '@/db/settings';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp';

const pressSwitch = () => pressControl('Share data for insights', 'switch');

test('consent can be withdrawn, also after Pro has ended', async () => {
  const { database } = await renderApp({
    url: '/settings',
    prepare: (database) => updateSettings(database, { aiConsentAt: '2027-01-01T09:00:00+01:00' }),
  });

  await pressSwitch();

  expect(readSettings(database).aiConsentAt).toBeNull();
});

test('switching on takes effect only after agreeing in the sheet', async () => {
  const { database } = await renderApp({ url: '/settings', isPro: true });

  await pressSwitch();
  expect(readSettings(database).aiConsentAt).toBeNull();

  await pressControl('Agree');
  expect(readSettings(database).aiConsentAt).not.toBeNull();
});

test('a free user who switches it on reaches the paywall', async () => {
  await renderApp({ url: '/settings' });

  await pressSwitch();

  expect(screen).toHavePathname('/paywall');
});
