import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { notFound } from '../http/errors.js';

/** Phones open invite links in the app only if the site names the app's signer, which only the operator knows. */
const proofOfApp = (name) => ({
  method: 'get',
  path: `/.well-known/${name}`,
  page: true,
  raw: true,
  auth: 'none',
  summary: `The operator's DATA_DIR/well-known/${name}, which lets invite links open the installed app.`,
  async handler({ server, res }) {
    const proof = await readFile(path.join(server.settings.dataDir, 'well-known', name)).catch((error) => {
      throw error.code === 'ENOENT' ? notFound('page') : error;
    });
    res.type('json').send(proof);
  },
});

export default ['assetlinks.json', 'apple-app-site-association'].map(proofOfApp);
