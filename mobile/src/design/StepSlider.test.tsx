import { fireEvent, render, screen } from '@testing-library/react-native';
import { StepSlider } from './StepSlider';

function renderSlider(value) {
  const onChange = jest.fn();
  render(
    <StepSlider
      accessibilityLabel="Energy"
      valueText="Good"
      value={value}
      min={1}
      max={5}
      onChange={onChange}
    />,
  );
  return onChange;
}

const getSlider = () => screen.getByRole('adjustable', { name: 'Energy' });
const performAction = (actionName) =>
  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });

test('a screen reader gets the value text', () => {
  renderSlider(4);
  expect(getSlider()).toHaveAccessibilityValue({ text: 'Good' });
});

test.each([
  ['increment', 4],
  ['decrement', 2],
])('the %s action moves one step', (actionName, expectedValue) => {
  const onChange = renderSlider(3);
  performAction(actionName);
  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});

test.each([
  ['increment', 5],
  ['decrement', 1],
])('the %s action stops at %d', (actionName, value) => {
  const onChange = renderSlider(value);
  performAction(actionName);
  expect(onChange).not.toHaveBeenCalled();
});
