// What the printed plan and a guest's page say, as text. Neither is given anything else, so what is left out cannot show.
import { setImmediate as otherRequests } from 'node:timers/promises';
import { daysBetween } from '../../../../domain/dates.js';
import { hasLocation, webPinLink } from '../../../../domain/geo/points.js';
import { createClaimTexts } from '../../../../domain/i18n/claimTexts.js';
import { createStopTexts, needsWarningLine } from '../../../../domain/i18n/stopTexts.js';
import { DEFAULT_DINER } from '../../../../domain/meals/diners.js';
import { cardLanguageOf, diningCard } from '../../../../domain/meals/diningCard.js';
import { placeFactsIn } from '../../../../domain/meals/diningGuide.js';
import { planB } from '../../../../domain/meals/suggestions.js';
import { reportTotal } from '../../../../domain/places/visits.js';
import { citiesOfDays, routeNames } from '../../../../domain/trips/dayCity.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { shownNote, shownStop } from '../../../../domain/trips/handedOut.js';
import { withIdeaPlaces } from '../../../../domain/trips/ideas.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { nightsOf, stayBefore, stayOn } from '../../../../domain/trips/stays.js';
import { isFoodStop, stopState } from '../../../../domain/trips/stopState.js';

const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Each line is `[kind, text]`, where the kind names a style of the layout. Lines with no text are left out. */
const present = (lines) => lines.filter((line) => line?.[1]);

const latinNameOf = (place, title) => (place?.latinName && !title.includes(place.latinName) ? place.latinName : '');

const phoneText = ({ t }, phone) => phone && t('printing.phone', { phone }).replaceAll(' ', '\u00A0');

/** A private pin's number was typed by a member, so it is a booking detail like a stop's own. */
const phoneOf = ({ options }, place) =>
  place && !place.hidden && (place.source !== 'user' || options.bookings) && place.phone;

const contactOf = (plan, stop) =>
  dotted(stop.address, phoneText(plan, stop.phone || phoneOf(plan, plan.trip.places[stop.placeId])));

function claimLines(plan, claim, { visits, illMonth, kind }) {
  const { level, origin, doubt } = plan.claimTexts(claim);
  return [
    [origin ? kind : 'caution', dotted(level, origin)],
    ['caution', doubt],
    ['quiet', visits && reportTotal(visits) > 0 && plan.countsText(visits)],
    ['danger', illMonth && plan.illnessText(illMonth)],
  ];
}

/** The best other place to eat near `stop`, as its sheet in the app offers first. */
function planBLines(plan, stop, date) {
  const { t } = plan;
  if (!hasLocation(stop) || (plan.planBDates && !plan.planBDates.includes(date))) return [];
  const [option] = planB(stop, plan.alternatives, date, plan.traveller);
  if (!option) return [['quiet', t('printing.noPlanB')]];
  const { place, distanceM, hoursState } = option;
  const away = t('printing.from', { distance: plan.distanceText(distanceM), name: stop.title });
  return present([
    ['name', dotted(t('printing.planB', { name: place.name }), latinNameOf(place, place.name))],
    ['quiet', dotted(away, place.address, phoneText(plan, phoneOf(plan, place)))],
    ...claimLines(plan, place, { visits: place.visits, illMonth: plan.facts.illMonths[place.id], kind: 'quiet' }),
    [hoursState === 'closed' ? 'caution' : 'quiet', plan.hoursText(place.hours, date, stop.time)],
  ]);
}

function arrivalText({ t, shortDay, clockText }, { arrival }, date) {
  if (!arrival) return '';
  const where = arrival.title ? t('stays.journey.arrivalPin', { title: arrival.title }) : t('stays.journey.arrival');
  return dotted(
    where,
    arrival.date !== date && arrival.date && shortDay(arrival.date),
    arrival.time && clockText(arrival.time),
  );
}

function stopEntry(plan, whole) {
  const { t, trip, guide } = plan;
  const state = stopState(trip, whole, plan.facts);
  const stop = shownStop(plan.options, whole);
  const isClosed = state.warning === 'closed' && state.hours;
  const isToldAlready = isClosed || state.warning === 'illness' || !needsWarningLine(state);
  const bookingRef = stop.bookingRef && t('printing.bookingRef', { reference: stop.bookingRef });
  return {
    time: stop.time && plan.clockText(stop.time),
    number: stop.orderIndex + 1,
    type: stop.type,
    pinLink: hasLocation(stop) && webPinLink(stop),
    lines: present([
      ['title', dotted(stop.title, latinNameOf(trip.places[stop.placeId], stop.title))],
      ['kind', plan.stopKicker({ ...stop, time: null })],
      ['body', contactOf(plan, stop)],
      ['body', isJourney(stop) && arrivalText(plan, stop, state.date)],
      ['body', state.nights > 0 && t('stays.until', { count: state.nights, day: plan.shortDay(stop.checkOutDate) })],
      ['body', stop.hasBreakfast && t('stopForm.stay.breakfast')],
      ['body', dotted(bookingRef, stop.seat && t('stays.journey.seat', { seat: stop.seat }), stop.link)],
      ['quiet', state.claimIsFor && t('trips.stop.listingFor', { name: state.claimIsFor })],
      ...(state.claim
        ? claimLines(plan, state.claim, { visits: guide.visits[stop.placeId], illMonth: state.illMonth, kind: 'claim' })
        : []),
      [isClosed ? 'caution' : 'quiet', state.hours && plan.hoursText(state.hours, state.date, stop.time)],
      [state.isOff ? 'danger' : 'caution', !isToldAlready && plan.warningText(state)],
      ['quiet', stop.checkedAt && t(stop.hasBreakfast ? 'stopForm.hotel.checked' : 'meals.venue.checked')],
      ['body', shownNote(plan.options, stop)],
    ]),
    planB: isFoodStop(stop) ? planBLines(plan, stop, state.date) : [],
  };
}

