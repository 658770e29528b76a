import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { StopBooking } from '../src/screens/trips/StopBooking';
import { changedFields, inputOf, valuesOf } from '../src/screens/trips/stopForm/values';
import { stopTypeOptions } from '../src/components';
import { renderInApp } from './support/render';

const hotel = { id: 'hotel', dayId: 'first', type: 'lodging', title: 'Albergo' };

test('a stop cached before stays existed sends only what was edited', () => {
  const before = valuesOf(hotel);
  expect(changedFields(before, { ...before, dayId: 'second' })).toEqual(['dayId']);
});

test('what was typed for a stay is not saved with another type', () => {
  const before = valuesOf({ ...hotel, checkOutDate: '2030-06-03', hasBreakfast: true });
  const after = { ...before, type: 'restaurant', seat: '12A' };
  expect(inputOf(after)).not.toHaveProperty('checkOutDate');
  expect(changedFields(before, after)).toEqual(['type']);
});

test('a place is never offered the type of a journey', () => {
  expect(stopTypeOptions().map(({ value }) => value)).not.toContain('transport');
});

test('a stay’s sheet dials its own number', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderInApp(<StopBooking stop={{ ...hotel, phone: '+39 06 555 0142' }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Call Albergo' }));
  await waitFor(() => expect(open).toHaveBeenCalledWith('tel:+39065550142'));
});
