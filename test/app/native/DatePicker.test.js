import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DatePicker } from '../../../src/native/views/DatePicker.js';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const picker = props => (
  <SafeAreaInsetsContext value={{ bottom: 0 }}>
    <DatePicker label="Born" doneLabel="Done" cancelLabel="Cancel" {...props} />
  </SafeAreaInsetsContext>
);

test('on iOS the turned day is picked only at Done', () => {
  const onPick = jest.fn();
  render(picker({ value: '1990-02-03', onPick }));

  const wheels = screen.UNSAFE_getByProps({ displayIOS: 'spinner' });
  fireEvent(wheels, 'change', { nativeEvent: { timestamp: +new Date(1956, 11, 31, 23, 50) } });
  expect(onPick).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Done'));
  expect(onPick).toHaveBeenCalledWith('1956-12-31');
});

test('on Android the dialog opens once, keeps to its limits, and is silent once gone', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const dismiss = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  const props = { mode: 'time', value: '10:30', min: '09:00', onDismiss: jest.fn() };
  const onPick = jest.fn();

  render(picker(props));
  screen.rerender(picker({ ...props, onPick }));
  expect(open).toHaveBeenCalledTimes(1);

  const [dialog] = open.mock.lastCall;
  dialog.onValueChange({}, new Date(2000, 0, 1, 17, 5));
  dialog.onValueChange({}, new Date(2000, 0, 1, 7, 0));
  expect(onPick.mock.calls).toEqual([['17:05'], ['09:00']]);

  screen.unmount();
  dialog.onDismiss();
  expect(dismiss).toHaveBeenCalledWith('time');
  expect(props.onDismiss).not.toHaveBeenCalled();
});
