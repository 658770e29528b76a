import { SwitchRow, TextField } from '../../components';
import { t } from '../../i18n';

/** Text that was written as private says so when it is sent, since someone may have shared the note meanwhile. */
export const keepingNotePrivate = (changes, { notePrivate }) =>
  'note' in changes && notePrivate ? { ...changes, notePrivate } : changes;

function privacyHint(notePrivate, trip) {
  if (notePrivate) return t('trips.note.privateHint');
  return t(trip.status === 'published' ? 'trips.note.publishedHint' : 'trips.note.publicHint');
}

export const NoteFields = ({ form, trip, ...field }) => (
  <>
    <TextField multiline label={t('trips.note.label')} {...form.field('note')} {...field} />
    <SwitchRow
      title={t('trips.note.private')}
      detail={privacyHint(form.values.notePrivate, trip)}
      {...form.field('notePrivate')}
    />
  </>
);
