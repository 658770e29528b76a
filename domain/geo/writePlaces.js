// A trip's pins as GPX and KML, for other maps apps.
import { publicTitle } from '../community/masking.js';
import { stopsByDay } from '../trips/ordering.js';
import { isFoodStop, stopState } from '../trips/stopState.js';
import { hasLocation } from './points.js';

// Google My Maps makes a layer of each folder, and a map has at most this many.
const MOST_FOLDERS = 10;
// Organic Maps knows these styles by their names. KML writes a colour as opacity, blue, green and red.
const STYLES = { 'placemark-green': 'ff1e7a3f', 'placemark-blue': 'ffd18802' };

/**
 * The stops of each day and then the ideas, as groups of `{ name, places }`. As in the calendar file, private notes,
 * booking details and where a journey ends are left out, since maps get shared. So is whatever has no pin.
 * `words` has `dayName(day, index)`, `ideasName` and `details(state)`, which gives lines about a stop's state.
 */
export function placesToExport(trip, words, hoursByPlace) {
  function placeOf(stop, groupName) {
    const state = stopState(trip, stop, hoursByPlace);
    const { lat, lng, address } = state.where ?? stop;
    const lines = [groupName, stop.activity, address, ...words.details(state), !stop.notePrivate && stop.note];
    const description = lines.filter(Boolean).join('\n');
    return { name: publicTitle(stop), description, lat, lng, type: stop.type, isFood: isFoodStop(stop) };
  }
  const group = (name, stops) => ({ name, places: stops.map((stop) => placeOf(stop, name)).filter(hasLocation) });
  const byDay = stopsByDay(trip.days, trip.stops);
  const days = trip.days.map((day, i) => group(words.dayName(day, i), byDay.get(day.id)));
  return [...days, group(words.ideasName, trip.ideas)].filter(({ places }) => places.length > 0);
}

const NOT_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

const escaped = (text) => text.replace(NOT_IN_XML, '').replace(/[&<>]/g, (sign) => ENTITIES[sign]);

const element = (name, text) => `<${name}>${escaped(text)}</${name}>`;

// Neither format allows the exponent that JavaScript writes for a very small number.
const degrees = (value) => value.toFixed(6);

const xmlFile = (lines) => ['<?xml version="1.0" encoding="UTF-8"?>', ...lines, ''].join('\n');

export function writeGpx(title, groups) {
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

export function writeKml(title, groups) {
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
