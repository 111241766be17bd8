import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { deviceDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const REQUEST = { date: '1955-01-01', minimumDate: '1900-01-01', maximumDate: '2027-01-11' };

/** Opens the platform's picker, and returns the native options and the date that it will report. */
function openPicker() {
  if (deviceDatePicker.kind === 'dialog') {
    const pickedDate = deviceDatePicker.pickDate(REQUEST);
    return { options: DateTimePickerAndroid.open.mock.lastCall[0], pickedDate };
  }
  const pickedDate = new Promise((resolve) => {
    render(<deviceDatePicker.View {...REQUEST} onChange={resolve} />);
  });
  return { options: screen.root.props, pickedDate };
}

it('allows dates from 1900', () => {
  expect(openPicker().options.minimumDate).toEqual(new Date(1900, 0, 1));
});

it('allows the whole of the last day', () => {
  expect(openPicker().options.maximumDate).toEqual(new Date(2027, 0, 11, 23, 59, 59));
});

it('reports a date in 1948 picked just after local midnight as that date', async () => {
  const { options, pickedDate } = openPicker();
  options.onValueChange({}, new Date(1948, 10, 2, 0, 5));
  expect(await pickedDate).toBe('1948-11-02');
});
