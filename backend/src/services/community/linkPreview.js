import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { cardOf } from '../../../../domain/community/card.js';
import { WEB_DIR } from '../../config/paths.js';
import { PREVIEW_SIZE, previewImageLink } from './previewImage.js';

const SITE_NAME = 'Gluten Free Trip Planner';
const AND_LIST = new Intl.ListFormat('en-GB');

// A server that runs without the web build still gives chat apps their preview.
const BARE_PAGE = '<!doctype html><html lang="en"><head><meta charset="utf-8"></head><body></body></html>';

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const readAppPage = () =>
  readFile(path.join(WEB_DIR, 'index.html'), 'utf8').catch((error) =>
    error.code === 'ENOENT' ? BARE_PAGE : Promise.reject(error),
  );

/** The web app's page, with a published trip's title and description in place of its own. */
export function withLinkPreview(html, snapshot, url) {
  const { title, summary, route, dayCount, stopCount } = cardOf(snapshot);
  const cities = AND_LIST.format(new Set(route));
  const outline = `${counted(dayCount, 'day')} in ${cities}, ${counted(stopCount, 'stop')}.`;
  const description = `${outline} ${summary || 'A trip shared by a gluten-free traveller.'}`;
  const image = { ...PREVIEW_SIZE, url: previewImageLink(url, snapshot) };
  return withPreviewTags(html, { title, description, url, image });
}

/** The web app's page, with this title, description and optional image in place of its own. */
export function withPreviewTags(html, { title, description, url, image }) {
  const meta = (attribute, name, content) => `<meta ${attribute}="${name}" content="${escapeHtml(content)}">`;
  const tags = [
    `<title>${escapeHtml(title)} · ${SITE_NAME}</title>`,
    meta('name', 'description', description),
    meta('property', 'og:type', 'article'),
    meta('property', 'og:site_name', SITE_NAME),
    meta('property', 'og:title', title),
    meta('property', 'og:description', description),
    meta('property', 'og:url', url),
    ...(image
      ? [
          meta('property', 'og:image', image.url),
          meta('property', 'og:image:width', String(image.width)),
          meta('property', 'og:image:height', String(image.height)),
        ]
      : []),
    meta('name', 'twitter:card', image ? 'summary_large_image' : 'summary'),
  ];
  // Given as a function, so that "$&" in a title is not read as a replacement pattern.
  return html
    .replace(/<title>[^<]*<\/title>|<meta\s+name="description"[^>]*>/g, '')
    .replace('</head>', () => `${tags.join('')}</head>`);
}
