import { act, fireEvent, screen } from '@testing-library/react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet } from 'react-native';
import { DateField, PillChoice, SwitchRow, TextField, toast } from '../src/components';
import { ToastHost } from '../src/components/ui/Toast';
import { renderInApp } from './support/render';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

afterEach(() => jest.restoreAllMocks());

test('a password can be shown, and the keyboard leaves it as typed', () => {
  renderInApp(<TextField label="Password" secureTextEntry />);
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password').props).toMatchObject({
    secureTextEntry: false,
    autoCapitalize: 'none',
    autoCorrect: false,
  });
});

test.each([
  [false, [[true]]],
  [true, []],
])('a tap on a switch’s words works it, unless disabled (%s)', (disabled, calls) => {
  const onChange = jest.fn();
  renderInApp(<SwitchRow title="Private note" value={false} disabled={disabled} onChange={onChange} />);
  fireEvent.press(screen.getByText('Private note'));
  expect(onChange.mock.calls).toEqual(calls);
});

test('a chosen pill beyond the edge is scrolled to the middle', () => {
  const options = [1, 2, 3, 4, 5, 6].map((value) => ({ value, title: `Day ${value}` }));
  renderInApp(<PillChoice label="Day" options={options} value={6} />);
  const list = screen.UNSAFE_getByType(ScrollView);
  const lay = (element, layout) => fireEvent(element, 'layout', { nativeEvent: { layout } });
  lay(list, { x: 0, width: 320 });
  lay(screen.getByRole('radio', { name: 'Day 6' }), { x: 750, width: 140 });
  expect(list.instance.scrollTo).toHaveBeenLastCalledWith({ x: 660, animated: false });
});

test('a toast stands above the keyboard while it is open', () => {
  renderInApp(<ToastHost />);
  const lift = () => StyleSheet.flatten(screen.root.props.style).bottom;
  act(() => toast('Added to day 1'));
  const atRest = lift();
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(lift()).toBeGreaterThan(300);
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(lift()).toBe(atRest);
});

test('Android’s date picker opens on the field’s date, and gives back the day on the phone’s own calendar', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  renderInApp(<DateField label="First day" value="2030-06-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'First day, 1 Jun 2030' }));
  const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  expect(value).toEqual(new Date(2030, 5, 1, 12));
  onValueChange({}, new Date(2030, 5, 3, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2030-06-03');
});
