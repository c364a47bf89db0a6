import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from 'expo-router/testing-library';

test.each([
  ['the version', 'Cadra 1.0.0'],
  ['the language note', 'Follows your phone’s language'],
  ['the lost-phone note', /a lost phone means a lost logbook/],
])('Settings shows %s', async (_, text) => {
  await renderApp({ url: '/settings' });
  expect(await screen.findByText(text)).toBeVisible();
});

test('the privacy page opens from Settings', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('How your data is handled');
  expect(await screen.findByText('No cloud copy')).toBeVisible();
});

test('the privacy page leaves out Apple Health where it does not exist', async () => {
  await renderApp({ url: '/settings/privacy', prepare: (_, fakes) => (fakes.health = null) });
  await screen.findByText('No cloud copy');
  expect(screen.queryByText('Apple Health')).toBeNull();
});

test('the disclaimer can be read again', async () => {
  await renderApp({ url: '/settings' });
  await pressControl(/^Disclaimer/);
  expect(await screen.findByText(/never diagnoses, prescribes or recommends/)).toBeVisible();
});
