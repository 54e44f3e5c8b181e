import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';
import { pressButton, renderWithProviders } from '../../test/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the platform's picker. */
async function openPicker(onChange) {
  await renderWithProviders(<TimePicker label="Opens" time="09:30" onChange={onChange} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  await pressButton('Opens, 9:30');
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('starts at the given local time', async () => {
  const { value } = await openPicker();

  expect([value.getHours(), value.getMinutes()]).toEqual([9, 30]);
});

it('reports the picked time as HH:MM', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(onChange);

  onValueChange({}, new Date(2027, 2, 10, 17, 5));

  expect(onChange).toHaveBeenCalledWith('17:05');
});
