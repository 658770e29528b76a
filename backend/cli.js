#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { commands } from './src/commands/index.js';
import { loadEnvFile } from './src/config/envFile.js';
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
