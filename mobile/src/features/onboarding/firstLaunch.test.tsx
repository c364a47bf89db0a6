import { launchApp, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { readSettings } from '@/db/settings';

async function acceptDisclaimer() {
  const services = await renderApp({ isFirstLaunch: true });
  await pressControl('I understand and accept');
  return services;
}

test.each(['/', '/compounds/new', '/welcome/protocol'])(
  'a fresh install opened at %s shows the disclaimer',
  async (url) => {
    await renderApp({ url, isFirstLaunch: true });
    expect(await screen.findByText('A logbook, not medical advice')).toBeOnTheScreen();
  },
);

test('accepting the disclaimer records when', async () => {
  const { database } = await acceptDisclaimer();
  expect(readSettings(database).disclaimerAcceptedAt).toMatch(/^2027-01-11T09:41/);
});

test('a relaunch after the disclaimer resumes at the choice of protocol', async () => {
  const services = await acceptDisclaimer();
  screen.unmount();
  await launchApp(async () => services);
  expect(await screen.findByText('What are you tracking?')).toBeOnTheScreen();
});

test.each([
  ['GLP-1', 'glp1', true],
  ['TRT', 'trt', true],
  ['HRT', 'hrt', false],
  ['Peptides', 'peptide', true],
  ['Skip', 'other', true],
])(
  '%s stores %s with tracksMorningErection %s',
  async (label, protocolType, tracksMorningErection) => {
    const { database } = await acceptDisclaimer();
    await pressControl(label);
    expect(readSettings(database)).toMatchObject({ protocolType, tracksMorningErection });
  },
);

test('the choice leads to Today with no way back to first launch', async () => {
  await acceptDisclaimer();
  await pressControl('Skip');
  expect(await screen.findByText('Add your first compound')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('first launch asks for no notification permission', async () => {
  const { notifications } = await acceptDisclaimer();
  await pressControl('GLP-1');
  expect(notifications.promptCount).toBe(0);
});

test('a backup can be restored before first launch is complete', async () => {
  await renderApp({ isFirstLaunch: true });
  await pressControl('Restore from a backup');
  expect(screen).toHavePathname('/restore');
});
