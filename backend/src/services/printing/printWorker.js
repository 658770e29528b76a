import { wordingFor } from '../wording.js';
import { contentOf } from './content.js';
import { layOut } from './layout.js';
import { pageSizes } from './pageSizes.js';
import { fontFor } from './typefaces.js';

/** Does the slow loading while the main thread is still gathering what to print. */
export async function prepare({ language }) {
  await wordingFor(language);
  for (const bold of [false, true]) fontFor('Aa', { bold }).font.layout('Aa');
}

export async function print({ maps, ...request }) {
  const { options } = request;
  const wording = await wordingFor(options.language, options);
  return layOut(await contentOf(request, wording), maps, pageSizes(options), options.language);
}
