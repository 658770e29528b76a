/** Adds content that is marked as a sample, for `--demo`. */
export async function seedSamples(_server) {}
