#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import dotenv from 'dotenv';
import { commands } from './src/commands/index.js';
import { describeStorage, readSettings } from './src/config/settings.js';
import { isStorageOutage } from './src/db/outages.js';
import { OperatorError } from './src/http/errors.js';
import { openServer } from './src/runtime.js';

const usageOf = ({ name, args = [], usage }) => [name, ...args, usage].filter(Boolean).join(' ');
const help = () =>
  ['Commands:', ...commands.map((command) => `  ${usageOf(command)}\n      ${command.summary}`)].join('\n');

function readCommandLine(given) {
  const words = given.length === 0 || given[0].startsWith('-') ? ['serve', ...given] : given;
  const command = commands.find(({ name }) => name.split(' ').every((word, i) => words[i] === word));
  if (!command) throw new OperatorError(`There is no command "${words.join(' ')}".\n\n${help()}`);
  try {
    const { positionals, values } = parseArgs({
      args: words.slice(command.name.split(' ').length),
      options: command.options,
      allowPositionals: true,
    });
    if (positionals.length !== (command.args?.length ?? 0)) throw new Error('Wrong number of arguments.');
    return { command, positionals, values };
  } catch (error) {
    throw new OperatorError(`${error.message}\nUsage: ${usageOf(command)}`);
  }
}

/** Adds the settings in `.env` to the environment, in whichever encoding the file was saved. PowerShell writes UTF-16. */
async function loadEnvFile() {
  const file = path.resolve('.env');
  if (!existsSync(file)) return;
  const { decodeText } = await import('../domain/decodeText.js');
  const text = decodeText(readFileSync(file));
  // Settings that were silently skipped would leave a public server with a private one's defaults.
  if (text.includes('\0') || (/^\s*[^\s#]/m.test(text) && Object.keys(dotenv.parse(text)).length === 0))
    throw new OperatorError(`${file} cannot be read. Save it as UTF-8, with one NAME=value on each line.`);
  dotenv.populate(process.env, dotenv.parse(text));
}

async function main(words) {
  if (words.some((word) => word === '--help' || word === '-h') || words[0] === 'help') return console.log(help());
  const { command, positionals, values } = readCommandLine(words);
  await loadEnvFile();
  const settings = readSettings({ ...process.env, ...command.environment?.(values) });
  const server = await openServer(settings, { servedOnly: !command.isServer });
  // On standard error for a command, whose own output a script may be reading.
  console[command.isServer ? 'log' : 'error'](`Using ${describeStorage(settings)}.`);
  try {
    await command.run(server, positionals, values);
  } catch (error) {
    await server.close();
    throw error;
  }
  return command.isServer || server.close();
}

await main(process.argv.slice(2)).catch((error) => {
  // A system call's message names the file and the cause, so its stack adds nothing.
  console.error(error instanceof OperatorError || error.syscall || isStorageOutage(error) ? error.message : error);
  process.exitCode = 1;
});
