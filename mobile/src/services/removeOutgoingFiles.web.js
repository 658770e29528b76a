/** A browser's downloads leave no copy with the app. */
export async function removeOutgoingFiles() {}
