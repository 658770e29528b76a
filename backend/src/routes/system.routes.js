import * as system from '../controllers/system.controller.js';
import { get, post } from '../http/serveRoute.js';

// Phones open invite links in the app only if the site names the app's signer, which only the operator knows.
const appLinkFile = (name) =>
  get(`/.well-known/${name}`, system.sendWellKnownFile(name), {
    page: true,
    raw: true,
    auth: 'none',
    summary: `The operator's DATA_DIR/well-known/${name}, which lets invite links open the installed app.`,
  });

export default [
  get('/health', system.health, {
    summary: '200 once the server is ready and its database answers.',
    auth: 'none',
  }),
  get('/openapi.json', system.sendOpenApi, {
    summary: 'This API’s reference, generated from its schemas.',
    auth: 'none',
    raw: true,
  }),
  appLinkFile('assetlinks.json'),
  appLinkFile('apple-app-site-association'),
  post('/requests/:key/settle', system.settle, {
    summary:
      'What became of the write with this Idempotency-Key. Gives `saved` and its `reply`. One that was not saved never will be.',
    // Someone at their storage limit must still be able to learn what became of a deletion.
    removes: true,
  }),
];
