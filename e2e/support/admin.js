import { execFileSync } from 'node:child_process';

/** The path of the link that the operator's `reset-link` prints. */
export function resetPath(server, email) {
  const env = { ...process.env, ...server.env };
  const printed = execFileSync(process.execPath, ['backend/cli.js', 'reset-link', email], { env, encoding: 'utf8' });
  return /\/reset-password\/\S+/.exec(printed)[0];
}
