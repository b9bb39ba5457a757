import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PickerField } from './PickerField';

jest.mock('./Icon', () => ({ Icon: () => null }));

const OPTIONS = [
  { value: 'm', label: 'Male' },
  { value: 'f', label: 'Female' },
];

function renderField(value: string | null) {
  const onChange = jest.fn();
  const props = { label: 'Sex', placeholder: 'Not recorded', options: OPTIONS, value, onChange };
  render(<PickerField {...props} />);
  return onChange;
}

function openPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: /^Sex, / }));
  return screen.UNSAFE_getByType(Picker);
}

test('only iOS hides its picker until the value is pressed', () => {
  renderField('m');
  expect(screen.UNSAFE_queryByType(Picker) === null).toBe(Platform.OS === 'ios');
});

test('choosing an option reports its value', () => {
  const onChange = renderField(null);
  fireEvent(openPicker(), 'valueChange', 'f', 2);
  expect(onChange.mock.calls).toEqual([['f']]);
});

test('choosing the placeholder reports null', () => {
  const onChange = renderField('m');
  fireEvent(openPicker(), 'valueChange', '', 0);
  expect(onChange.mock.calls).toEqual([[null]]);
});

test('a value that is not an option selects the placeholder', () => {
  renderField('bull');
  expect(openPicker().props.selectedValue).toBe('');
});
