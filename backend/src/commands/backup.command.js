import { typedPath } from '../config/paths.js';
import { describeStorage } from '../config/settings.js';
import { OperatorError } from '../http/errors.js';
import { POSTGRES_DUMP, backUp } from '../services/backup/backup.js';

const counted = ([noun, count]) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export default {
  name: 'backup',
  args: ['DIR'],
  usage: '[--allow-missing]',
  summary: 'Copy the database, photos, reels and regions into a new folder. The server can keep running.',
  options: { 'allow-missing': { type: 'boolean' } },
  async run({ settings }, [given], { 'allow-missing': allowMissing }) {
    const folder = typedPath(given);
    const { counts, bytes, missing } = await backUp(settings, folder, { allowMissing }).catch((error) => {
      throw error instanceof OperatorError || error.code
        ? new OperatorError(`The backup failed. ${error.message}`)
        : error;
    });
    console.log(`Backed up ${describeStorage(settings)} to ${folder}.`);
    console.log(`It holds ${Object.entries(counts).map(counted).join(', ')}, in ${(bytes / 1e6).toFixed(1)} MB.`);
    console.log(
      missing.length > 0
        ? ['It is not whole. These files are missing:', ...missing].join('\n  ')
        : 'Every photo and reel that the database names is there.',
    );
    console.log(
      settings.databaseUrl
        ? `To restore, load ${POSTGRES_DUMP} into an empty database with pg_restore --no-owner, and use a copy of the folder as DATA_DIR.`
        : 'To restore, use a copy of the folder as DATA_DIR.',
    );
  },
};
