import { advanceTime, fillField, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function saveWeight({ hasScreenReader }) {
  await renderApp({
    url: '/weight/new',
    prepare: (_, services) =>
      jest.spyOn(services, 'isScreenReaderEnabled').mockResolvedValue(hasScreenReader),
  });
  await fillField('Weight in kg', '82.4');
  await pressControl('Save weight');
}

test('Undo expires after 7 seconds', async () => {
  await saveWeight({ hasScreenReader: false });
  await advanceTime(7_000);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('with a screen reader, Undo is still offered after 29 seconds', async () => {
  await saveWeight({ hasScreenReader: true });
  await advanceTime(29_000);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
