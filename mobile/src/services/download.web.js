/** Hands the address to the browser, which saves it to disk and shows its progress. */
export async function downloadFile({ url, name }) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
