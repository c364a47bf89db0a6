import { buildDoseLog, buildSchedule, buildVial } from '@cadra/dev/testing/builders';
import { pressControl } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { screen } from '@testing-library/react-native';

const url = '/compounds/compound';
const finishedVials = ['01', '02', '03'].map((day) =>
  buildVial({ id: day, openedOn: `2027-01-${day}`, finished: true }),
);

test('an open vial shows its size, age and remainder', async () => {
  await renderWithRows(url, { vials: [buildVial()], doseLogs: [buildDoseLog({ vialId: 'vial' })] });
  const name = '10 mg in 2 mL, Opened 7 days ago, 7.5 mg left';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('of two open vials, only the one in use counts the scheduled doses', async () => {
  await renderWithRows(url, {
    schedules: [buildSchedule()],
    vials: [buildVial(), buildVial({ id: 'spare', openedOn: '2027-01-10' })],
    doseLogs: [buildDoseLog({ vialId: 'vial' })],
  });
  expect(await screen.findByText(/scheduled doses left/)).toHaveTextContent(/^3 scheduled/);
});

test('only the two latest finished vials are listed at first', async () => {
  await renderWithRows(url, { vials: finishedVials });
  expect(await screen.findAllByRole('button', { name: /Finished$/ })).toHaveLength(2);
});

test('older finished vials load on request', async () => {
  await renderWithRows(url, { vials: finishedVials });
  await pressControl('Show older vials');
  expect(screen.getAllByRole('button', { name: /Finished$/ })).toHaveLength(3);
});
