import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { dayForEvent, firstSharedDate, stopFieldsFromEvent, tripDatesFor } from '../../../../domain/events/events.js';
import { datePart, localTimeAt } from '../../../../domain/localTime.js';
import { can } from '../../../../domain/trips/members.js';
import { routeNames } from '../../../../domain/trips/dayCity.js';
import { Button, ListRow, Sheet, toast, toastError } from '../../components';
import { addToIdeas } from '../../components/trips/addToIdeas';
import { i18n, useTranslation } from '../../i18n';
import { dateRangeText, routeText, shortDay } from '../../i18n/format';
import { openTrip } from '../../navigation/actions';
import { readTrip, tripActions, useTripCards } from '../../sync';
import { Check, Lightbulb, Luggage, Plus } from '../../theme/icons';

const todayAt = ({ timeZone }) => datePart(localTimeAt(Date.now(), timeZone));

const dateIn = (trip, event) => firstSharedDate(event, trip, todayAt(event));

const holds = (tripId, event) => readTrip(tripId)?.stops.some((stop) => stop.eventId === event.id);

/** Where the trip is on the day that the event would go on. A trip that is not on this phone is known only by its card. */
function whereAndWhen(card, event) {
  const trip = readTrip(card.id);
  const planned = trip && dayForEvent(event, trip, todayAt(event));
  return planned ? `${planned.city.name} · ${shortDay(planned.day.date)}` : routeText(routeNames(card));
}

async function addEvent(tripId, event, { asIdea }) {
  if (!readTrip(tripId)) await tripActions.refreshTrip(tripId);
  const planned = dayForEvent(event, readTrip(tripId), todayAt(event));
  if (!planned) throw new Error(i18n.t('events.noSharedDay'));
  const { day, index } = planned;
  const fields = stopFieldsFromEvent(event, day.date);
  if (asIdea) return addToIdeas(tripId, [{ ...fields, event }], event.title);
  await tripActions.addToDay(tripId, { ...fields, dayId: day.id }, { event });
  return toast(i18n.t('trips.addStop.added', { title: event.title, number: index + 1 }), {
    title: i18n.t('trips.addTo.open'),
    onPress: () => openTrip(tripId),
  });
}

/** Offers the trips whose dates meet the event's, or a new trip on those dates. */
export function AddEventToTrip({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const trips = (useTripCards().data ?? []).filter((trip) => can(trip.role, 'edit') && dateIn(trip, event));
  const add = useMutation({
    mutationFn: ({ tripId, asIdea }) => addEvent(tripId, event, { asIdea }),
    onError: toastError,
  });
  const dates = tripDatesFor(event, todayAt(event));

  function startTrip() {
    setChoosing(false);
    navigation.navigate('TripEditor', {
      ...dates,
      ...(event.cityId && { cityId: event.cityId }),
      firstStop: { ...stopFieldsFromEvent(event, dates.startDate), date: dates.startDate, event },
    });
  }

  function choose(tripId, asIdea) {
    setChoosing(false);
    if (holds(tripId, event)) openTrip(tripId);
    else add.mutate({ tripId, asIdea });
  }

  return (
    <>
      <Button
        icon={Plus}
        title={t('trips.addTo.title')}
        busy={add.isPending}
        onPress={trips.length > 0 ? () => setChoosing(true) : startTrip}
      />
      {choosing && (
        <Sheet kicker={event.title} title={t('trips.addTo.title')} onClose={() => setChoosing(false)}>
          {trips.map((trip) => (
            <ListRow
              key={trip.id}
              icon={holds(trip.id, event) ? Check : Luggage}
              title={trip.title}
              detail={holds(trip.id, event) ? t('events.inTrip') : whereAndWhen(trip, event)}
              onPress={() => choose(trip.id)}
              end={
                !holds(trip.id, event) && (
                  <Button
                    small
                    kind="soft"
                    icon={Lightbulb}
                    title={t('ideas.title')}
                    label={t('ideas.addToTrip', { title: trip.title })}
                    onPress={() => choose(trip.id, true)}
                  />
                )
              }
            />
          ))}
          <ListRow icon={Plus} title={t('trips.addTo.newTrip')} detail={dateRangeText(dates)} onPress={startTrip} />
        </Sheet>
      )}
    </>
  );
}
