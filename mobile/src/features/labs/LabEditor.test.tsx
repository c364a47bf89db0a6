import { buildLabResult } from '@cadra/dev/testing/builders';
import {
  fillField,
  pickDateTime,
  pressControl,
  renderApp,
  selectOption,
} from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { saveLabResult } from '@/db/labResults';
import { labResults } from '@/db/schema';

const url = '/labs/new';
const ESTRADIOL_URL = '/labs/new?marker=estradiol';
const listStoredResults = (database) => database.select().from(labResults).all();

function renderStoredResult(result = buildLabResult()) {
  return renderApp({ url: '/labs/lab', prepare: (database) => saveLabResult(database, result) });
}

async function saveValue(text, buttonName = 'Save result') {
  await fillField('Value', text);
  await pressControl(buttonName);
}

async function typeMarker(name, unit) {
  await pressControl('Not in the list? Type its name');
  await fillField('Marker name', name);
  await fillField('Unit', unit);
}

test('a listed marker is saved by its key, in its conventional unit, dated today', async () => {
  const { database } = await renderApp({ url });
  await selectOption('Marker', 'Estradiol');
  await saveValue('31');
  expect(listStoredResults(database)).toMatchObject([
    { marker: 'estradiol', value: 31, unit: 'pg/mL', drawnOn: '2027-01-11' },
  ]);
});

test('another listed unit can be chosen', async () => {
  const { database } = await renderApp({ url: ESTRADIOL_URL });
  await selectOption('Unit', 'pmol/L');
  await saveValue('114');
  expect(listStoredResults(database)).toMatchObject([{ value: 114, unit: 'pmol/L' }]);
});

test('a unit that is not listed can be typed', async () => {
  const { database } = await renderApp({ url: ESTRADIOL_URL });
  await selectOption('Unit', 'Other');
  await fillField('Unit on your report', 'ng/L');
  await saveValue('31');
  expect(listStoredResults(database)).toMatchObject([{ unit: 'ng/L' }]);
});

test('a listed marker needs a unit', async () => {
  await renderApp({ url: ESTRADIOL_URL });
  await selectOption('Unit', 'Other');
  await saveValue('31');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter the unit from your report.');
});

test('a free-text marker is saved as typed, and needs no unit', async () => {
  const { database } = await renderApp({ url });
  await typeMarker(' Free androgen index ', '');
  await saveValue('62');
  expect(listStoredResults(database)).toMatchObject([{ marker: 'Free androgen index', unit: '' }]);
});

test('free text that equals a listed name is saved by the listed key', async () => {
  const { database } = await renderApp({ url });
  await typeMarker(' total TESTOSTERONE', 'ng/dL');
  await saveValue('500');
  expect(listStoredResults(database)).toMatchObject([{ marker: 'totalTestosterone' }]);
});

test('a free-text marker is in the list afterwards, with its unit', async () => {
  await renderApp({ url });
  await typeMarker('Ferritin', 'µg/L');
  await saveValue('80', 'Save and add another');
  await selectOption('Marker', 'Ferritin');
  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('µg/L');
});

test('a marker is required', async () => {
  await renderApp({ url });
  await saveValue('31');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a marker, or type its name.');
});

test('a value of zero is accepted', async () => {
  const { database } = await renderApp({ url: ESTRADIOL_URL });
  await saveValue('0');
  expect(listStoredResults(database)).toMatchObject([{ value: 0 }]);
});

test.each([
  ['-1', 'Use digits only, like 1.5.'],
  ['<5', 'Use digits only, like 1.5.'],
  ['1000001', 'Enter 1,000,000 or less.'],
])('the value "%s" is refused at the field', async (text, expectedMessage) => {
  await renderApp({ url: ESTRADIOL_URL });
  await saveValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a date in the future is refused', async () => {
  await renderApp({ url: ESTRADIOL_URL });
  await pickDateTime(/^Drawn on/, '2027-01-12');
  await saveValue('31');
  expect(screen.getByRole('alert')).toHaveTextContent('This can’t be in the future.');
});

test('"Save and add another" keeps the date and nothing else', async () => {
  const { database } = await renderApp({ url: ESTRADIOL_URL });
  await pickDateTime(/^Drawn on/, '2027-01-05');
  await fillField('Note', 'Fasting');
  await saveValue('31', 'Save and add another');
  await selectOption('Marker', 'SHBG');
  await saveValue('30');
  expect(listStoredResults(database)).toMatchObject([
    { marker: 'estradiol', drawnOn: '2027-01-05', note: 'Fasting' },
    { marker: 'shbg', unit: 'nmol/L', drawnOn: '2027-01-05', note: '' },
  ]);
});

test('leaving after "Save and add another" does not ask to discard', async () => {
  await renderApp({ url: '/labs' });
  await pressControl('Add lab result');
  await selectOption('Marker', 'Estradiol');
  await saveValue('31', 'Save and add another');
  await pressControl('Back');
  expect(screen).toHavePathname('/labs');
});

test('editing a result replaces it', async () => {
  const { database } = await renderStoredResult();
  await saveValue('510');
  expect(listStoredResults(database)).toEqual([buildLabResult({ value: 510 })]);
});

test('correcting the marker keeps a unit that both markers have', async () => {
  await renderStoredResult();
  await selectOption('Marker', 'Free testosterone');
  expect(screen.getByLabelText('Unit, ng/dL')).toBeOnTheScreen();
});

test('Undo restores a deleted result', async () => {
  const { database } = await renderStoredResult();
  await pressControl('Delete result');
  await pressControl('Undo');
  expect(listStoredResults(database)).toEqual([buildLabResult()]);
});
