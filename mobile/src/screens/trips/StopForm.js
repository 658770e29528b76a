import { STOP_TYPES } from '../../../../domain/places/places.js';
import { stopInTrip } from '../../../../domain/schemas/stopInTrip.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { isStay } from '../../../../domain/trips/stays.js';
import { Button, Labelled, Notice, Page, PillChoice, stopTypeOptions, TextField, TimeField } from '../../components';
import { DayPills } from '../../components/trips/DayPills';
import { MealField } from '../../components/meals/MealField';
import { NewerText, useNewerText } from '../../components/sync/NewerText';
import { VenuePicker } from '../../components/places/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { stopIn } from '../../sync/actions';
import { LinkField, NoteFields } from './NoteFields';
import { BookingFields } from './stopForm/BookingFields';
import { JourneyFields } from './stopForm/JourneyFields';
import { LengthField } from './stopForm/LengthField';
import { OtherVenueNotice } from './stopForm/OtherVenueNotice';
import { Pair } from './stopForm/Pair';
import { StayFields } from './stopForm/StayFields';
import { changedFields, inputOf, journeyName, onDay, valuesOf } from './stopForm/values';
import { useStopVenue } from './useStopVenue';
import { anchorOf } from './venues';

/** Every field of a stop. `onSave(input, { changed, place, zones, seen })` stores it and leaves. */
export function StopForm({ trip, stop, title, saveTitle, pinFirst, onSave }) {
  const { t } = useTranslation();
  const initial = valuesOf(stop);
  const form = useForm({
    schema: stopInTrip(trip),
    initial,
    toInput: inputOf,
    onSubmit: (input, values) =>
      onSave(input, {
        changed: changedFields(initial, values),
        place: venue?.place,
        zones: { timeZone: values.timeZone, arrivalTimeZone: values.arrival?.timeZone },
        seen: newer.seen,
      }),
  });
  const newer = useNewerText(form, stop, stopIn(trip, stop.id));
  useDiscardGuard(form.dirty && !form.busy);

  const { values } = form;
  const { venue, rename, pickType, choose: chooseVenue, writeAddress, leaveFrom } = useStopVenue(trip, stop, form);

  const footer = (
    <>
      <NewerText newer={newer} />
      <Notice tone="danger" message={form.summary} />
      <Button title={saveTitle} busy={form.busy} disabled={newer.isWaiting} onPress={form.submit} />
    </>
  );
  const kind = (
    <Labelled label={t('trips.stop.type')}>
      <PillChoice
        wrap
        label={t('trips.stop.type')}
        options={stopTypeOptions(STOP_TYPES)}
        {...form.field('type')}
        onChange={pickType}
      />
    </Labelled>
  );
  const day = (label) => (
    <Labelled label={label}>
      <DayPills days={trip.days} value={values.dayId} onChange={(dayId) => form.set(onDay(trip, values, dayId))} />
    </Labelled>
  );
  const noteAndLink = (
    <>
      <NoteFields form={form} trip={trip} />
      <LinkField form={form} />
    </>
  );
  // What and where come first for a new stop. An edit is mostly of the time or the note.
  const isNew = !stop.id;
  const isTypeOpen = isNew && stop.type === 'other';

  if (isJourney(values))
    return (
      <Page kicker={trip.title} title={title} footer={footer}>
        {!isJourney(stop) && kind}
        <JourneyFields trip={trip} form={form} day={day(t('stopForm.journey.departureDay'))} onFrom={leaveFrom} />
        <BookingFields form={form} />
        <TextField label={t('trips.stop.name')} placeholder={journeyName(values)} {...form.field('title')} />
        {noteAndLink}
        {isJourney(stop) && !isNew && kind}
      </Page>
    );

  const where = (
    <VenuePicker
      label={t('trips.stop.where')}
      value={venue}
      address={values.address}
      error={form.errors.address}
      onText={writeAddress}
      type={values.type}
      near={anchorOf(trip, values.dayId)}
      landmarks={trip.stops.filter(({ id }) => id !== stop.id)}
      startPinning={pinFirst}
      onChange={chooseVenue}
    />
  );
  const isLodging = values.type === 'lodging';
  // A field that is rarely wanted for this type still shows if the stop has something in it, so nothing is saved unseen.
  const holds = (...names) => names.some((name) => initial[name] || values[name]);
  const hasActivity = !isStay(values) || holds('activity', 'meal');
  const isWhereFirst = pinFirst || (isNew && stop.type === 'lodging');
  return (
    <Page kicker={trip.title} title={title} footer={footer}>
      {isWhereFirst && where}
      <TextField label={t('trips.stop.name')} {...form.field('title')} onChange={rename} />
      <OtherVenueNotice stop={stop} values={values} venue={venue} onOtherVenue={() => chooseVenue(null)} />
      {isNew && !isWhereFirst && where}
      {isTypeOpen && kind}
      {isLodging && day(t('stopForm.stay.checkIn'))}
      {isLodging && <StayFields trip={trip} form={form} />}
      {(isLodging || holds('phone', 'bookingRef')) && <BookingFields form={form} />}
      <Pair>
        <TimeField
          clearable
          label={t(isStay(values) ? 'stopForm.stay.checkInTime' : 'trips.stop.time')}
          {...form.field('time')}
        />
        {hasActivity && (
          <TextField
            label={t('trips.stop.activity')}
            placeholder={t('trips.stop.activityExample')}
            {...form.field('activity')}
          />
        )}
      </Pair>
      <LengthField
        label={t(isStay(values) ? 'stopForm.stay.length' : 'stopForm.length.label')}
        {...form.field('durationMin')}
      />
      {hasActivity && (
        <MealField
          trip={trip}
          stop={values}
          place={venue?.place}
          value={values.meal}
          onChange={(meal) => form.set({ meal })}
        />
      )}
      {noteAndLink}
      {!isTypeOpen && kind}
      {!isLodging && day(t('trips.dayFilter'))}
      {!isNew && where}
    </Page>
  );
}