function stayLines(plan, date) {
  const { t, trip } = plan;
  const [before, tonight] = [stayBefore(trip, date), stayOn(trip, date)];
  const night = tonight && {
    number: daysBetween(dateOfDay(trip, tonight.dayId), date) + 1,
    count: nightsOf(trip, tonight),
  };
  const linesOf = (stay, text, detail) => [
    ['stay', t(text, { title: stay.title })],
    ['quiet', detail],
    ['body', contactOf(plan, shownStop(plan.options, stay))],
  ];
  return present([
    ...(before && before !== tonight ? linesOf(before, 'stays.checkOut') : []),
    ...(tonight ? linesOf(tonight, 'stays.nightAt', t('stays.nightOf', night)) : []),
  ]);
}

async function dayEntry(plan, day, { number, city, stops }) {
  const { t, trip } = plan;
  const entries = [];
  for (const stop of stops) {
    entries.push(stopEntry(plan, stop));
    // A guest's page is made on the main thread, where finding a day's Plan Bs would hold up everyone else.
    if (entries.at(-1).planB.length > 0) await otherRequests();
  }
  const hasMeal = stops.some((stop) => isFoodStop(stop) && hasLocation(stop));
  const stay = stayOn(trip, day.date) ?? stayBefore(trip, day.date);
  // A day with no meal planned needs somewhere to eat most of all.
  const base = hasLocation(stay) ? { ...stay, time: null } : { title: city.name, lat: city.lat, lng: city.lng };
  return {
    kicker: dotted(t('trips.day', { number }), city.name),
    continued: t('printing.continued', { number, date: plan.shortDay(day.date) }),
    title: plan.dateText(day.date, 'longDay'),
    language: cardLanguageOf(city),
    summary: [t('trips.day', { number }), plan.shortDay(day.date), city.name, stayOn(trip, day.date)?.title ?? ''],
    stay: stayLines(plan, day.date),
    note: shownNote(plan.options, day) || (stops.length === 0 ? t('printing.nothingPlanned') : ''),
    stops: entries,
    planB: hasMeal ? [] : planBLines(plan, base, day.date),
  };
}

/** A card for each diner, in each language of the route. */
function cardsOf({ t, trip, diners }) {
  const languages = new Set(citiesOfDays(trip).map((city) => cardLanguageOf(city) ?? 'en'));
  return [...languages].flatMap((language) =>
    (diners.length > 0 ? diners : [DEFAULT_DINER]).map((diner) => ({
      ...diningCard(language, diner),
      language,
      kicker: dotted(t('meals.card.title'), t(`diners.languages.${language}`), t(`diners.card.for.${diner.who}`)),
      caveat: t('meals.card.machineTranslated'),
      englishTitle: t('meals.card.english'),
    })),
  );
}

/** `request` has the member's `trip`, dining `guide`, `traveller`, `diners` and `options`. `planBDates` limits Plan Bs to those days. */
export async function contentOf(request, wording) {
  const facts = placeFactsIn(request.guide, request.traveller.today);
  const alternatives = withIdeaPlaces(request.guide.nearby, request.trip, request.guide);
  const plan = {
    ...request,
    facts,
    alternatives,
    ...wording,
    ...createClaimTexts(wording),
    ...createStopTexts(wording),
  };
  const { t, trip } = plan;
  const [cities, stopsOfDays] = [citiesOfDays(trip), stopsByDay(trip.days, trip.stops)];
  const days = [];
  for (const [i, day] of trip.days.entries()) {
    days.push(await dayEntry(plan, day, { number: i + 1, city: cities[i], stops: stopsOfDays.get(day.id) }));
    await otherRequests();
  }
  return {
    kicker: plan.routeText(routeNames(trip)),
    title: trip.title,
    dates: plan.dateRangeText(trip),
    note: shownNote(plan.options, trip),
    notice: t('common.gluten.notice'),
    printed: t('printing.printedOn', { date: plan.fullDate(plan.traveller.today) }),
    days,
    cards: cardsOf(plan),
    pageText: (number, count) => t('printing.page', { number, count }),
  };
}
