import { buildCompound, buildSchedule } from '@cadra/dev/testing/builders';
import { fillField, pressControl, renderApp, selectOption } from '@cadra/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { getDefaultRotationZones } from '@/core/compoundTemplates';
import { findCompound, listCompounds, saveCompound } from '@/db/compounds';
import { saveRow } from '@/db/rows';
import { schedules } from '@/db/schema';
import { updateSettings } from '@/db/settings';

const saveNewCompound = () => pressControl('Save without a schedule');
const storeCompound = (database) => saveCompound(database, buildCompound());

describe('a new compound', () => {
  const url = '/compounds/new';

  test('opens on the templates of the first-launch choice', async () => {
    await renderApp({
      url,
      prepare: (database) => updateSettings(database, { protocolType: 'hrt' }),
    });
    expect(await screen.findByRole('button', { name: 'Estradiol' })).toBeOnTheScreen();
  });

  test('takes its name, category, unit and zones from a template', async () => {
    const { database } = await renderApp({ url });
    await pressControl('TRT', 'radio');
    await pressControl('HCG');
    await saveNewCompound();
    expect(listCompounds(database)).toMatchObject([
      {
        name: 'HCG',
        category: 'trt',
        unit: 'iu',
        templateKey: 'hcg',
        rotationZones: getDefaultRotationZones('trt', 'iu'),
      },
    ]);
  });

  test('keeps its note when a template is chosen', async () => {
    await renderApp({ url });
    await fillField('Note', 'In the fridge');
    await pressControl('Semaglutide');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('In the fridge');
  });

  test('drops the template for a custom name', async () => {
    const { database } = await renderApp({ url: `${url}?template=semaglutide` });
    await pressControl('Custom');
    await fillField('Name', '  Liraglutide ');
    await saveNewCompound();
    expect(listCompounds(database)).toMatchObject([{ name: 'Liraglutide', templateKey: null }]);
  });

  test('ignores an unknown template', async () => {
    await renderApp({ url: `${url}?template=constructor` });
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  test("can change its template's unit", async () => {
    const { database } = await renderApp({ url: `${url}?template=semaglutide` });
    await selectOption('Unit', 'mL');
    await saveNewCompound();
    expect(listCompounds(database)).toMatchObject([{ unit: 'ml' }]);
  });

  test("takes its category's default zones", async () => {
    const { database } = await renderApp({
      url,
      prepare: (database) => updateSettings(database, { protocolType: 'hrt' }),
    });
    await fillField('Name', 'Vitamin B12');
    await selectOption('Category', 'Other');
    await saveNewCompound();
    expect(listCompounds(database)[0].rotationZones).toEqual(
      getDefaultRotationZones('other', 'mg'),
    );
  });

  test.each([
    ['   ', 'Fill this in.'],
    ['a'.repeat(81), 'Use 80 characters or fewer.'],
  ])('named %j gets a message at its field', async (name, message) => {
    await renderApp({ url });
    await fillField('Name', name);
    await saveNewCompound();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('points out a name that is in use', async () => {
    await renderApp({ url, prepare: storeCompound });
    await fillField('Name', 'tirzepatide ');
    expect(screen.getByText('You already have a compound with this name.')).toBeOnTheScreen();
  });

  test('saved without a schedule opens its screen', async () => {
    await renderApp({ url: `${url}?template=tb500` });
    await saveNewCompound();
    expect(await screen.findByRole('button', { name: 'Add schedule' })).toBeOnTheScreen();
  });
});

describe('a stored compound', () => {
  const url = '/compounds/compound/edit';

  test('can be renamed', async () => {
    const { database } = await renderApp({ url, prepare: storeCompound });
    await fillField('Name', 'Weekly shot');
    await pressControl('Save compound');
    expect(findCompound(database, 'compound')).toEqual(buildCompound({ name: 'Weekly shot' }));
  });

  test('can add a rotation zone', async () => {
    const { database } = await renderApp({ url, prepare: storeCompound });
    await pressControl('Left deltoid', 'checkbox');
    await pressControl('Save compound');
    expect(findCompound(database, 'compound').rotationZones).toContain('leftDeltoid');
  });

  test('with a schedule says why its unit is locked', async () => {
    await renderApp({
      url,
      prepare: (database) => {
        storeCompound(database);
        saveRow(database, schedules, buildSchedule());
      },
    });
    expect(await screen.findByText(/^The unit can’t change/)).toBeOnTheScreen();
  });
});
