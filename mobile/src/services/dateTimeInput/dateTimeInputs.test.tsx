import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { AndroidDateTimeInput } from './AndroidDateTimeInput';
import { IosDateTimeInput } from './IosDateTimeInput';

const INITIAL_VALUE = new Date(2027, 0, 11, 8, 0);
const PICKED_DATE = new Date(2027, 0, 9, 8, 0);
const PICKED_DATE_TIME = new Date(2027, 0, 9, 21, 15);

function buildProps(mode: string) {
  return {
    mode,
    value: INITIAL_VALUE,
    accessibilityLabel: 'When',
    uses24HourClock: true,
    accentColor: '#2450DB',
    onChange: jest.fn(),
    onClose: jest.fn(),
    renderSheet: (picker) => <View>{picker}</View>,
  };
}

describe('on iOS', () => {
  it('reports a picked value and stays open', () => {
    const props = buildProps('datetime');
    render(<IosDateTimeInput {...props} />);

    fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE_TIME.getTime() },
    });

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE_TIME);
    expect(props.onClose).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
  const getDialog = () => open.mock.lastCall[0];
  const pickValue = (value: Date) => act(() => getDialog().onValueChange({}, value));

  function renderInput(mode: string) {
    const props = buildProps(mode);
    render(<AndroidDateTimeInput {...props} />);
    return props;
  }

  beforeEach(() => jest.clearAllMocks());

  it.each(['date', 'time'])('closes after the one %s dialog', (mode) => {
    const { onChange, onClose } = renderInput(mode);

    pickValue(PICKED_DATE_TIME);

    expect(open.mock.calls).toEqual([[expect.objectContaining({ mode })]]);
    expect(onChange).toHaveBeenCalledWith(PICKED_DATE_TIME);
    expect(onClose).toHaveBeenCalled();
  });

  it('asks for the time on the picked date', () => {
    const { onChange } = renderInput('datetime');

    pickValue(PICKED_DATE);
    expect(getDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE, is24Hour: true });
    pickValue(PICKED_DATE_TIME);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  it('changes nothing when the time dialog is cancelled', () => {
    const { onChange, onClose } = renderInput('datetime');

    pickValue(PICKED_DATE);
    getDialog().onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalled();
  });

  it('does not open a second dialog when it renders again', () => {
    renderInput('date');

    screen.rerender(<AndroidDateTimeInput {...buildProps('date')} />);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('dismisses its dialog when it unmounts', () => {
    renderInput('date');

    screen.unmount();

    expect(dismiss).toHaveBeenCalledWith('date');
  });
});
