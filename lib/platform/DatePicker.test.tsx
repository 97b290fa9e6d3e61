import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = new Date(1980, 0, 1);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('a render with new callbacks does not open the Android dialog again', () => {
  render(<DatePicker value={VALUE} onChange={jest.fn()} onClose={jest.fn()} />);

  screen.rerender(<DatePicker value={VALUE} onChange={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('confirming the Android dialog reports the date and closes the picker', () => {
  const onChange = jest.fn();
  const onClose = jest.fn();
  const selectedDate = new Date(1975, 4, 20);
  render(<DatePicker value={VALUE} onChange={onChange} onClose={onClose} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
  expect(onClose).toHaveBeenCalled();
});
