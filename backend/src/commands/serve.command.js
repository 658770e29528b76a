import { existsSync } from 'node:fs';
import { GAZETTEER_FILE, typedPath } from '../config/paths.js';
import { publicServerWarnings } from '../config/settings.js';
import { OperatorError } from '../http/errors.js';
import { hasModerator } from '../models/users.js';
import { currentRegions } from '../regions/index.js';

function checkMapSource({ mapSource }) {
  if (!mapSource)
    console.log(
      'Streets are here only for regions that you add. To fetch them for every trip, set MAP_SOURCE: the README has the line.',
    );
  else if (!mapSource.includes('://') && !existsSync(mapSource))
    throw new OperatorError(`MAP_SOURCE names ${mapSource}, which does not exist.`);
}

export default {
  name: 'serve',
  usage: '[--demo] [--maps SOURCE]',
  summary: 'Serve the API and the web app (the default).',
  options: { demo: { type: 'boolean' }, maps: { type: 'string' } },
  environment: ({ maps }) => maps && { MAP_SOURCE: maps.includes('://') ? maps : typedPath(maps) },
  isServer: true,
  async run(server, _args, options) {
    if (!existsSync(GAZETTEER_FILE)) throw new OperatorError('Nothing is built yet. Run `npm run build` first.');
    for (const warning of publicServerWarnings(server.settings)) server.log.warn(warning);
    if (server.settings.isPublic && !(await hasModerator(server.db)))
      server.log.warn('There is no moderator, so nobody reviews reports. Make one with the command `moderator EMAIL`.');
    checkMapSource(server.settings);
    // Reading the regions logs any that are damaged.
    await currentRegions(server);
    // Loaded here, so that the other commands start without Express and the routes.
    const { serve } = await import('../../server.js');
    return serve(server, options);
  },
};
