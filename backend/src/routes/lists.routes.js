import { MAP_FORMATS } from '../../../domain/geo/writePlaces.js';
import { listInput } from '../../../domain/schemas/lists.js';
import * as lists from '../controllers/lists.controller.js';
import { get, post } from '../http/serveRoute.js';

export default [
  post('/trips/:id/ideas/read', lists.read, {
    summary:
      'The places in a multipart `file` (CSV, xlsx, KML, KMZ, GPX, GeoJSON or Google Takeout’s JSON) or in JSON `text`, matched near the trip’s cities. It stores nothing.',
    trip: { action: 'edit' },
    form: listInput,
    orJson: true,
    transaction: false,
  }),
  ...MAP_FORMATS.map((format) =>
    get(`/trips/:id/places.${format}`, lists.sendMapFile(format), {
      summary: `The pins of the trip’s stops and ideas as ${format.toUpperCase()}, without private notes or booking details.`,
      trip: { action: 'read' },
      raw: true,
    }),
  ),
];
