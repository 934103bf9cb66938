import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns what the platform's picker receives. */
function openPicker(props) {
  render(<DateTimeInput label="When" onChange={jest.fn()} {...props} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('When').props;
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the picker opens on the stored date', () => {
  expect(openPicker({ mode: 'date', value: '2027-07-01' }).value.toDateString()).toBe('Thu Jul 01 2027');
});

test.each([
  ['date', '2027-03-10', '2027-07-02'],
  ['time', '09:00', '00:30'],
])('a picked %s is read in local time, not UTC', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  openPicker({ mode, value, onChange }).onValueChange({}, new Date('2027-07-02T00:30:00+01:00'));
  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
