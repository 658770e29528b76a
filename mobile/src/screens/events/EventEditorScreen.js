import { useState } from 'react';
import { addDays, daysBetween } from '../../../../domain/dates.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { datePart, timePart } from '../../../../domain/localTime.js';
import { newEventInput } from '../../../../domain/schemas/events.js';
import { typedLink } from '../../../../domain/text.js';
import { useEvent, useSaveEvent } from '../../api/events';
import { useCity } from '../../api/places';
import {
  Button,
  confirm,
  DateField,
  Labelled,
  LoadingPage,
  Notice,
  Page,
  Row,
  SwitchRow,
  TextField,
  TimeField,
} from '../../components';
import { VenuePicker } from '../../components/places/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n, useTranslation } from '../../i18n';
import { timesText } from '../../i18n/format';
import { leaveScreen } from '../../navigation/actions';
import { RepeatFields } from './RepeatFields';

export default function EventEditorScreen({ route, navigation }) {
  const { eventId, cityId, lat, lng } = route.params ?? {};
  const query = useEvent(eventId);
  const city = useCity(cityId).data;
  if (eventId && !query.data) return <LoadingPage query={query} />;
  const near = [query.data, { lat, lng }, city].find(hasLocation);
  return <EventForm event={query.data} city={city} near={near} navigation={navigation} />;
}

const momentOf = (local) => ({ date: local ? datePart(local) : null, time: local ? timePart(local) : null });

// The form holds the venue's `lat` and `lng` too, because the API reports a bad position under those names.
const valuesOf = (event = {}) => ({
  title: event.title ?? '',
  lat: event.lat,
  lng: event.lng,
  venue: event.id
    ? {
        name: event.venueName || event.address || i18n.t('common.venue.droppedPin'),
        address: event.address,
        lat: event.lat,
        lng: event.lng,
        place: { id: event.placeId },
      }
    : null,
  venueName: event.venueName ?? '',
  address: event.address ?? '',
  startsAt: momentOf(event.localStart),
  endsAt: momentOf(event.localEnd),
  description: event.description ?? '',
  link: event.link ?? '',
  repeats: null,
  repeatUntil: null,
  changesLater: false,
});

const toInput = ({ venue, startsAt, endsAt, link, repeatUntil, ...unchanged }) => ({
  ...unchanged,
  repeatUntil: (unchanged.repeats && repeatUntil) || null,
  link: typedLink(link),
  placeId: venue?.place?.id ?? null,
  startsAt: `${startsAt.date}T${startsAt.time}`,
  endsAt: `${endsAt.date ?? startsAt.date}T${endsAt.time}`,
});

/** The text fields that a picked venue fills in. A dropped pin has no name to give. */
const fieldsOfVenue = (venue) => ({
  venueName: venue && venue.name !== i18n.t('common.venue.droppedPin') ? venue.name : '',
  address: venue?.address ?? '',
});

function MomentFields({ name, value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <Labelled error={error}>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <DateField
          label={t(`events.editor.${name}Date`)}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
          style={{ flexGrow: 6, flexBasis: 160 }}
        />
        <TimeField
          label={t(`events.editor.${name}Time`)}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          style={{ flexGrow: 5, flexBasis: 140 }}
        />
      </Row>
    </Labelled>
  );
}

function EventForm({ event, city, near, navigation }) {
  const { t } = useTranslation();
  const { findDuplicate, save } = useSaveEvent(event?.id);

  const askToPostAnyway = (duplicate) =>
    confirm({
      title: t('events.editor.duplicateTitle'),
      message: t('events.editor.duplicateMessage', { title: duplicate.title, when: timesText(duplicate) }),
      confirmLabel: t('events.editor.postAnyway'),
    });

  async function onSubmit(input, { changesLater }) {
    const duplicate = await findDuplicate(input);
    if (duplicate && !(await askToPostAnyway(duplicate))) return;
    const saved = await save(input, changesLater ? 'following' : 'this');
    if (event) leaveScreen(navigation);
    else navigation.replace('Event', { eventId: saved.id });
  }

  const form = useForm({ schema: newEventInput, initial: valuesOf(event), toInput, onSubmit });
  useDiscardGuard(form.dirty && !form.busy);
  const { startsAt, endsAt } = form.values;

  // Text that the user typed stays. Text that the last venue filled in is replaced by the new venue's.
  function pickVenue(venue) {
    const [before, after] = [fieldsOfVenue(form.values.venue), fieldsOfVenue(venue)];
    const isTyped = (name) => form.values[name] && form.values[name] !== before[name];
    const filled = Object.fromEntries(Object.entries(after).filter(([name]) => !isTyped(name)));
    form.set({ venue, lat: venue?.lat, lng: venue?.lng, ...filled });
  }

  // The event keeps its length in days. A date that is being typed is empty for a moment, so the length has its own state.
  const [extraDays, setExtraDays] = useState(
    event ? daysBetween(datePart(event.localStart), datePart(event.localEnd)) : 0,
  );

  function moveStart(start) {
    const hasNewDate = start.date && start.date !== startsAt.date;
    form.set({ startsAt: start, ...(hasNewDate && { endsAt: { ...endsAt, date: addDays(start.date, extraDays) } }) });
  }

  function moveEnd(end) {
    if (end.date && startsAt.date) setExtraDays(Math.max(0, daysBetween(startsAt.date, end.date)));
    form.set({ endsAt: end });
  }

  const leavesPin = event && form.values.address !== event.address && form.values.lat === event.lat;

  const footer = (
    <>
      <Notice tone="danger" message={form.summary} />
      <Button title={t(event ? 'common.save' : 'events.editor.post')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page kicker={city?.name} title={t(event ? 'events.editor.edit' : 'events.editor.new')} footer={footer}>
      <TextField label={t('events.editor.title')} {...form.field('title')} />
      <VenuePicker
        label={t('events.editor.venue')}
        type="event"
        near={near}
        value={form.values.venue}
        error={(form.errors.lat ?? form.errors.lng) && t('events.editor.venueNeeded')}
        onChange={pickVenue}
      />
      <TextField label={t('events.editor.venueName')} {...form.field('venueName')} />
      <TextField label={t('events.editor.address')} {...form.field('address')} />
      <Notice tone="warning" message={leavesPin && t('events.editor.pinUnmoved')} />
      <MomentFields name="start" {...form.field('startsAt')} onChange={moveStart} />
      <MomentFields
        name="end"
        {...form.field('endsAt')}
        value={{ ...endsAt, date: endsAt.date ?? startsAt.date }}
        onChange={moveEnd}
      />
      {!event && <RepeatFields form={form} />}
      {event?.seriesId && <SwitchRow title={t('events.series.changeLater')} {...form.field('changesLater')} />}
      <Notice message={t(event ? 'events.editor.changeHint' : 'events.editor.hint')} />
      <TextField multiline label={t('events.editor.description')} {...form.field('description')} />
      <TextField
        label={t('events.editor.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('link')}
      />
    </Page>
  );
}
