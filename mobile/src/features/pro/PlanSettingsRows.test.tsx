import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from 'expo-router/testing-library';

const url = '/settings';

test('Settings says when Pro ended', async () => {
  await renderApp({ url, prepare: (_, { billing }) => billing.expireEntitlement() });
  expect(screen.getByText('Ended on Jan 10, 2027. Your entries are kept.')).toBeOnTheScreen();
});

test('restoring in Settings updates the plan status', async () => {
  const { billing } = await renderApp({ url });
  billing.grantEntitlement('month');
  await pressControl('Restore purchases');
  expect(screen.getByText('Active until Feb 10, 2027')).toBeOnTheScreen();
});

test('a failed restore says that the plan has not changed', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { billing } = await renderApp({ url, isPro: true });
  billing.isStoreReachable = false;
  await pressControl('Restore purchases');
  expect(screen.getByText(/Your plan has not changed/)).toBeOnTheScreen();
});
