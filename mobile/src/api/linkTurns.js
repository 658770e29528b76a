// On a slow link, saving for later would take the bandwidth of whatever the user is waiting to see, so it waits its turn.
const awaited = new Set();

/** Marks a download that the user is waiting for, and gives it back. */
export function userWaitsFor(download) {
  const ended = download.catch(() => null).then(() => awaited.delete(ended));
  awaited.add(ended);
  return download;
}

/** Resolves once the user is waiting for no download. Background saving awaits this before each small step. */
export async function linkIsFree() {
  while (awaited.size > 0) await Promise.all(awaited);
}
