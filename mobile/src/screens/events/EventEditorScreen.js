import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { addDays, daysBetween } from '../../../../domain/dates.js';
import { hasLocation } from '../../../../domain/geo/points.js';
import { typedLink } from '../../../../domain/text.js';
import { newEventInput } from '../../../../domain/schemas/events.js';
import { dateOfWall, timeOfWall } from '../../../../domain/localTime.js';
import { refreshEventLists, useCity, useEvent } from '../../api/alerts';
import { api } from '../../api/client';
import {
  Button,
  confirm,
  DateField,
  Labelled,
  Loaded,
  Notice,
  Page,
  Row,
  TextField,
  TimeField,
} from '../../components';
import { VenuePicker } from '../../components/places/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n, useTranslation } from '../../i18n';
import { timesText } from '../../i18n/format';
import { leaveScreen } from '../../navigation/actions';

export default function EventEditorScreen({ route, navigation }) {
  const { eventId, cityId, lat, lng } = route.params ?? {};
  const query = useEvent(eventId);
  const city = useCity(cityId).data;
  if (eventId && !query.data)
    return (
      <Page>
        <Loaded query={query} />
      </Page>
    );
  const near = [query.data, { lat, lng }, city].find(hasLocation);
  return <EventForm event={query.data} city={city} near={near} navigation={navigation} />;
}

// The form's `startsAt`, `endsAt` and `lat` are named as the API names them, so its refusals land beside them.
const momentOf = (wall) => ({ date: wall ? dateOfWall(wall) : null, time: wall ? timeOfWall(wall) : null });

const valuesOf = (event = {}) => ({
  title: event.title ?? '',
  lat: event.id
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
});

const toInput = ({ lat: venue, startsAt, endsAt, link, ...text }) => ({
  ...text,
  link: typedLink(link),
  lat: venue?.lat,
  lng: venue?.lng,
  placeId: venue?.place?.id ?? null,
  startsAt: `${startsAt.date}T${startsAt.time}`,
  endsAt: `${endsAt.date ?? startsAt.date}T${endsAt.time}`,
});

/** The words that a picked venue brings. A bare pin brings none. */
const wordsOf = (venue) => ({
  venueName: venue && venue.name !== i18n.t('common.venue.droppedPin') ? venue.name : '',
  address: venue?.address ?? '',
});

function MomentFields({ name, value, error, onChange }) {
  const { t } = useTranslation();
  return (
    <Labelled error={error}>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <DateField
          label={t(`alerts.editor.${name}Date`)}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
          style={{ flexGrow: 6, flexBasis: 160 }}
        />
        <TimeField
          label={t(`alerts.editor.${name}Time`)}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          style={{ flexGrow: 5, flexBasis: 140 }}
        />
      </Row>
    </Labelled>
  );
}

async function isWantedDespiteDuplicates(input) {
  const [twin] = (await api.send('post', '/events/duplicates', input)).items;
  if (!twin) return true;
  const message = i18n.t('alerts.editor.duplicateMessage', { title: twin.title, when: timesText(twin) });
  return confirm({
    title: i18n.t('alerts.editor.duplicateTitle'),
    message,
    confirmLabel: i18n.t('alerts.editor.postAnyway'),
  });
}

function EventForm({ event, city, near, navigation }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  // If a post whose reply was lost did land, what the user has changed since becomes an edit of it.
  const mayBePosted = useRef(false);
  const post = (input) =>
    api.post('/events', input).catch((error) => {
      if (error.code === 'outcome_unknown') mayBePosted.current = true;
      if (error.code !== 'already_saved') throw error;
      return api.patch(`/events/${error.earlier.id}`, input);
    });

  async function save(input) {
    // The search for duplicates would find that post itself.
    if (!event && !mayBePosted.current && !(await isWantedDespiteDuplicates(input))) return;
    const saved = await (event ? api.patch(`/events/${event.id}`, input) : post(input));
    refreshEventLists(client);
    if (event) leaveScreen(navigation);
    else navigation.replace('Event', { eventId: saved.id });
  }

  const form = useForm({ schema: newEventInput, initial: valuesOf(event), toInput, onSubmit: save });
  useDiscardGuard(form.dirty && !form.busy);
  const { startsAt, endsAt } = form.values;

  // What the user typed stays, and what came with the last venue makes way for the next one's.
  function pickVenue(venue) {
    const [before, words] = [wordsOf(form.values.lat), wordsOf(venue)];
    const isTyped = (name) => form.values[name] && form.values[name] !== before[name];
    form.set({ lat: venue, ...Object.fromEntries(Object.entries(words).filter(([name]) => !isTyped(name))) });
  }

  // The event keeps its length in days. A date that is being typed is empty for a moment, so the length is kept apart.
  const [extraDays, setExtraDays] = useState(
    event ? daysBetween(dateOfWall(event.localStart), dateOfWall(event.localEnd)) : 0,
  );

  function moveStart(start) {
    const hasNewDate = start.date && start.date !== startsAt.date;
    form.set({ startsAt: start, ...(hasNewDate && { endsAt: { ...endsAt, date: addDays(start.date, extraDays) } }) });
  }

  function moveEnd(end) {
    if (end.date && startsAt.date) setExtraDays(Math.max(0, daysBetween(startsAt.date, end.date)));
    form.set({ endsAt: end });
  }

  const leavesPin = event && form.values.address !== event.address && form.values.lat?.lat === event.lat;

  const footer = (
    <>
      <Notice tone="danger" message={form.summary} />
      <Button title={t(event ? 'common.save' : 'alerts.editor.post')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Page kicker={city?.name} title={t(event ? 'alerts.editor.edit' : 'alerts.editor.new')} footer={footer}>
      <TextField label={t('alerts.editor.title')} {...form.field('title')} />
      <VenuePicker
        label={t('alerts.editor.venue')}
        type="event"
        near={near}
        {...form.field('lat')}
        error={form.errors.lat && t('alerts.editor.venueNeeded')}
        onChange={pickVenue}
      />
      <TextField label={t('alerts.editor.venueName')} {...form.field('venueName')} />
      <TextField label={t('alerts.editor.address')} {...form.field('address')} />
      <Notice tone="warning" message={leavesPin && t('alerts.editor.pinUnmoved')} />
      <MomentFields name="start" {...form.field('startsAt')} onChange={moveStart} />
      <MomentFields
        name="end"
        {...form.field('endsAt')}
        value={{ ...endsAt, date: endsAt.date ?? startsAt.date }}
        onChange={moveEnd}
      />
      <Notice message={t(event ? 'alerts.editor.changeHint' : 'alerts.editor.hint')} />
      <TextField multiline label={t('alerts.editor.description')} {...form.field('description')} />
      <TextField
        label={t('alerts.editor.link')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('link')}
      />
    </Page>
  );
}
