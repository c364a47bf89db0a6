import { buildCompound, buildDoseLog, buildSchedule, buildVial } from '@cadra/dev/testing/builders';
import { fillField, pressControl, selectOption } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { screen } from '@testing-library/react-native';
import { findDoseLog } from '@/db/doseLogs';
import { findVial, listOpenVials } from '@/db/vials';

const newVialUrl = '/vials/new?compoundId=compound';
const storedVialUrl = '/vials/vial';
const DOSE_FIELD = 'Dose you enter';

function listResults() {
  return screen
    .queryAllByLabelText(/^<?[\d.,]+ (mg\/mL|IU\/mL|mL|units \(U-100\))$/)
    .map((result) => result.props.accessibilityLabel);
}

describe('with 5 mg in 2 mL', () => {
  beforeEach(async () => {
    await renderWithRows(newVialUrl, { schedules: [buildSchedule()] });
    await fillField('Amount in vial', '5');
    await fillField('Diluent', '2');
  });

  test('acceptance 4: Reconstitution math', async () => {
    await fillField(DOSE_FIELD, '0.25');
    expect(listResults()).toEqual(['2.50 mg/mL', '0.10 mL', '10.00 units (U-100)']);
    expect(screen.getByText('Reference only')).toBeOnTheScreen();
  });

  test('250 mcg gives 0.10 mL and 10.00 units', async () => {
    await selectOption('Dose unit', 'mcg');
    await fillField(DOSE_FIELD, '250');
    expect(listResults()).toEqual(['2.50 mg/mL', '0.10 mL', '10.00 units (U-100)']);
  });

  test.each([
    ['250', 'This dose is more than the whole vial holds.'],
    ['3', 'This dose is more than a 100-unit syringe holds.'],
  ])('%s mg gives the notice %p', async (doseText, notice) => {
    await fillField(DOSE_FIELD, doseText);
    expect(screen.getByRole('alert')).toHaveTextContent(notice);
  });

  test.each([
    ['0.1875', '0.08 mL'],
    ['0.01', '<0.01 mL'],
  ])('%s mg is displayed as %s', async (doseText, volume) => {
    await fillField(DOSE_FIELD, doseText);
    expect(listResults()).toContain(volume);
  });

  test('no dose is suggested, although one is scheduled', () => {
    expect(screen.getByLabelText(DOSE_FIELD)).toHaveDisplayValue('');
  });

  test.each([
    [DOSE_FIELD, '0'],
    [DOSE_FIELD, ''],
    ['Amount in vial', '0'],
    ['Diluent', ''],
  ])('%s of %p hides the result', async (label, text) => {
    await fillField(DOSE_FIELD, '0.25');
    await fillField(label, text);
    expect(listResults()).toEqual([]);
  });
});

describe('a new vial', () => {
  const testosteroneRows = { compounds: [buildCompound({ category: 'trt' })] };

  test('of a compound in IU stores IU', async () => {
    const compounds = [buildCompound({ category: 'trt', unit: 'iu' })];
    const { database } = await renderWithRows(newVialUrl, { compounds });
    await fillField('Amount in vial', '5000');
    await pressControl('Save vial');
    expect(listOpenVials(database, 'compound')).toMatchObject([
      { contentMg: null, contentIu: 5000, diluentMl: null, openedOn: '2027-01-11' },
    ]);
  });

  test('that is premixed stores strength times volume', async () => {
    const { database } = await renderWithRows(newVialUrl, testosteroneRows);
    await fillField('Strength per mL', '200');
    await fillField('Volume', '10');
    await pressControl('Save vial');
    expect(listOpenVials(database, 'compound')).toMatchObject([
      { contentMg: 2000, diluentMl: 10, isPremixed: true },
    ]);
  });

  test.each([
    ['', 'Enter a number.'],
    ['0', 'Enter more than 0.'],
    ['9000', 'Strength times volume must be 1,000,000 or less.'],
  ])('that is premixed refuses a volume of %p', async (volumeText, message) => {
    await renderWithRows(newVialUrl, testosteroneRows);
    await fillField('Strength per mL', '200');
    await fillField('Volume', volumeText);
    await pressControl('Save vial');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('starts with the size of the previous vial', async () => {
    const vials = [buildVial({ contentMg: 2000, diluentMl: 10, isPremixed: true, finished: true })];
    await renderWithRows(newVialUrl, { vials });
    expect(await screen.findByLabelText('Strength per mL')).toHaveDisplayValue('200');
  });
});

describe('a stored vial', () => {
  function renderStoredVial(logOverrides, vialOverrides) {
    return renderWithRows(storedVialUrl, {
      schedules: [buildSchedule()],
      vials: [buildVial(vialOverrides)],
      doseLogs: [buildDoseLog({ vialId: 'vial', ...logOverrides })],
    });
  }

  test.each(['7.5 of 10 mg', '3 scheduled doses left · through Jan 25', '7 days ago'])(
    'shows %p',
    async (text) => {
      await renderStoredVial();
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('gives the reason when a dose does not convert', async () => {
    await renderStoredVial({ unit: 'iu' });
    expect(await screen.findByText(/a dose in IU doesn’t convert to mg/)).toBeOnTheScreen();
  });

  test('says by how much its logs exceed it', async () => {
    await renderStoredVial({ amount: 11 });
    expect(await screen.findByText(/add up to 1 mg more than this vial/)).toBeOnTheScreen();
  });

  test.each([false, true])('with finished %p can be switched', async (finished) => {
    const { database } = await renderStoredVial({}, { finished });
    await pressControl('Finished', 'switch');
    await pressControl('Save vial');
    expect(findVial(database, 'vial')).toEqual(buildVial({ finished: !finished }));
  });

  test('can be deleted', async () => {
    const { database } = await renderStoredVial();
    await pressControl('Delete vial');
    expect(findVial(database, 'vial')).toBeNull();
  });

  test('has its logs again after its deletion is undone', async () => {
    const { database } = await renderStoredVial();
    await pressControl('Delete vial');
    await pressControl('Undo');
    expect(findDoseLog(database, 'dose').vialId).toBe('vial');
  });
});
