import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { tripLength } from '../../../../domain/dates.js';
import { LIMITS } from '../../../../domain/limits.js';
import { newTrip } from '../../../../domain/schemas/trips.js';
import { clip } from '../../../../domain/text.js';
import { citiesOfVisits } from '../../../../domain/trips/cityNights.js';
import { destinationOf } from '../../../../domain/trips/dayCity.js';
import { useCity } from '../../api/places';
import { Button, CityField, DateField, LoadingPage, Notice, Page, Row, TextField } from '../../components';
import { AlreadyOn } from '../../components/events/AlreadyOn';
import { NewerText, useNewerText } from '../../components/sync/NewerText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n, useTranslation } from '../../i18n';
import { cityArea } from '../../i18n/format';
import { leaveScreen, navigationRef, openTrip } from '../../navigation/actions';
import { readTrip, tripActions } from '../../sync';
import { findRecord } from '../../sync/actions';
import { CityRows } from './CityRows';
import { DateChangeSheet } from './DateChangeSheet';
import { keepingNotePrivate } from './NoteFields';
import { RangeCalendar } from './RangeCalendar';
import { firstDayOf, shownVisits, visitsProblem, withDates, withVisits } from './routeFields';
import { askWhichCity, changeOutline, createTrip, saveCities } from './tripChanges';
import { WithTrip } from './WithTrip';

export default function TripEditorScreen({ route }) {
  const { tripId, cityId, ...given } = route.params ?? {};
  const city = useCity(cityId);
  if (tripId) return <WithTrip tripId={tripId}>{(trip) => <TripForm trip={trip} />}</WithTrip>;
  if (cityId && !city.data) return <LoadingPage query={city} />;
  return <TripForm startCity={city.data} {...given} />;
}

/** "Rome, 4 days", or with several cities "Rome to Venice, 10 days". */
function suggestedTitle(values, trip) {
  const first = values.destinationCity.trim();
  const onward = shownVisits(values, trip).slice(1);
  const last = onward.findLast(({ city }) => city && city.name !== first)?.city.name;
  const where = first && last ? i18n.t('cities.editor.span', { first, last }) : first;
  const [city, count] = [clip(where, LIMITS.tripTitle - 12), tripLength(values)];
  return city && count > 0 && count <= LIMITS.tripDays ? i18n.t('trips.editor.suggestedTitle', { city, count }) : city;
}

