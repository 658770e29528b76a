// On the web this library is large, and one that two screens import would be part of the first load.
export const captureImage = async (ref, options) =>
  (await import('react-native-view-shot')).captureRef(ref, { ...options, format: 'png' });
