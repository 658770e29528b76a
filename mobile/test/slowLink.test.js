import axios from 'axios';
import { userWaitsFor } from '../src/api/linkTurns';
import { fetchTile } from '../src/api/tiles';
import { downloadInParts } from '../src/map/downloadInParts';

const fileOf = (size, seed) => Uint8Array.from({ length: size }, (_, i) => (i * seed) % 251);
const isSame = (a, b) => Buffer.compare(a, b) === 0;

function serverWith(file) {
  const server = { file, offsets: [], failsFrom: Infinity };
  async function fetchPart(offset, length) {
    if (offset >= server.failsFrom) throw new Error('No signal');
    server.offsets.push(offset);
    return { bytes: server.file.subarray(offset, offset + length), size: server.file.length };
  }
  const download = downloadInParts(fetchPart);
  return { server, download: () => download(() => {}) };
}

afterEach(() => jest.useRealTimers());

test('a large download that is cut goes on where it stopped', async () => {
  const { server, download } = serverWith(fileOf(500_000, 3));
  server.failsFrom = 200_000;
  await expect(download()).rejects.toThrow('No signal');
  server.failsFrom = Infinity;
  expect(isSame(await download(), server.file)).toBe(true);
  expect(server.offsets).toEqual([0, 128_000, 256_000, 384_000]);
});

test('it starts again if the server’s file was replaced meanwhile', async () => {
  const { server, download } = serverWith(fileOf(500_000, 3));
  server.failsFrom = 200_000;
  await expect(download()).rejects.toThrow('No signal');
  Object.assign(server, { file: fileOf(400_000, 7), failsFrom: Infinity });
  expect(isSame(await download(), server.file)).toBe(true);
});

test('it holds back until what the user waits for has arrived or failed', async () => {
  const { server, download } = serverWith(fileOf(1000, 3));
  let fail;
  userWaitsFor(new Promise((_resolve, reject) => (fail = reject)));
  const done = download();
  await new Promise((resolve) => setTimeout(resolve));
  expect(server.offsets).toEqual([]);
  fail(new Error('No signal'));
  expect(isSame(await done, server.file)).toBe(true);
});

test('a tile may take as long as it keeps arriving, and is given up after a silence', async () => {
  jest.useFakeTimers();
  let request;
  jest.spyOn(axios, 'get').mockImplementation((_url, options) => {
    request = options;
    return new Promise((_resolve, reject) => options.signal.addEventListener('abort', () => reject(new Error('Cut'))));
  });
  const tile = fetchTile({ z: 15, x: 1, y: 1 });
  for (let i = 0; i < 5; i++) {
    jest.advanceTimersByTime(6000);
    request.onDownloadProgress();
  }
  expect(request.signal.aborted).toBe(false);
  jest.advanceTimersByTime(8000);
  await expect(tile).rejects.toThrow('Cut');
});
