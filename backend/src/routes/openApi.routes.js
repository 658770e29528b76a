import { loadRoutes } from '../app.js';
import { describeApi } from '../http/openApi.js';

let document;

export default [
  {
    method: 'get',
    path: '/openapi.json',
    summary: 'This API’s reference, generated from its schemas.',
    auth: 'none',
    raw: true,
    async handler({ res }) {
      document ??= JSON.stringify(describeApi(await loadRoutes()));
      res.type('json').send(document);
    },
  },
];
