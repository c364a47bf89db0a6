import { fireEvent, render, screen } from '@testing-library/react-native';
import { DropdownField } from './Dropdown';

const OPTIONS = [
  { value: 'estradiol', label: 'Estradiol' },
  { value: 'insulin', label: 'Insulin' },
];

async function openDropdown() {
  const onChange = jest.fn();
  render(
    <DropdownField
      label="Marker"
      searchPlaceholder="Search"
      options={OPTIONS}
      value="insulin"
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Marker, Insulin', expanded: false }));
  await screen.findByRole('radio', { name: 'Estradiol' });
  return onChange;
}

test('the current option is the checked one', async () => {
  await openDropdown();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Insulin');
});

test('choosing an option reports it once and closes the list', async () => {
  const onChange = await openDropdown();

  fireEvent.press(screen.getByRole('radio', { name: 'Estradiol' }));

  expect(onChange.mock.calls).toEqual([['estradiol']]);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the search ignores case and surrounding spaces', async () => {
  await openDropdown();

  fireEvent.changeText(screen.getByLabelText('Search'), ' ESTRA');

  expect(screen.getByRole('radio')).toHaveTextContent('Estradiol');
});
