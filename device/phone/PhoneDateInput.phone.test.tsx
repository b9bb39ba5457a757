import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PhoneDateInput } from './PhoneDateInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker(onChange = jest.fn()) {
  render(
    <PhoneDateInput
      accessibilityLabel="Date"
      value="2027-07-16"
      initialDate="2027-07-20"
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByLabelText('Date, Jul 16, 2027'));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('the picker opens on the value in the local time zone', () => {
  expect(openPicker().value).toEqual(new Date(2027, 6, 16, 12));
});

test('a date picked late in the local day keeps its calendar date', () => {
  const onChange = jest.fn();
  openPicker(onChange).onValueChange({}, new Date(2027, 11, 31, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-12-31');
});
