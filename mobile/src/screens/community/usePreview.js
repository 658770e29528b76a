import { useMemo } from 'react';
import { cardOf, presentCard } from '../../../../domain/community/card.js';
import { buildSnapshot, fingerprintOf, itineraryOf } from '../../../../domain/community/publishing.js';
import { heldBack, publishWarnings } from '../../../../domain/community/publishWarnings.js';

/** What the public would see of the trip on this phone, made by the function that the server publishes with. */
export const usePreview = (trip, choices) =>
  useMemo(() => {
    const draft = buildSnapshot(trip, choices);
    const { snapshot, sources } = draft;
    const view = { ...presentCard(cardOf(snapshot), trip.places), ...itineraryOf(snapshot), places: trip.places };

    const byId = new Map([...trip.days, ...trip.stops].map((record) => [record.id, record]));
    const sourceIds = [...sources.map(({ dayId }) => dayId), ...sources.flatMap(({ stopIds }) => stopIds)];
    const privateRecords = new Map([...view.days, ...view.stops].map(({ id }, i) => [id, byId.get(sourceIds[i])]));
    return {
      view,
      /** The private day or stop behind a public one. */
      sourceOf: ({ id }) => privateRecords.get(id),
      fingerprint: fingerprintOf(snapshot),
      warnings: publishWarnings(draft, trip),
      held: heldBack(snapshot, trip),
    };
  }, [trip, choices]);
