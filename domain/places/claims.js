// One venue can have several listings: mapped twice, on an association's list, and submitted by travellers.
// These rules make one gluten claim of them.
import { compareText } from '../text.js';
import { GF_LEVELS } from './places.js';
import { isSameVenueKey, SAME_NAME_WITHIN_M, venueKeyOf } from './venues.js';

/** A venue takes its name and contacts from the first of these that lists it. */
const SOURCE_ORDER = ['osm', 'association', 'community'];
const SUBMISSIONS_SHOWN = 5;
// No degree of latitude is shorter than 110 km.
const SAME_VENUE_DEGREES = SAME_NAME_WITHIN_M / 110_000;

const makesClaim = ({ ownLevel }) => ownLevel !== 'unknown';
const isSubmitted = ({ source }) => source === 'community';
const detailCount = ({ address, phone, website, openingHours }) =>
  [address, phone, website, openingHours].filter(Boolean).length;

/** Of two submissions the earlier represents the venue, so that nobody can take over a place by submitting it again. */
const compareLeads = (a, b) =>
  SOURCE_ORDER.indexOf(a.source) - SOURCE_ORDER.indexOf(b.source) ||
  (isSubmitted(a)
    ? compareText(a.createdAt, b.createdAt)
    : makesClaim(b) - makesClaim(a) || detailCount(b) - detailCount(a)) ||
  compareText(a.id, b.id);

const mostCautiousFirst = (a, b) => GF_LEVELS.indexOf(b.ownLevel) - GF_LEVELS.indexOf(a.ownLevel) || compareLeads(a, b);

const sourceOf = ({ id, source, sourceName, gfNote, gfCheckedOn, sourceDate }, gfLevel) => ({
  placeId: id,
  source,
  sourceName: sourceName ?? null,
  gfLevel,
  gfNote: gfNote ?? '',
  date: gfCheckedOn ?? sourceDate,
});

/** Who claims what about a place, most cautious first. One that has no other listing is its own only source. */
function claimSourcesOf(place, settled) {
  if (place.hidden || place.gfLevel === 'unknown') return [];
  return settled ?? [sourceOf(place, place.gfLevel)];
}

/** The fields of a reply that say what is claimed. A hidden place has no claim. */
export function claimOf(place, settledSources = place.gfSources) {
  const gfSources = claimSourcesOf(place, settledSources);
  return {
    gfLevel: gfSources[0]?.gfLevel ?? 'unknown',
    gfNote: place.hidden ? '' : (gfSources[0] ?? place).gfNote,
    gfSources,
    gfDisputed: gfSources.some(({ gfLevel }) => gfLevel !== gfSources[0].gfLevel),
  };
}

/** Reports alone must not raise a level, so a more cautious listing holds it down, without its note, until it is removed. */
function heldDownBy(underReview, deciding) {
  const isLower = ({ ownLevel }) => GF_LEVELS.indexOf(ownLevel) > GF_LEVELS.indexOf(deciding.ownLevel);
  const [lowest] = deciding ? underReview.filter(makesClaim).filter(isLower).sort(mostCautiousFirst) : [];
  return lowest ? [{ ...lowest, gfNote: '' }] : [];
}

/** "Unknown" is no claim at all, so it neither lowers a level nor confirms one. */
function settleVenue(lead, others, underReview) {
  const claims = [lead, ...others].filter(makesClaim).sort(mostCautiousFirst);
  const held = heldDownBy(underReview, claims[0]);
  const witnesses = claims.length > 0 ? claims : [lead];
  const shownSubmissions = claims.filter(isSubmitted).slice(0, SUBMISSIONS_SHOWN);
  const shown = [...held, ...claims.filter((listing) => !isSubmitted(listing) || shownSubmissions.includes(listing))];
  return {
    gfLevel: shown[0]?.ownLevel ?? 'unknown',
    gfSources: others.length + held.length > 0 ? shown.map((listing) => sourceOf(listing, listing.ownLevel)) : null,
    unconfirmed: witnesses.every(isSubmitted) && new Set(witnesses.map(({ createdBy }) => createdBy)).size < 2,
  };
}

/** Gives a function that yields, from among these listings, the others of a listing's venue. */
export function twinFinder(listings) {
  const cellOf = ({ lat, firstWord }, step) => `${Math.floor(lat / SAME_VENUE_DEGREES) + step} ${firstWord}`;
  const cells = new Map();
  for (const listing of listings) {
    const key = venueKeyOf(listing);
    const cell = cellOf(key, 0);
    if (!cells.has(cell)) cells.set(cell, []);
    cells.get(cell).push({ listing, key });
  }
  return function* twinsOf(listing) {
    const key = venueKeyOf(listing);
    for (const step of [0, -1, 1])
      for (const other of cells.get(cellOf(key, step)) ?? [])
        if (other.listing.id !== listing.id && isSameVenueKey(other.key, key)) yield other.listing;
  };
}

const NO_CLAIM = { gfLevel: 'unknown', gfSources: null, unconfirmed: false, duplicateOf: null };

/**
 * Maps each listing's id to its venue's `{ gfLevel, gfSources, unconfirmed }` and to `duplicateOf`: the listing that
 * stands for the venue, or null for that one itself. A listing's `ownLevel` is what it says alone.
 *
 * A venue is a lead and the listings that match the lead itself. Matches are not chained, or a submission called
 * "Pizzeria" would merge every pizzeria on a square.
 */
export function settleClaims(listings) {
  const settled = new Map(listings.filter(({ hidden }) => hidden).map(({ id }) => [id, NO_CLAIM]));
  const visible = listings.filter(({ hidden }) => !hidden).sort(compareLeads);
  const twinsOf = twinFinder(visible);
  const twinsUnderReviewOf = twinFinder(listings.filter(({ hidden, removed }) => hidden && !removed));
  for (const lead of visible) {
    if (settled.has(lead.id)) continue;
    const twins = [...twinsOf(lead)];
    const claim = settleVenue(lead, twins, [...twinsUnderReviewOf(lead)]);
    settled.set(lead.id, { ...claim, duplicateOf: null });
    for (const { id } of twins) if (!settled.has(id)) settled.set(id, { ...claim, duplicateOf: lead.id });
  }
  return settled;
}

/**
 * Maps each listing's id to its venue's, given the `claims` of `settleClaims`. A hidden listing has no part in a
 * claim, but what travellers reported there still belongs to the venue, if another of its listings is in view.
 */
export function venueIdsOf(listings, claims) {
  const visible = listings.some(({ hidden }) => hidden) ? listings.filter(({ hidden }) => !hidden) : [];
  const twinsOf = twinFinder(visible.sort(compareLeads));
  const venueIdOf = (listing) => {
    const { id } = (listing.hidden && twinsOf(listing).next().value) || listing;
    return claims.get(id).duplicateOf ?? id;
  };
  return new Map(listings.map((listing) => [listing.id, venueIdOf(listing)]));
}
