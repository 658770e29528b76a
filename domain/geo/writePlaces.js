// A trip's pins as GPX and KML, for other maps apps.
import { publicTitle } from '../community/masking.js';
import { createClaimTexts } from '../i18n/claimTexts.js';
import { createStopTexts, needsWarningLine } from '../i18n/stopTexts.js';
import { stopsByDay } from '../trips/ordering.js';
import { isFoodStop, stopState } from '../trips/stopState.js';
import { hasLocation } from './points.js';

// Google My Maps makes a layer of each folder, and a map has at most this many.
const MOST_FOLDERS = 10;
// Organic Maps knows these styles by their names. KML writes a colour as opacity, blue, green and red.
const STYLES = { 'placemark-green': 'ff1e7a3f', 'placemark-blue': 'ffd18802' };

/** A claim leaves the app with its source, its date and the notice, as it is shown in it. */
function claimLines({ claim, claimIsFor }, wording) {
  if (!claim) return [];
  const { t } = wording;
  const { level, origin, doubt } = createClaimTexts(wording).claimTexts(claim);
  const isFor = claimIsFor && t('lists.export.listedAs', { name: claimIsFor });
  return [isFor, level, origin, doubt, origin && t('common.gluten.notice')];
}

/**
 * The stops of each day and then the ideas, as groups of `{ name, places }`. As in the calendar file, private notes,
 * booking details and where a journey ends are left out, since maps get shared. So is whatever has no pin.
 */
function groupsOf(trip, wording, hoursByPlace) {
  const { t, shortDay, clockText } = wording;
  const { warningText } = createStopTexts(wording);
  function placeOf(stop, groupName) {
    const state = stopState(trip, stop, hoursByPlace);
    const { lat, lng, address } = state.where ?? stop;
    const when = [groupName, state.date && stop.time && clockText(stop.time)].filter(Boolean).join(' · ');
    const facts = [when, stop.activity, address, needsWarningLine(state) && warningText(state)];
    const description = [...facts, ...claimLines(state, wording), !stop.notePrivate && stop.note]
      .filter(Boolean)
      .join('\n');
    return { name: publicTitle(stop, t), description, lat, lng, type: stop.type, isFood: isFoodStop(stop) };
  }
  const group = (name, stops) => ({ name, places: stops.map((stop) => placeOf(stop, name)).filter(hasLocation) });
  const byDay = stopsByDay(trip.days, trip.stops);
  const days = trip.days.map(({ id, date }, i) =>
    group(t('lists.export.day', { number: i + 1, date: shortDay(date) }), byDay.get(id)),
  );
  return [...days, group(t('lists.export.ideas'), trip.ideas)].filter(({ places }) => places.length > 0);
}

const NOT_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const escaped = (text) => text.replace(NOT_IN_XML, '').replace(/[&<>]/g, (sign) => ENTITIES[sign]);

const element = (name, text) => `<${name}>${escaped(text)}</${name}>`;

// Neither format allows the exponent that JavaScript writes for a very small number.
const degrees = (value) => value.toFixed(6);

const xmlFile = (lines) => ['<?xml version="1.0" encoding="UTF-8"?>', ...lines, ''].join('\n');

function writeGpx(title, groups) {
  const waypoint = ({ name, description, lat, lng, type }) =>
    `<wpt lat="${degrees(lat)}" lon="${degrees(lng)}">${element('name', name)}${element('desc', description)}${element('type', type)}</wpt>`;
  return xmlFile([
    '<gpx version="1.1" creator="Gluten Free Trip Planner" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element('name', title)}</metadata>`,
    ...groups.flatMap(({ places }) => places.map(waypoint)),
    '</gpx>',
  ]);
}

const placemark = ({ name, description, lat, lng, isFood }) =>
  [
    '<Placemark>',
    element('name', name),
    // A description is shown as HTML, so it is escaped for that as well as for XML.
    element('description', escaped(description).replaceAll('\n', '<br>')),
    element('styleUrl', isFood ? '#placemark-green' : '#placemark-blue'),
    `<Point><coordinates>${degrees(lng)},${degrees(lat)}</coordinates></Point>`,
    '</Placemark>',
  ].join('');

function writeKml(title, groups) {
  const style = ([id, colour]) => `<Style id="${id}"><IconStyle><color>${colour}</color></IconStyle></Style>`;
  const folder = ({ name, places }) => [`<Folder>${element('name', name)}`, ...places.map(placemark), '</Folder>'];
  const oneFolder = { name: title, places: groups.flatMap(({ places }) => places) };
  return xmlFile([
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    element('name', title),
    ...Object.entries(STYLES).map(style),
    ...(groups.length > MOST_FOLDERS ? [oneFolder] : groups).flatMap(folder),
    '</Document></kml>',
  ]);
}

const FORMATS = {
  kml: { write: writeKml, mimeType: 'application/vnd.google-earth.kml+xml' },
  gpx: { write: writeGpx, mimeType: 'application/gpx+xml' },
};

export const MAP_FORMATS = Object.keys(FORMATS);

/** The file's `name`, `mimeType` and `text`. `wording` has a reader's `t` and formats, and `hoursByPlace` is as for `stopState`. */
export function mapFileOf(trip, format, wording, hoursByPlace) {
  const { write, mimeType } = FORMATS[format];
  return { name: `${trip.title}.${format}`, mimeType, text: write(trip.title, groupsOf(trip, wording, hoursByPlace)) };
}
