import { useEffect, useEffectEvent } from 'react';
import { hasLocation, pointText } from '../../../../../domain/geo/points.js';
import { LIMITS } from '../../../../../domain/limits.js';
import { clip } from '../../../../../domain/text.js';
import { citiesOfDays } from '../../../../../domain/trips/dayCity.js';
import { dateOfDay } from '../../../../../domain/trips/days.js';
import { TRANSPORT_MODES } from '../../../../../domain/trips/stops.js';
import { useSearch } from '../../../api/search';
import { DateField, Labelled, PillChoice, stopIcon, TimeField } from '../../../components';
import { VenuePicker } from '../../../components/places/VenuePicker';
import { useTranslation } from '../../../i18n';
import { zoneText } from '../../../i18n/format';
import { CodeField } from './BookingFields';
import { Pair } from './Pair';
import { journeyName } from './values';

/** Where to search for each end. A day that starts a new city is left from the one before. */
function likelyEnds(trip, dayId) {
  const cities = citiesOfDays(trip).map((city) => (hasLocation(city) ? city : undefined));
  const today = trip.days.findIndex(({ id }) => id === dayId);
  const from = cities[Math.max(0, today - 1)];
  return { from, to: cities[today]?.id === from?.id ? (cities[today + 1] ?? from) : cities[today] };
}

/** One end of a journey, as `{ title, lat, lng, timeZone }`. Text that is typed and not picked is kept, with no pin. */
function End({ end, onChange, ...picker }) {
  // A dropped pin comes with no zone, and the phone has no table of them. A search for its position has one.
  const lacksZone = hasLocation(end) && !end.timeZone;
  const search = useSearch(lacksZone ? pointText(end) : '');
  const foundZone = lacksZone && !search.isPlaceholderData && search.data?.items[0]?.timeZone;
  const takeZone = useEffectEvent((timeZone) => onChange({ ...end, timeZone }));
  useEffect(() => {
    if (foundZone) takeZone(foundZone);
  }, [foundZone]);

  const take = ({ name, lat = null, lng = null, timeZone }) =>
    onChange({ title: clip(name, LIMITS.stopTitle), lat, lng, timeZone });
  return (
    <VenuePicker
      {...picker}
      type="transport"
      value={hasLocation(end) ? { name: end.title || pointText(end), lat: end.lat, lng: end.lng } : null}
      address={end.title}
      onText={(name) => take({ name })}
      onChange={(venue) => take(venue ?? { name: '' })}
    />
  );
}

/** A flight, train, bus or ferry. `day` is the field for the day it leaves, and `onFrom` takes the place it leaves from. */
export function JourneyFields({ trip, form, day, onFrom }) {
  const { t } = useTranslation();
  const { values, errors } = form;
  const from = { title: values.address, lat: values.lat, lng: values.lng, timeZone: values.timeZone };
  const arrival = values.arrival ?? {
    title: '',
    lat: null,
    lng: null,
    date: dateOfDay(trip, values.dayId),
    time: null,
  };
  const near = likelyEnds(trip, values.dayId);
  const modes = TRANSPORT_MODES.map((mode) => ({
    value: mode,
    title: t(`stopForm.modes.${mode}`),
    icon: stopIcon('transport', mode),
  }));

  // The name follows the mode and the destination until the user writes one.
  function change(changes) {
    const hasOwnName = values.title.trim() && values.title !== journeyName(values);
    form.set({ ...changes, ...(!hasOwnName && { title: journeyName({ ...values, ...changes }) }) });
  }
  const arrive = (changes) => change({ arrival: { ...arrival, ...changes } });
  const arrivalField = (name) => ({
    value: arrival[name],
    error: errors[`arrival.${name}`],
    onChange: (value) => arrive({ [name]: value }),
  });
  const clockOf = (end) => (hasLocation(end) && end.timeZone ? zoneText(end) : t('stopForm.journey.clock'));

  return (
    <>
      <Labelled label={t('stopForm.journey.mode')}>
        <PillChoice
          wrap
          label={t('stopForm.journey.mode')}
          options={modes}
          value={values.mode}
          onChange={(mode) => change({ mode })}
        />
      </Labelled>
      <End
        label={t('stopForm.journey.from')}
        searchLabel={t('stopForm.journey.searchFrom')}
        end={from}
        near={near.from}
        error={errors.address}
        onChange={onFrom}
      />
      <End
        label={t('stopForm.journey.to')}
        searchLabel={t('stopForm.journey.searchTo')}
        end={arrival}
        near={near.to}
        error={errors['arrival.title']}
        onChange={arrive}
      />
      {day}
      <TimeField clearable label={t('stopForm.journey.departureTime')} hint={clockOf(from)} {...form.field('time')} />
      <Pair>
        <DateField label={t('stopForm.journey.arrivalDate')} {...arrivalField('date')} />
        <TimeField
          clearable
          label={t('stopForm.journey.arrivalTime')}
          hint={clockOf(arrival)}
          {...arrivalField('time')}
        />
      </Pair>
      <Pair>
        <CodeField form={form} name="serviceNumber" label={t(`stopForm.journey.number.${values.mode ?? 'any'}`)} />
        <CodeField form={form} name="seat" label={t('stopForm.journey.seat')} />
      </Pair>
    </>
  );
}
