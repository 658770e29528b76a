/** Imports the starter extract of Helsinki on a server's first run. */
export async function seedStarterRegion(_server) {}
