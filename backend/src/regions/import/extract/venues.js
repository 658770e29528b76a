// Turns the venues that a scan found into gluten listings.
import { listingOfTags } from '../../../services/places/osmTags.js';
import { centreOf, emptyBox, stretchBox } from '../../boxes.js';
import { addressOf } from './addresses.js';

/** The ids of the ways that run round a venue which is mapped as a relation. */
export const outlineOf = ({ members = [], tags }) =>
  tags.type === 'multipolygon'
    ? members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref)
    : [];

/**
 * The `listings` among `venues`, and the `knownIds` that are there but `unlisted`.
 * `outlines` are the ways that venues are made of, and `corners` the nodes of those.
 */
export function sortVenues({ venues, outlines, corners, knownIds }) {
  const [ways, nodes] = [outlines, corners].map((elements) => new Map(elements.map((one) => [one.id, one])));

  function positionOf(venue) {
    if (venue.type === 'node') return { lat: venue.lat, lng: venue.lon };
    const refs = venue.refs ?? outlineOf(venue).flatMap((id) => ways.get(id)?.refs ?? []);
    const box = emptyBox();
    for (const { lat, lon } of refs.map((ref) => nodes.get(ref)).filter(Boolean)) stretchBox(box, lat, lon);
    return box.south <= box.north ? centreOf(box) : undefined;
  }

  const known = new Set(knownIds);
  const [listings, unlisted] = [[], []];
  for (const venue of venues) {
    const { tags } = venue;
    const osmId = `${venue.type}/${venue.id}`;
    const listing = listingOfTags(tags);
    const point = listing && positionOf(venue);
    if (point) listings.push({ ...listing, osmId, address: addressOf(tags, point), ...point });
    else if (!listing && known.has(osmId)) unlisted.push(osmId);
  }
  return { listings, unlisted };
}
