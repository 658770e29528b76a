import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadFile } from '../src/services/download';

const mockDisk = new Set();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function () {
    return { name: 'cache', create() {} };
  },
  File: class {
    static downloadFileAsync = jest.fn();

    constructor(folder, name) {
      this.uri = `${folder.name}/${name}`;
    }

    get exists() {
      return mockDisk.has(this.uri);
    }

    delete() {
      mockDisk.delete(this.uri);
    }
  },
}));

const ZIP = { url: 'https://trips.example.org/api/exports/token', name: 'trips.zip', mimeType: 'application/zip' };

beforeEach(() => {
  mockDisk.clear();
  shareAsync.mockClear();
});

test('a download replaces the last one, and is handed to the share sheet', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file, options) => {
    if (file.exists && !options?.idempotent) throw new Error('DestinationAlreadyExists');
    mockDisk.add(file.uri);
  });
  await downloadFile(ZIP);
  await downloadFile(ZIP);
  expect(shareAsync).toHaveBeenNthCalledWith(2, 'cache/trips.zip', expect.objectContaining({ mimeType: ZIP.mimeType }));
});

test('a download that is cut off is removed and not shared', async () => {
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    mockDisk.add(file.uri);
    throw new Error('unexpected end of stream');
  });
  await expect(downloadFile(ZIP)).rejects.toThrow('end of stream');
  expect(mockDisk.size).toBe(0);
  expect(shareAsync).not.toHaveBeenCalled();
});
