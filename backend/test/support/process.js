import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Runs a script until it prints the address that it is "ready at". */
export async function spawnListener(args, env, { command = process.execPath, cwd } = {}) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, DATABASE_URL: '', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const ready = /ready at (\S+)\n/.exec(output);
      if (ready) resolve(ready[1]);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}:\n${output}`)), reject);
  });
  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The real command in its own process. */
export const spawnServer = (env, args = []) => spawnListener([CLI, 'serve', ...args], env);
