import { linkIsFree } from '../api/linkTurns';

// About three seconds of a slow link, which is the longest that it gets in the user's way.
const PART_BYTES = 128_000;

/**
 * Downloads a large file in the background. `fetchPart(offset, length)` gives `{ bytes, size }`. The function that this
 * returns resolves to the whole file. After a failure, the next call goes on where the last one stopped.
 */
export function downloadInParts(fetchPart) {
  let file = null;
  let done = 0;
  return async (onProgress) => {
    while (!file || done < file.length) {
      await linkIsFree();
      const { bytes, size } = await fetchPart(done, PART_BYTES);
      // The server has another file now, and parts of the two must not be mixed.
      if (file && size !== file.length) [file, done] = [null, 0];
      else {
        (file ??= new Uint8Array(size)).set(bytes, done);
        done += bytes.length;
        onProgress(done / size);
      }
    }
    return file;
  };
}
