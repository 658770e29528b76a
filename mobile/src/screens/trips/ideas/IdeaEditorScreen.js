import { useState } from 'react';
import { STOP_TYPES } from '../../../../../domain/places/places.js';
import { newIdeaInput } from '../../../../../domain/schemas/ideas.js';
import { pick } from '../../../../../domain/trips/merging.js';
import { newStop } from '../../../../../domain/trips/stops.js';
import { Button, Labelled, Notice, Page, PillChoice, stopTypeOptions, TextField } from '../../../components';
import { VenuePicker } from '../../../components/places/VenuePicker';
import { NewerText, useNewerText } from '../../../components/sync/NewerText';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n';
import { leaveScreen } from '../../../navigation/actions';
import { tripActions } from '../../../sync';
import { stopIn } from '../../../sync/actions';
import { keepingNotePrivate, LinkField, NoteFields } from '../NoteFields';
import { OtherVenueNotice } from '../stopForm/OtherVenueNotice';
import { changedFields, valuesOf } from '../stopForm/values';
import { useStopVenue } from '../useStopVenue';
import { anchorOf } from '../venues';
import { WithTrip } from '../WithTrip';

const FIELDS = ['title', 'type', 'placeId', 'lat', 'lng', 'address', 'durationMin', 'note', 'notePrivate', 'link'];

/** Edits `ideaId`, or with none writes a new idea, starting from a `title`, `address` and `link` or by dropping a `pin`. */
export default function IdeaEditorScreen({ route: { params }, navigation }) {
  return (
    <WithTrip tripId={params.tripId}>{(trip) => <IdeaForm trip={trip} {...params} navigation={navigation} />}</WithTrip>
  );
}

function IdeaForm({ trip, ideaId, title = '', address = '', link = null, pin, navigation }) {
  const { t } = useTranslation();
  // The version that the user started from, whatever polls bring meanwhile.
  const [idea] = useState(stopIn(trip, ideaId) ?? newStop({ dayId: null, type: 'other', title, address, link }, {}));
  const initial = valuesOf(idea);

  async function add(input) {
    const [id] = await tripActions.addIdeas(trip.id, [{ ...input, place: venue?.place }]);
    if (!id) throw new Error(t('ideas.already', { title: input.title }));
    navigation.popTo('Trip', { tripId: trip.id, view: 'ideas' });
  }

  async function change(input, values) {
    const changes = keepingNotePrivate(pick(input, changedFields(initial, values)), input);
    if (Object.keys(changes).length > 0)
      await tripActions.editStop(trip.id, idea.id, changes, { place: venue?.place, seen: newer.seen });
    leaveScreen(navigation);
  }

  const form = useForm({
    schema: newIdeaInput,
    initial,
    toInput: (values) => pick(values, FIELDS),
    onSubmit: idea.id ? change : add,
  });
  const newer = useNewerText(form, idea, stopIn(trip, idea.id));
  useDiscardGuard(form.dirty && !form.busy);
  const { venue, rename, pickType, choose, writeAddress } = useStopVenue(trip, idea, form);
  const { values } = form;

  const footer = (
    <>
      <NewerText newer={newer} />
      <Notice tone="danger" message={form.summary} />
      <Button
        title={t(idea.id ? 'common.save' : 'ideas.addTo')}
        busy={form.busy}
        disabled={newer.isWaiting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Page kicker={trip.title} title={t(idea.id ? 'ideas.edit' : 'ideas.new')} footer={footer}>
      <TextField label={t('trips.stop.name')} {...form.field('title')} onChange={rename} />
      <OtherVenueNotice stop={idea} values={values} venue={venue} onOtherVenue={() => choose(null)} />
      <VenuePicker
        label={t('trips.stop.where')}
        value={venue}
        address={values.address}
        error={form.errors.address}
        onText={writeAddress}
        type={values.type}
        near={anchorOf(trip, null)}
        landmarks={trip.stops}
        startPinning={Boolean(pin)}
        onChange={choose}
      />
      <NoteFields form={form} trip={trip} />
      <LinkField form={form} />
      <Labelled label={t('trips.stop.type')}>
        <PillChoice
          wrap
          label={t('trips.stop.type')}
          options={stopTypeOptions(STOP_TYPES)}
          {...form.field('type')}
          onChange={pickType}
        />
      </Labelled>
    </Page>
  );
}
