import { act, screen, waitFor } from '@testing-library/react-native';
import { fetchCoverage, fetchTile } from '../src/api/tiles';
import { MapView } from '../src/map/MapView';
import { renderInApp } from './support/render';

const mockSent = [];
const mockFiles = new Map();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: (text) => mockSent.push(JSON.parse(text)) }));
      return <View testID="web-view" {...props} />;
    },
  };
});
jest.mock('../src/api/tiles');
jest.mock('../generated/world.pmtiles', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'world' }) }) },
}));
jest.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.name = parts.at(-1);
    }
    get exists() {
      return mockFiles.has(this.name);
    }
    bytes = async () => mockFiles.get(this.name);
    create = () => mockFiles.set(this.name, new Uint8Array());
    write = (bytes) => mockFiles.set(this.name, bytes);
    open() {
      const bytes = mockFiles.get(this.name);
      const handle = {
        offset: 0,
        readBytes: (length) => bytes.slice(handle.offset, handle.offset + length),
        close() {},
      };
      return handle;
    }
  }
  class Directory {
    create() {}
    list = () => [...mockFiles.keys()].map((name) => new File(name));
  }
  return { File, Directory, Paths: {}, FileMode: {} };
});

const DELI = { id: 'a', lat: 0, lng: 12.5, type: 'restaurant', label: 1, title: 'Mo\'s "GF" <b>Deli</b>\n</script>' };

const webView = () => screen.getByTestId('web-view');
const pageSays = (message) => act(() => webView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const base64 = (bytes) => Buffer.from(bytes).toString('base64');

beforeEach(() => (mockSent.length = 0));

test('the page is given its pins once it is ready, as data and without their notes', async () => {
  renderInApp(
    <MapView
      pins={[
        { ...DELI, note: 'Private' },
        { id: 'b', lat: null, lng: null, title: 'No pin' },
      ]}
    />,
  );
  expect(mockSent).toEqual([]);
  expect(webView().props.source.html).not.toContain('Deli<');

  await pageSays({ type: 'ready' });
  expect(mockSent).toHaveLength(1);
  expect(mockSent[0].state.pins).toEqual([DELI]);
});

test('a page that the system ended is started again and told everything again', async () => {
  renderInApp(<MapView pins={[DELI]} selectedId="a" />);
  await pageSays({ type: 'ready' });
  act(() => webView().props.onContentProcessDidTerminate());
  await pageSays({ type: 'ready' });
  expect(mockSent.map(({ state }) => state.selectedId)).toEqual(['a', 'a']);
});

test('taps and moves reach the screen, and the page cannot be left', async () => {
  const handlers = { onPinPress: jest.fn(), onMapPress: jest.fn(), onViewChange: jest.fn() };
  const view = { lat: 1, lng: 2, radiusM: 300, byUser: true };
  renderInApp(<MapView {...handlers} />);
  await pageSays({ type: 'pinPress', id: 'a' });
  await pageSays({ type: 'mapPress', point: { lat: 1, lng: 2 } });
  await pageSays({ type: 'viewChange', view });

  expect(handlers.onPinPress).toHaveBeenCalledWith('a');
  expect(handlers.onMapPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  expect(handlers.onViewChange).toHaveBeenCalledWith(view);
  expect(webView().props.onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test('the world map is read from the bundled file, and a failed read is answered too', async () => {
  renderInApp(<MapView />);
  await pageSays({ type: 'world', requestId: 1, offset: 1, length: 2 });
  mockFiles.set('world', Uint8Array.of(0, 255, 128, 3));
  await pageSays({ type: 'world', requestId: 2, offset: 1, length: 2 });
  expect(mockSent).toEqual([
    { type: 'answer', requestId: 1, answer: null },
    { type: 'answer', requestId: 2, answer: base64([255, 128]) },
  ]);
});

test('a street tile is fetched once, kept as a file, and read from there', async () => {
  const tile = { z: 15, x: 18654, y: 9484 };
  const bytes = Uint8Array.from({ length: 20_000 }, (_, i) => i);
  fetchCoverage.mockResolvedValue({ version: 'v1', boxes: [], stamps: [], worldStamp: 1 });
  fetchTile.mockResolvedValue(bytes);
  renderInApp(<MapView />);

  await pageSays({ type: 'tile', requestId: 1, tile });
  await waitFor(() => expect([...mockFiles.values()]).toContain(bytes));
  await pageSays({ type: 'tile', requestId: 2, tile });
  expect(mockSent.map(({ answer }) => answer)).toEqual(Array(2).fill({ tile, data: base64(bytes) }));
  expect(fetchTile).toHaveBeenCalledTimes(1);
});
