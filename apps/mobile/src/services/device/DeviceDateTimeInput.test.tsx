import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';

test.each([
  ['date', '2027-01-11', 'Due, Mon, Jan 11, 2027', '2027-03-14'],
  ['time', '16:00', 'Due, 4:00 p.m.', '23:30'],
])('a %s is shown and returned as the local clock reads', (mode, value, name, expected) => {
  const onChange = jest.fn();
  render(<DeviceDateTimeInput mode={mode} label="Due" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name }));

  const isIos = Platform.OS === 'ios';
  const picker = isIos
    ? screen.UNSAFE_getByType('DateTimePicker').props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  act(() => picker.onValueChange({}, new Date(2027, 2, 14, 23, 30)));
  if (isIos) fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([[expected]]);
});
