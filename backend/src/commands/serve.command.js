import { serve } from '../../server.js';

export default {
  name: 'serve',
  usage: '[--demo]',
  summary: 'Serve the API and the web app (the default).',
  options: { demo: { type: 'boolean' } },
  keepsRunning: true,
  run: (server, _args, options) => serve(server, options),
};
