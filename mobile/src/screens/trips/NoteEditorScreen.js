import { useState } from 'react';
import { dayChanges } from '../../../../domain/schemas/trips.js';
import { Button, Notice, Page } from '../../components';
import { NewerText, useNewerText } from '../../components/sync/NewerText';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { findRecord } from '../../sync/actions';
import { keepingNotePrivate, NoteFields } from './NoteFields';
import { WithTrip } from './WithTrip';

export default function NoteEditorScreen({ route: { params }, navigation }) {
  return (
    <WithTrip tripId={params.tripId}>
      {(trip) => <NoteForm trip={trip} dayId={params.dayId} navigation={navigation} />}
    </WithTrip>
  );
}

function NoteForm({ trip, dayId, navigation }) {
  const { t } = useTranslation();
  const [dayIndex] = useState(trip.days.findIndex((day) => day.id === dayId));
  const current = findRecord(trip, dayIndex >= 0 ? dayId : trip.id);
  // The version that the user started from, whatever polls bring meanwhile.
  const [opened] = useState(current);
  const form = useForm({
    schema: dayChanges,
    initial: { note: opened.note, notePrivate: opened.notePrivate },
    async onSubmit(input) {
      const changes = keepingNotePrivate(Object.fromEntries(form.changed.map((name) => [name, input[name]])), input);
      const base = { seen: newer.seen };
      if (form.dirty)
        await (dayIndex >= 0
          ? tripActions.editDay(trip.id, dayId, changes, base)
          : tripActions.editTripNote(trip.id, changes, base));
      leaveScreen(navigation);
    },
  });
  const newer = useNewerText(form, opened, current);
  useDiscardGuard(form.dirty && !form.busy);

  return (
    <Page
      kicker={trip.title}
      title={dayIndex >= 0 ? t('trips.note.ofDay', { number: dayIndex + 1 }) : t('trips.note.ofTrip')}
      footer={
        <>
          <NewerText newer={newer} />
          <Notice tone="danger" message={form.problem} />
          <Button title={t('common.save')} busy={form.busy} disabled={newer.isWaiting} onPress={form.submit} />
        </>
      }
    >
      <NoteFields form={form} trip={trip} autoFocus />
    </Page>
  );
}
