import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's best is about a tenth smaller than its level 9 and ten times as slow, so only the first load gets it.
const [BEST, QUICK] = [11, 9];

/** Puts a .br and a .gz beside each script of a web build, for backend/src/middleware/webApp.js to send. */
export async function compressScripts(build) {
  const page = readFileSync(path.join(build, 'index.html'), 'utf8');
  const folder = path.join(build, '_expo');
  const scripts = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.js'));
  await Promise.all(
    scripts.map(async (script) => {
      const file = path.join(folder, script);
      const code = readFileSync(file);
      const params = { [constants.BROTLI_PARAM_QUALITY]: page.includes(path.basename(file)) ? BEST : QUICK };
      writeFileSync(`${file}.br`, await promisify(brotliCompress)(code, { params }));
      writeFileSync(`${file}.gz`, await promisify(gzip)(code, { level: constants.Z_BEST_COMPRESSION }));
    }),
  );
}
