import accounts from './accounts.command.js';
import backup from './backup.command.js';
import events from './events.command.js';
import imports from './imports.command.js';
import region from './region.command.js';
import serve from './serve.command.js';

/** Every command, as `{ name, args?, usage?, options?, summary, run(server, args, options) }`, in the order of the help. */
export const commands = [accounts, backup, events, imports, region, serve].flat();
