// A joined graph holds the roads of several regions and the main roads between them. Each is a read-only folder in
// `DATA_DIR/regions/.joined`, with a list of the region versions that it was built from.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { perServer } from '../../runtime.js';
import { regionsFolder, unlessMissing } from '../catalog.js';

export const MEMBERS_FILE = 'members.json';

export const joinedFolder = (server) => path.join(regionsFolder(server), '.joined');

export const memberIdOf = ({ name, version }) => `${name}@${version}`;

/** A graph whose list is damaged has no members, so it is never used and the next import clears it away. */
function readMembers(folder) {
  try {
    return new Set(JSON.parse(readFileSync(path.join(folder, MEMBERS_FILE))));
  } catch {
    return new Set();
  }
}

const lastSeen = perServer(() => ({ fingerprint: '', graphs: [] }));

/** Each graph's `folder`, and those of `regions` that are its `members`. The newest comes first. */
export function joinedGraphs(server, regions) {
  const seen = lastSeen(server);
  const entries = unlessMissing(() => readdirSync(joinedFolder(server)), []);
  const fingerprint = entries.sort().reverse().join();
  if (fingerprint !== seen.fingerprint) {
    const folders = entries.map((entry) => path.join(joinedFolder(server), entry));
    Object.assign(seen, { fingerprint, graphs: folders.map((folder) => ({ folder, ids: readMembers(folder) })) });
  }
  return seen.graphs.map(({ folder, ids }) => ({ folder, members: regions.filter((one) => ids.has(memberIdOf(one))) }));
}
