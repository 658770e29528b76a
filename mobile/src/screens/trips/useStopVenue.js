import { useRef, useState } from 'react';
import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { splitLink, typedVenue } from '../../../../domain/geo/pastedText.js';
import { guessStopType } from '../../../../domain/trips/writtenStop.js';
import { useSearch } from '../../api/search';
import { useTranslation } from '../../i18n';
import { stopFieldsOf, storableLink } from './venues';

const SAME_SPOT_M = 100;
const NOWHERE = { placeId: null, lat: null, lng: null, address: '', timeZone: undefined };

/** Whether a saved stop bears its venue's name. Unless that is a listed place, a search says what is at its pin. */
function useHasVenueName(trip, stop) {
  const { t } = useTranslation();
  const place = trip.places[stop.placeId];
  const { data } = useSearch(!place && hasLocation(stop) ? stop.title : '', stop);
  const names = [
    place?.name,
    stop.link && typedVenue(stop.link).name,
    t('common.venue.droppedPin'),
    t('search.asWritten.linkName'),
    ...(data?.items ?? []).filter((item) => distanceM(item, stop) <= SAME_SPOT_M).map((item) => item.name),
  ];
  return !stop.title || names.includes(stop.title);
}

/** Keeps a stop form's name, type, address, link and length in step with the venue in its Where field. */
export function useStopVenue(trip, stop, form) {
  const [venue, setVenue] = useState(
    hasLocation(stop) ? { ...stop, name: trip.places[stop.placeId]?.name ?? stop.title } : null,
  );
  // A name, link or length that the user wrote stays; one that came with a venue follows the next venue.
  const hadVenueName = useHasVenueName(trip, stop);
  const wroteName = useRef(undefined);
  const venueLink = useRef(stop.link && hasLocation(typedVenue(stop.link)) ? stop.link : null);
  const venueLength = useRef(null);

  // A new stop's type follows its name, until the user picks one or a venue brings its own.
  const isTypeSettled = useRef(Boolean(stop.id) || stop.type !== 'other');
  const named = (title) => ({ title, ...(!isTypeSettled.current && { type: guessStopType(title) }) });

  function rename(title) {
    wroteName.current = Boolean(title);
    form.set(named(title));
  }

  function pickType(type) {
    isTypeSettled.current = true;
    form.set({ type });
  }

  function linkFields(link) {
    if (form.values.link && form.values.link !== venueLink.current) return {};
    venueLink.current = link;
    return { link };
  }

  function lengthFields(durationMin) {
    if (form.values.durationMin !== venueLength.current) return {};
    venueLength.current = durationMin;
    return { durationMin };
  }

  function choose(next) {
    setVenue(next);
    if (!next) return form.set({ ...NOWHERE, ...linkFields(null), ...lengthFields(null) });
    const { title, type, link = null, durationMin = null, ...where } = stopFieldsOf(next);
    const keepsName = wroteName.current ?? !hadVenueName;
    if (type !== 'other') isTypeSettled.current = true;
    // An address or position alone does not say what kind of place it is, so the chosen type is not changed.
    return form.set({
      ...where,
      timeZone: next.timeZone,
      ...linkFields(link),
      ...lengthFields(durationMin),
      ...(!keepsName && named(title)),
      ...(type !== 'other' && { type }),
    });
  }

  function writeAddress(text) {
    const { link, words } = splitLink(text);
    const address = words || (venue?.address ?? '');
    form.set({ address, ...(link && linkFields(storableLink(link))) });
  }

  /** A journey is named after where it goes, so the place that it leaves from is kept as its address. */
  function leaveFrom({ title, ...position }) {
    setVenue(hasLocation(position) ? { name: title, ...position } : null);
    form.set({ ...position, address: title, placeId: null });
  }

  return { venue, rename, pickType, choose, writeAddress, leaveFrom };
}
