import path from 'node:path';
import { OperatorError } from '../http/errors.js';
import { POSTGRES_DUMP, backUp } from '../services/backup.js';

export default {
  name: 'backup',
  args: ['DIR'],
  summary: 'Copy the database, photos, reels and regions into a new folder. The server can keep running.',
  async run({ settings }, [given]) {
    // npm runs scripts from the package's folder, and keeps the caller's in INIT_CWD.
    const folder = path.resolve(process.env.INIT_CWD ?? '.', given);
    const fileCount = await backUp(settings, folder).catch((error) => {
      throw error.code ? new OperatorError(`The backup failed: ${error.message}`) : error;
    });
    console.log(`Backed up the database and ${fileCount} ${fileCount === 1 ? 'file' : 'files'} to ${folder}.`);
    console.log(
      settings.databaseUrl
        ? `To restore, load ${POSTGRES_DUMP} into an empty database with pg_restore --no-owner, and use a copy of the folder as DATA_DIR.`
        : 'To restore, use a copy of the folder as DATA_DIR.',
    );
  },
};