function TripForm({ trip, startCity, startDate = null, endDate = startDate, note: firstNote = '', firstStop, next }) {
  const { t } = useTranslation();
  const [city, setCity] = useState(startCity);
  // The version that the user started from, whatever polls bring meanwhile.
  const [opened] = useState(trip);
  const [dateQuestion, setDateQuestion] = useState(null);
  const navigation = useNavigation();
  const start = trip ?? {
    destinationCity: startCity?.name ?? '',
    cityId: startCity?.id ?? null,
    startDate,
    endDate,
    note: firstNote,
  };

  async function withDestination(input) {
    if (input.cityId || !form.changed.includes('destinationCity')) return { input, town: city };
    const town = await askWhichCity(input.destinationCity);
    if (!town) return { input: { ...input, cityId: town } };
    const placed = { ...input, cityId: town.id, destinationCity: town.name };
    return {
      input: {
        ...placed,
        title: form.values.title === null ? suggestedTitle({ ...form.values, ...placed }, opened) : input.title,
      },
      town,
    };
  }

  async function save(typed) {
    const problem = visitsProblem(visits, typed);
    if (problem) throw Object.assign(new Error(problem), { fields: { visits: problem } });
    const citiesFrom = (destination) => citiesOfVisits([{ ...visits[0], city: destination }, ...visits.slice(1)]);
    const { input, town } = await withDestination(typed);
    if (!trip) {
      const tripId = await createTrip(input, town, firstStop, citiesFrom(town));
      openTrip(tripId);
      return next === 'draft' ? navigationRef.navigate('Draft', { tripId }) : undefined;
    }
    const names = input.title === opened.title ? form.changed : [...form.changed, 'title'];
    const { note, visits: _visits, ...outline } = Object.fromEntries(names.map((name) => [name, input[name]]));
    const askAboutDates = (effects) =>
      new Promise((onAnswer) => setDateQuestion({ range: input, effects, onAnswer })).finally(() =>
        setDateQuestion(null),
      );
    const hasOutline = Object.keys(outline).length > 0;
    if (hasOutline && !(await changeOutline(trip.id, { cityId: input.cityId, ...outline }, askAboutDates))) return;
    const saved = values.visits && readTrip(trip.id);
    if (saved) await saveCities(saved, citiesFrom(destinationOf(saved)));
    if (note !== undefined)
      await tripActions.editTripNote(trip.id, keepingNotePrivate({ note }, opened), { seen: newer.seen });
    return leaveScreen(navigation);
  }

  const form = useForm({
    schema: newTrip,
    initial: {
      title: trip && trip.title !== suggestedTitle(trip, trip) ? trip.title : null,
      destinationCity: start.destinationCity,
      cityId: start.cityId,
      startDate: start.startDate,
      endDate: start.endDate,
      note: start.note,
      visits: null,
    },
    // The title follows the destination and dates until the user writes their own.
    toInput: (values) => ({
      ...values,
      title: values.title ?? suggestedTitle(values, opened),
    }),
    onSubmit: save,
  });
  const newer = useNewerText(form, trip && findRecord(opened, trip.id), trip && findRecord(trip, trip.id));
  useDiscardGuard(form.dirty && !form.busy);
  const { values } = form;
  const visits = shownVisits(values, opened);
  const setDates = (dates) => form.set(withDates(values, dates));
  const dateField = (name) => ({ ...form.field(name), onChange: (date) => setDates({ [name]: date }) });

  function setDestination(destinationCity, picked) {
    setCity(picked);
    form.set({ destinationCity, cityId: picked?.id ?? null });
  }

  const footer = (
    <>
      <NewerText newer={newer} />
      <Notice tone="danger" message={form.summary} />
      <Button
        title={t(trip ? 'common.save' : 'trips.editor.create')}
        busy={form.busy}
        disabled={newer.isWaiting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Page title={t(trip ? 'trips.menu.TripEditor' : 'trips.list.new')} footer={footer}>
      <CityField
        allowsFreeText
        autoFocus={!start.destinationCity}
        label={t('trips.editor.destination')}
        placeholder={t('trips.editor.destinationExample')}
        hint={city && cityArea(city)}
        {...form.field('destinationCity')}
        picked={Boolean(values.cityId) || !form.changed.includes('destinationCity')}
        onChange={(text) => setDestination(text, null)}
        onPick={(picked) => {
          Keyboard.dismiss();
          setDestination(picked.name, picked);
        }}
      />
      <CityRows
        visits={visits}
        destinationName={values.destinationCity.trim()}
        startDate={firstDayOf(values)}
        error={form.errors.visits}
        onChange={(changed) => form.set(withVisits(values, changed))}
      />
      <Row style={{ alignItems: 'flex-start' }}>
        <DateField label={t('trips.editor.firstDay')} style={{ flex: 1 }} {...dateField('startDate')} />
        <DateField label={t('trips.editor.lastDay')} style={{ flex: 1 }} {...dateField('endDate')} />
      </Row>
      <RangeCalendar startDate={values.startDate} endDate={values.endDate} onChange={setDates} />
      {!trip && values.cityId && (
        <AlreadyOn
          cityId={values.cityId}
          cityName={values.destinationCity}
          startDate={values.startDate}
          endDate={values.endDate}
        />
      )}
      <TextField
        label={t('trips.editor.title')}
        {...form.field('title')}
        value={values.title ?? suggestedTitle(values, opened)}
      />
      <TextField
        multiline
        label={t('trips.note.optional')}
        hint={(!opened || opened.notePrivate) && t('trips.note.privateHint')}
        {...form.field('note')}
      />
      {dateQuestion && <DateChangeSheet {...dateQuestion} />}
    </Page>
  );
}
