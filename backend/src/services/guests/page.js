// A guest's page as one document, with its style and script inside, so that it reads after a single request.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { setImmediate as otherRequests } from 'node:timers/promises';
import { STOP_COLORS } from '../../../../domain/places/stopColors.js';
import { followPlan } from './pageScript.js';

export const MAP_SIZE = { width: 400, height: 230 };

const STYLE = readFileSync(new URL('page.css', import.meta.url), 'utf8');
const SCRIPT = `(${followPlan})()`;

export const PAGE_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  "style-src 'unsafe-inline'",
  "img-src 'self'",
  "connect-src 'self'",
  "frame-ancestors 'none'",
].join('; ');

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function written(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(written).join('');
  return String(value || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value but its own results. Empty and false values write nothing. */
const markup = (strings, ...values) => new Markup(String.raw({ raw: strings }, ...values.map(written)));

const line = (kind, text) => text && markup`<p class="${kind}" dir="auto">${text}</p>`;
const lines = (list) => list.map(([kind, text]) => line(kind, text));
const aside = (list) => list.length > 0 && markup`<div class="aside">${lines(list)}</div>`;

const stopItem = ({ number, type, time, pinLink, planB, ...stop }, t) => markup`<li>
<b class="pin" style="background:${STOP_COLORS[type]}">${number}</b>
<div>${time && markup`<time>${time}</time>`}${lines(stop.lines)}
${pinLink && markup`<a href="${pinLink}" target="_blank">${t('guests.page.showOnMap')}</a>`}${aside(planB)}</div>
</li>`;

const dayMap = ({ mapUrl, title }, t) =>
  mapUrl &&
  markup`<img src="${mapUrl}" alt="${t('guests.page.map', { date: title })}" width="${MAP_SIZE.width}" height="${MAP_SIZE.height}" loading="lazy">`;

const dayLink = ({ isToday, shortTitle }, number, t) =>
  markup`<a href="#day-${number}" class="${isToday && 'today'}">${isToday ? t('guests.page.today') : shortTitle}</a>`;

// The page opens at today, far from its top, so each day carries the safety notice.
const daySection = (day, number, { notice }, t) => markup`<section id="day-${number}" class="${day.isToday && 'today'}">
<div>${line('kicker', day.kicker)}<h2>${day.title}</h2></div>
${dayMap(day, t)}${line('body', day.note)}
${day.stops.length > 0 && markup`<ol>${day.stops.map((stop) => stopItem(stop, t))}</ol>`}
${aside(day.stay)}${aside(day.planB)}${line('notice', notice)}
</section>`;

// The title is not the trip's, since chat apps fetch a link to preview it.
const documentOf = ({ t, language }, version, body) =>
  markup`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="referrer" content="no-referrer">
<title>${t('guests.page.title')}</title>
<style>${new Markup(STYLE)}</style>
${version && markup`<script>${new Markup(SCRIPT)}</script>`}
</head>
<body data-version="${version}">${body}</body>
</html>`.text;

/** `plan` is the printed plan's content, with a `version`, a `joinUrl` and each day's `mapUrl` and `isToday`. */
export async function planPage(plan, wording) {
  const { t } = wording;
  const sections = [];
  for (const [i, day] of plan.days.entries()) {
    sections.push(daySection(day, i + 1, plan, t));
    await otherRequests();
  }
  const joining = plan.joinUrl
    ? markup`<a class="button" href="${plan.joinUrl}">${t('guests.page.join')}</a>${line('quiet', t('guests.page.joinHint'))}`
    : line('quiet', t('guests.page.askToJoin'));
  const body = markup`<header>
${line('kicker', plan.kicker)}<h1 dir="auto">${plan.title}</h1>${line('title', plan.dates)}
${line('quiet', t('guests.page.intro'))}${line('body', plan.note)}
</header>
<nav aria-label="${t('guests.page.days')}">${plan.days.map((day, i) => dayLink(day, i + 1, t))}</nav>
${sections}
<footer>${joining}${line('quiet', t('guests.page.credit'))}</footer>
<p class="stale" role="status">${t('guests.page.offline')}</p>`;
  return documentOf(wording, plan.version, body);
}

/** The same for a link that was revoked, was used to join or never existed, so that it tells nothing of any trip. */
export function endedPage(wording) {
  const { t } = wording;
  const body = markup`<header>
<h1>${t('guests.page.ended.title')}</h1>${line('body', t('guests.page.ended.message'))}
<a class="button" href="/">${t('guests.page.ended.openApp')}</a>
</header>`;
  return documentOf(wording, '', body);
}
