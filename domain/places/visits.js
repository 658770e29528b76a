// What travellers' visit reports and a user's own marks mean for a place. Neither ever changes its gluten level.
// A `traveller` is whoever is choosing: `{ today, marks, illMonths? }`, with `marks` by place id and `illMonths` from
// `ownIllMonths`.

export const OUTCOMES = ['fine', 'ill', 'did_not_eat'];

/** The questions about the kitchen. An answer is true, false, or null for "don't know". */
export const QUESTIONS = ['separateFryer', 'separatePrep', 'staffKnew'];

export const MARKS = ['favourite', 'never_again'];

export const NO_VISITS = { fine: 0, ill: 0, notEaten: 0, latestMonth: null, illMonth: null };

const FAVOURITE_HEAD_START_M = 600;
const HEAD_START_PER_REPORT_M = 100;
// A few accounts made for the purpose must not carry a place to the top from across town.
const REPORTS_THAT_HELP = 4;

export const monthOf = (date) => date.slice(0, 7);

export const reportTotal = ({ fine, ill, notEaten }) => fine + ill + notEaten;

/** Counts in whole months. A warning that ended on the anniversary would give away the day of the visit. */
const isRecent = (month, today) => Boolean(month) && month >= `${today.slice(0, 4) - 1}${today.slice(4, 7)}`;

export const hasRecentIllness = (place, today) => isRecent(place?.visits?.illMonth, today);

/**
 * By venue id, the month of each recent illness among a user's own `reports`. They count for their author even while
 * they wait for a signal or are hidden, and so are in no place's counts.
 */
export const ownIllMonths = (reports, today) =>
  Object.fromEntries(
    Object.entries(reports)
      .filter(([, { outcome, visitedOn }]) => outcome === 'ill' && isRecent(monthOf(visitedOn), today))
      .map(([venueId, { visitedOn }]) => [venueId, monthOf(visitedOn)]),
  );

/** The month of an illness at a place in the last 12 months, by anyone's report or the traveller's own, or null. */
export const illMonthFor = (place, { today, illMonths }) =>
  hasRecentIllness(place, today) ? place.visits.illMonth : (illMonths?.[place.venueId ?? place.id] ?? null);

export const markOf = (place, traveller) => traveller?.marks[place.venueId] ?? traveller?.marks[place.id] ?? null;

export const isRuledOut = (place, traveller) => markOf(place, traveller) === 'never_again';

/** How much nearer a place counts for being a favourite, or for meals that went well there. */
export function headStartM(place, traveller) {
  const { fine, ill } = place.visits ?? NO_VISITS;
  const reports = Math.min(REPORTS_THAT_HELP, Math.max(0, fine - ill));
  return reports * HEAD_START_PER_REPORT_M + (markOf(place, traveller) === 'favourite' ? FAVOURITE_HEAD_START_M : 0);
}

/**
 * The last word on any list of places to eat. `options` are `{ place }`, best first. Those marked "Never again" are
 * left out, and those with an illness in the last 12 months go after the rest.
 */
export function rankByVisits(options, traveller) {
  if (!traveller) return options;
  const offered = options.filter(({ place }) => !isRuledOut(place, traveller));
  const hadIllness = ({ place }) => Boolean(illMonthFor(place, traveller));
  return [...offered.filter((option) => !hadIllness(option)), ...offered.filter(hadIllness)];
}
