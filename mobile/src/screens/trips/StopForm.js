import { StyleSheet } from 'react-native';
import { newStopInput } from '../../../../domain/schemas/stops.js';
import { namesVenue } from '../../../../domain/trips/stops.js';
import { guessStopType } from '../../../../domain/trips/writtenStop.js';
import {
  Button,
  Labelled,
  Notice,
  Page,
  PillChoice,
  Row,
  stopTypeOptions,
  TextField,
  TimeField,
} from '../../components';
import { DayPills } from '../../components/trips/DayPills';
import { MealField } from '../../components/meals/MealField';
import { NewerText, useNewerText } from '../../components/sync/NewerText';
import { VenuePicker } from '../../components/places/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { NoteFields } from './NoteFields';
import { useStopVenue } from './useStopVenue';
import { anchorOf } from './venues';

const FIELDS = [
  'title',
  'type',
  'dayId',
  'time',
  'activity',
  'note',
  'notePrivate',
  'placeId',
  'lat',
  'lng',
  'address',
  'meal',
  'link',
];

// A new stop's meal is guessed for as long as it is left undefined.
const guessesFor = ({ type, title }) => ({ meal: undefined, type: type === 'other' ? guessStopType(title) : type });

/** Every field of a stop. `onSave(input, { changed, place })` stores it and leaves. */
export function StopForm({ trip, stop, title, saveTitle, pinFirst, onSave }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: newStopInput,
    initial: { ...Object.fromEntries(FIELDS.map((name) => [name, stop[name]])), ...(!stop.id && guessesFor(stop)) },
    onSubmit: (input) => onSave(input, { changed: form.changed, place: venue?.place, seen: newer.seen }),
  });
  const newer = useNewerText(
    form,
    stop,
    trip.stops.find(({ id }) => id === stop.id),
  );
  useDiscardGuard(form.dirty && !form.busy);

  const { venue, rename, pickType, choose: chooseVenue, writeAddress } = useStopVenue(trip, stop, form);

  const footer = (
    <>
      <NewerText newer={newer} />
      <Notice tone="danger" message={form.summary} />
      <Button title={saveTitle} busy={form.busy} disabled={newer.isWaiting} onPress={form.submit} />
    </>
  );
  const where = (
    <VenuePicker
      label={t('trips.stop.where')}
      value={venue}
      address={form.values.address}
      error={form.errors.address}
      onText={writeAddress}
      type={form.values.type}
      near={anchorOf(trip, form.values.dayId)}
      landmarks={trip.stops.filter(({ id }) => id !== stop.id)}
      startPinning={pinFirst}
      onChange={chooseVenue}
    />
  );
  const kind = (
    <Labelled label={t('trips.stop.type')}>
      <PillChoice
        wrap
        label={t('trips.stop.type')}
        options={stopTypeOptions()}
        {...form.field('type')}
        onChange={pickType}
      />
    </Labelled>
  );
  const { title: name, placeId, lat } = form.values;
  const hasClaim = Boolean(placeId) || (Boolean(stop.checkedAt) && lat === stop.lat);
  const mayBeOtherVenue = venue && hasClaim && Boolean(name.trim()) && !namesVenue(name, venue.name);
  // What and where come first for a new stop. An edit is mostly of the time or the note.
  const isNew = !stop.id;
  return (
    <Page kicker={trip.title} title={title} footer={footer}>
      {pinFirst && where}
      <TextField label={t('trips.stop.name')} {...form.field('title')} onChange={rename} />
      {mayBeOtherVenue && (
        <Notice tone="warning" message={t('trips.stop.stillAt', { name: venue.name })}>
          <Button small kind="card" title={t('trips.stop.otherVenue')} onPress={() => chooseVenue(null)} />
        </Notice>
      )}
      {isNew && !pinFirst && where}
      {isNew && kind}
      <Row wrap style={styles.pair}>
        <TimeField clearable label={t('trips.stop.time')} style={styles.half} {...form.field('time')} />
        <TextField
          label={t('trips.stop.activity')}
          placeholder={t('trips.stop.activityExample')}
          style={styles.half}
          {...form.field('activity')}
        />
      </Row>
      <MealField
        trip={trip}
        stop={form.values}
        place={venue?.place}
        value={form.values.meal}
        onChange={(meal) => form.set({ meal })}
      />
      <NoteFields form={form} trip={trip} />
      <TextField
        label={t('search.link.label')}
        placeholder={t('search.link.example')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('link')}
        value={form.values.link ?? ''}
      />
      {!isNew && kind}
      <Labelled label={t('trips.dayFilter')}>
        <DayPills days={trip.days} {...form.field('dayId')} />
      </Labelled>
      {!isNew && where}
    </Page>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', rowGap: space.md },
  // Room for a twelve-hour time and its Clear button.
  half: { flexGrow: 1, flexBasis: 170 },
});
