import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { cityOfDay, hasCityDays } from '../../../../domain/trips/dayCity.js';
import { mergeNotes } from '../../../../domain/trips/days.js';
import { can } from '../../../../domain/trips/members.js';
import { Button, Card, ListRow, Loaded, Notice, Page, Placeholder, Text, toast } from '../../components';
import { addToIdeas } from '../../components/trips/addToIdeas';
import { dayTitle } from '../../components/trips/DayPills';
import { useTranslation } from '../../i18n';
import { dateRangeText } from '../../i18n/format';
import { leaveScreen, openTrip } from '../../navigation/actions';
import { tripActions, useTrip, useTripCards } from '../../sync';
import { CalendarDays, Lightbulb, Luggage, Plus } from '../../theme/icons';

/** Adds `stops` (fields, each with an optional `place`, `event` or `truckStop`) and a `note` to a day, or the stops to the ideas. `date` marks the day that suits. */
export default function AddToTripScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { stops = [], note, date } = route.params ?? {};
  const cards = useTripCards();
  const editable = cards.data?.filter((card) => can(card.role, 'edit'));
  const [chosenId, setChosenId] = useState(null);
  const tripId = chosenId ?? (editable?.length === 1 ? editable[0].id : null);
  const what = stops.length === 1 ? stops[0].title : t('trips.stopCount', { count: stops.length });

  const add = useMutation({
    async mutationFn({ day, number }) {
      if (!day) return addToIdeas(tripId, stops, what).then(() => leaveScreen(navigation));
      for (const { place, event, truckStop, ...fields } of stops)
        await tripActions.addToDay(tripId, { ...fields, dayId: day.id }, { place, event, truckStop });
      if (note) await tripActions.editDay(tripId, day.id, mergeNotes([day, { note, notePrivate: true }]));
      toast(t('trips.addStop.added', { title: what, number }), {
        title: t('trips.addTo.open'),
        onPress: () => openTrip(tripId),
      });
      return leaveScreen(navigation);
    },
  });
  const startTrip = () =>
    navigation.replace('TripEditor', { firstStop: stops, ...(note && { note }), ...(date && { startDate: date }) });

  return (
    <Page kicker={what} title={t('trips.addTo.title')}>
      <Notice tone="danger" message={add.error?.message} />
      {tripId ? (
        <DayChoice
          tripId={tripId}
          date={date}
          offersIdeas={!note}
          disabled={add.isPending || add.isSuccess}
          onChoose={add.mutate}
        />
      ) : (
        <Loaded query={{ ...cards, data: editable }}>
          {(trips) =>
            trips.length > 0 ? (
              <Card>
                {trips.map((trip) => (
                  <ListRow
                    key={trip.id}
                    icon={Luggage}
                    title={trip.title}
                    detail={dateRangeText(trip)}
                    onPress={() => setChosenId(trip.id)}
                  />
                ))}
              </Card>
            ) : (
              <Placeholder icon={Luggage} title={t('trips.addTo.noTrips')} message={t('trips.addTo.noTripsMessage')} />
            )
          }
        </Loaded>
      )}
      {chosenId && <Button kind="plain" title={t('trips.addTo.otherTrip')} onPress={() => setChosenId(null)} />}
      <Button kind="soft" icon={Plus} title={t('trips.addTo.newTrip')} onPress={startTrip} />
    </Page>
  );
}

function DayChoice({ tripId, date, offersIdeas, disabled, onChoose }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useTrip(tripId)}>
      {(trip) => (
        <Card>
          <Text variant="heading">{trip.title}</Text>
          {offersIdeas && (
            <ListRow
              icon={Lightbulb}
              title={t('ideas.title')}
              detail={t('ideas.decideLater')}
              disabled={disabled}
              onPress={() => onChoose({})}
            />
          )}
          {trip.days.map((day, i) => (
            <ListRow
              key={day.id}
              icon={CalendarDays}
              title={dayTitle(day, i)}
              detail={[
                hasCityDays(trip) && cityOfDay(trip, day.id).name,
                day.date === date
                  ? t('trips.addTo.suits')
                  : t('trips.stopCount', { count: trip.stops.filter((stop) => stop.dayId === day.id).length }),
              ]
                .filter(Boolean)
                .join(' · ')}
              disabled={disabled}
              onPress={() => onChoose({ day, number: i + 1 })}
            />
          ))}
        </Card>
      )}
    </Loaded>
  );
}
