import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 16, 15, 30);
const SELECTED_DATE = new Date(2027, 0, 16, 18, 0);

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { mode: 'time', value: INITIAL_DATE, onChange: jest.fn() };
  render(<NativeDateTimePicker accessibilityLabel="Heure" {...props} />);
  return props;
}

test('the inline iOS picker reports the selected date', () => {
  const { onChange } = renderPicker('ios');

  fireEvent(screen.getByLabelText('Heure'), 'valueChange', {}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
});

test('the Android dialog opens on the current value, with a 24-hour clock', () => {
  renderPicker('android');

  fireEvent.press(screen.getByRole('button', { name: 'Heure, 15 h 30' }));

  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  expect(options).toMatchObject({ mode: 'time', value: INITIAL_DATE, is24Hour: true });
});

test('the Android dialog reports the selected date', () => {
  const { onChange } = renderPicker('android');
  fireEvent.press(screen.getByRole('button'));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
});
