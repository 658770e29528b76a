import { SwitchRow, TextField } from '../../components';
import { i18n, useTranslation } from '../../i18n';

/** Text that was written as private says so when it is sent, since someone may have shared the note meanwhile. */
export const keepingNotePrivate = (changes, { notePrivate }) =>
  'note' in changes && notePrivate ? { ...changes, notePrivate } : changes;

function privacyHint(notePrivate, trip) {
  if (notePrivate) return i18n.t('trips.note.privateHint');
  return i18n.t(trip.status === 'published' ? 'trips.note.publishedHint' : 'trips.note.publicHint');
}

export const NoteFields = ({ form, trip, ...field }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField multiline label={t('trips.note.label')} {...form.field('note')} {...field} />
      <SwitchRow
        title={t('trips.note.private')}
        detail={privacyHint(form.values.notePrivate, trip)}
        {...form.field('notePrivate')}
      />
    </>
  );
};

export function LinkField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('search.link.label')}
      placeholder={t('search.link.example')}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      {...form.field('link')}
      value={form.values.link ?? ''}
    />
  );
}
