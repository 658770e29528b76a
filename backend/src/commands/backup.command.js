import { typedPath } from '../config/paths.js';
import { describeDatabase } from '../config/settings.js';
import { OperatorError } from '../http/errors.js';
import { isSeeded } from '../models/seeds.js';
import { hasUsers } from '../models/users.js';
import { POSTGRES_DUMP, backUp } from '../services/backup.js';

export default {
  name: 'backup',
  args: ['DIR'],
  summary: 'Copy the database, photos, reels and regions into a new folder. The server can keep running.',
  async run({ db, settings }, [given]) {
    if (!(await hasUsers(db)) && !(await isSeeded(db, 'starterPlaces')))
      throw new OperatorError(
        `No server has used ${describeDatabase(settings)}. Give this command the server’s DATA_DIR and DATABASE_URL.`,
      );
    const folder = typedPath(given);
    const fileCount = await backUp(settings, folder).catch((error) => {
      throw error.code ? new OperatorError(`The backup failed: ${error.message}`) : error;
    });
    console.log(
      `Backed up ${describeDatabase(settings)} and ${fileCount} ${fileCount === 1 ? 'file' : 'files'} to ${folder}.`,
    );
    console.log(
      settings.databaseUrl
        ? `To restore, load ${POSTGRES_DUMP} into an empty database with pg_restore --no-owner, and use a copy of the folder as DATA_DIR.`
        : 'To restore, use a copy of the folder as DATA_DIR.',
    );
  },
};
