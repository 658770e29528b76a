import { Linking, Platform } from 'react-native';
import { typedVenue } from '../../domain/geo/pastedText.js';
import { openInMapsApp, searchMapsApp } from '../src/services/otherApps';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'maps:?q=Via%20Roma%201%20%26%202', 'maps:?q=gluten%20free&sll=0,12.5'],
  ['android', 'geo:0,0?q=Via%20Roma%201%20%26%202', 'geo:0,12.5?q=gluten%20free'],
])('on %s the maps app searches for an address with no pin, and for food near a point', async (os, address, food) => {
  jest.replaceProperty(Platform, 'OS', os);
  await openInMapsApp({ lat: null, lng: null, address: 'Via Roma 1 & 2' }, 'Aunt Mo');
  expect(Linking.openURL).toHaveBeenLastCalledWith(address);
  await searchMapsApp('gluten free', { lat: 0, lng: 12.5 });
  expect(Linking.openURL).toHaveBeenLastCalledWith(food);
});

test('the phone reads a pasted link by itself, so that one can be added with no connection', () => {
  const link = 'https://maps.apple.com/place?coordinate=41.8902,12.4922&name=Caff%C3%A8+Mo';
  expect(typedVenue(link)).toEqual({ name: 'Caffè Mo', address: '', link, lat: 41.8902, lng: 12.4922 });
});
