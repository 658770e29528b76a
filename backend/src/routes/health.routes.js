import { isSeeded } from '../models/seeds.js';

export default [
  {
    method: 'get',
    path: '/health',
    summary: '200 once the server is ready and its database answers.',
    auth: 'none',
    async handler({ db }) {
      await isSeeded(db, 'starterPlaces');
      return { status: 'ok' };
    },
  },
];
