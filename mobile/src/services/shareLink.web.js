import { setStringAsync } from 'expo-clipboard';

export async function shareLink({ title, url }) {
  if (!navigator.share) return setStringAsync(url);
  // Closing the sheet rejects, and is not a failure.
  await navigator.share({ title, url }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  return false;
}
