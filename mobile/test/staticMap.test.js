import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MapCover } from '../src/components/trips/MapCover';
import { renderInApp } from './support/render';

jest.mock('../src/map/tileCache', () => ({ deviceTiles: { best: async () => undefined } }));
jest.mock('../src/services/worldMap', () => ({ readWorldMap: () => Promise.reject(new Error('No map')) }));

test('a cover draws its pins on a phone that has no tile to put them on', async () => {
  const pins = [
    [41.8986, 12.4769, 'activity'],
    [41.8925, 12.4853, 'restaurant'],
  ];
  await renderInApp(<MapCover pins={pins} />);
  const cover = screen.getByTestId('static-map', { includeHiddenElements: true });
  await fireEvent(cover, 'layout', { nativeEvent: { layout: { width: 358, height: 148 } } });
  await waitFor(() => expect(JSON.stringify(screen.toJSON()).match(/"RNSVGCircle"/g)).toHaveLength(2));
});
