import { Platform, Share } from 'react-native';

/** Opens the share sheet. Resolves to whether the link was copied instead, which only a browser does. */
export async function shareLink({ title, url }) {
  // Android's sheet has no field for a link.
  await Share.share(Platform.select({ ios: { url }, default: { title, message: url } }));
  return false;
}
