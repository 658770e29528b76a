import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { cardOf } from '../../../../domain/community/card.js';
import { WEB_DIR } from '../../config/paths.js';
import { PREVIEW_SIZE, previewImageLink } from './previewImage.js';

const SITE_NAME = 'Gluten Free Trip Planner';

// A server that runs without the web build still gives chat apps their preview.
const BARE_PAGE = '<!doctype html><html lang="en"><head><meta charset="utf-8"></head><body></body></html>';

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export const readAppPage = () =>
  readFile(path.join(WEB_DIR, 'index.html'), 'utf8').catch((error) =>
    error.code === 'ENOENT' ? BARE_PAGE : Promise.reject(error),
  );

/** The web app's page, with a published trip's title and description in place of its own. */
export function withLinkPreview(html, snapshot, url, { t, language }) {
  const { title, summary, route, dayCount, stopCount } = cardOf(snapshot);
  // The app's English is British, with no comma before "and".
  const cities = new Intl.ListFormat(`${language}-GB`).format(new Set(route));
  const outline = t('outside.preview.outline', {
    days: t('outside.preview.days', { count: dayCount }),
    cities,
    stops: t('outside.preview.stops', { count: stopCount }),
  });
  const description = `${outline} ${summary || t('outside.preview.noSummary')}`;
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
