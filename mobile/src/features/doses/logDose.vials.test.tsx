import { buildDoseLog, buildSchedule, buildVial } from '@cadra/dev/testing/builders';
import { listDoseLogs } from '@cadra/dev/testing/doseRows';
import { fillField, pickDateTime, pressControl } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { screen } from '@testing-library/react-native';
import { findVial, listOpenVials } from '@/db/vials';

const url = '/doses/new';
const FINISH_SWITCH = 'Mark vial as finished';

/** A 10 mg vial with `usedMg` taken from it, and 2.5 mg due. */
function buildRows(usedMg, vialOverrides) {
  return {
    schedules: [buildSchedule()],
    vials: [buildVial(vialOverrides)],
    doseLogs: [
      buildDoseLog({ vialId: 'vial', amount: usedMg, takenAt: '2027-01-04T08:00:00+01:00' }),
    ],
  };
}

test('the open vial is preselected, with its remainder', async () => {
  const { database } = await renderWithRows(url, buildRows(2.5));
  expect(await screen.findByText('Vial opened Jan 4 · 7.5 mg left')).toBeOnTheScreen();
  await pressControl('Save dose');
  expect(listDoseLogs(database)[1].vialId).toBe('vial');
});

test('the vial row shows the volume of the entered dose, for reference only', async () => {
  await renderWithRows(url, buildRows(2.5));
  expect(await screen.findByText(/^Reference only.* 0\.50 mL, or 50\.00 units/)).toBeOnTheScreen();
});

test('a dose can be logged without the vial', async () => {
  const { database } = await renderWithRows(url, buildRows(2.5));
  await pressControl(/^Vial: 10 mg in 2 mL/);
  await pressControl('No vial', 'radio');
  await pressControl('Save dose');
  expect(listDoseLogs(database)[1].vialId).toBeNull();
});

test('a dose from before the vial was opened does not preselect it', async () => {
  await renderWithRows(url, buildRows(2.5));
  await pickDateTime(/^When/, '2027-01-02T08:00');
  expect(screen.getByRole('button', { name: 'No vial' })).toBeOnTheScreen();
});

test('an empty vial does not block a log', async () => {
  const { database } = await renderWithRows(url, buildRows(10));
  await pressControl('Save dose');
  expect(listDoseLogs(database)[1].vialId).toBe('vial');
});

test('the remainder shown for a stored log counts that log', async () => {
  await renderWithRows('/doses/dose', buildRows(2.5));
  expect(await screen.findByText('Vial opened Jan 4 · 7.5 mg left')).toBeOnTheScreen();
});

test('a stored log keeps its finished vial', async () => {
  await renderWithRows('/doses/dose', buildRows(2.5, { finished: true }));
  expect(await screen.findByRole('button', { name: /^Vial: 10 mg/ })).toBeOnTheScreen();
});

test('a vial that is added from the form is preselected', async () => {
  const { database } = await renderWithRows(url, { schedules: [buildSchedule()] });
  await pressControl(/^Add a vial/);
  await fillField('Amount in vial', '10');
  await pressControl('Save vial');
  await pressControl('Save dose');
  expect(listDoseLogs(database)[0].vialId).toBe(listOpenVials(database, 'compound')[0].id);
});

describe('the dose that empties a vial', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderWithRows(url, buildRows(7.5)));
  });

  test('leaves it open unless the offer is accepted', async () => {
    await pressControl('Save dose');
    expect(findVial(database, 'vial').finished).toBe(false);
  });

  test('finishes it when the offer is accepted', async () => {
    await pressControl(FINISH_SWITCH, 'switch');
    await pressControl('Save dose');
    expect(findVial(database, 'vial').finished).toBe(true);
  });

  test('reopens it on Undo', async () => {
    await pressControl(FINISH_SWITCH, 'switch');
    await pressControl('Save dose');
    await pressControl('Undo');
    expect(findVial(database, 'vial').finished).toBe(false);
  });

  test('leaves it open when the amount is then lowered', async () => {
    await pressControl(FINISH_SWITCH, 'switch');
    await fillField('Amount', '2');
    await pressControl('Save dose');
    expect(findVial(database, 'vial').finished).toBe(false);
  });
});

describe('a vial that holds the last amount but not the new step', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await renderWithRows(url, {
      ...buildRows(2.5, { contentMg: 5 }),
      schedules: [buildSchedule({ amount: 5 })],
    }));
  });

  async function addVial({ finishesPrevious }) {
    await pressControl(/^Add a vial/);
    if (!finishesPrevious) await pressControl('Mark previous vial as finished', 'switch');
    await pressControl('Save vial');
  }

  test('gives way to a new vial even while it stays open', async () => {
    await addVial({ finishesPrevious: false });
    await pressControl('Save dose');
    const [newVial, previousVial] = listOpenVials(database, 'compound');
    expect([listDoseLogs(database)[1].vialId, previousVial.id]).toEqual([newVial.id, 'vial']);
  });

  test('is finished by the vial that replaces it', async () => {
    await addVial({ finishesPrevious: true });
    expect(findVial(database, 'vial').finished).toBe(true);
  });

  test('is open again when the new vial is undone', async () => {
    await addVial({ finishesPrevious: true });
    await pressControl('Undo');
    expect(listOpenVials(database, 'compound')).toMatchObject([{ id: 'vial' }]);
  });

  test('does not stay selected after it was chosen and then replaced', async () => {
    await pressControl(/^Vial: 5 mg in 2 mL/);
    await pressControl(/^5 mg in 2 mL/, 'radio');
    await addVial({ finishesPrevious: true });
    await pressControl('Save dose');
    expect(listDoseLogs(database)[1].vialId).toBe(listOpenVials(database, 'compound')[0].id);
  });
});

test('a spare vial does not offer to finish one that still holds a dose', async () => {
  await renderWithRows('/vials/new?compoundId=compound', buildRows(2.5));
  await screen.findByRole('button', { name: 'Save vial' });
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a recent dose is pointed out beside the selected vial', async () => {
  await renderWithRows(url, { ...buildRows(2.5), doseLogs: [buildDoseLog({ vialId: 'vial' })] });
  expect(await screen.findByText('Last dose: Today, 08:00')).toBeOnTheScreen();
});
