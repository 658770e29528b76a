import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { PillChoice, SwitchRow, TextField } from '../src/components';
import { renderInApp } from './support/render';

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
