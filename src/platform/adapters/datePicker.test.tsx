import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildPicker(onChange = jest.fn()) {
  const value = new Date(2027, 0, 12);
  return (
    <DatePicker mode="date" label="Due" value={value} onChange={onChange} onClose={jest.fn()} />
  );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  openDialog.mockClear();
});

test('a render does not reopen the Android dialog', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the date chosen on Android goes to the latest onChange', () => {
  const onChange = jest.fn();
  const date = new Date(2027, 0, 20);
  render(buildPicker());
  screen.rerender(buildPicker(onChange));

  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  openDialog.mock.lastCall![0].onValueChange!({ nativeEvent }, date);

  expect(onChange.mock.calls).toEqual([[date]]);
});
