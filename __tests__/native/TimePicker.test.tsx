import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidTimePicker, IosTimePicker } from '../../src/native/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));

const props = {
  minuteOfDay: 22 * 60 + 30,
  colorScheme: 'dark',
  onChange: jest.fn(),
  onClose: jest.fn(),
};
const selectedDate = new Date(2026, 0, 15, 7, 5);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  function openDialog() {
    render(<AndroidTimePicker {...props} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it("opens the dialog at the given time in the phone's format", () => {
    const dialog = openDialog();

    expect(dialog).toMatchObject({ mode: 'time', is24Hour: true });
    expect(dialog.value.toTimeString()).toMatch(/^22:30/);
  });

  it('reports the confirmed time and closes', () => {
    openDialog().onValueChange({}, selectedDate);

    expect(props.onChange).toHaveBeenCalledWith(7 * 60 + 5);
    expect(props.onClose).toHaveBeenCalled();
  });

  it('closes without a change when the dialog is cancelled', () => {
    openDialog().onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  it('does not reset the dialog on a new render', () => {
    openDialog();

    screen.rerender(<AndroidTimePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    openDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    render(<IosTimePicker {...props} />);
  });

  it("shows the given time in the app's theme", () => {
    expect(screen.root.props).toMatchObject({
      mode: 'time',
      themeVariant: 'dark',
    });
    expect(screen.root.props.value.toTimeString()).toMatch(/^22:30/);
  });

  it('reports the selected time', () => {
    screen.root.props.onValueChange({}, selectedDate);

    expect(props.onChange).toHaveBeenCalledWith(7 * 60 + 5);
  });
});
