import { SwitchRow, TextField } from '../../components';
import { t } from '../../i18n';

export const NoteFields = ({ form, ...field }) => (
  <>
    <TextField multiline label={t('trips.note.label')} {...form.field('note')} {...field} />
    <SwitchRow
      title={t('trips.note.private')}
      detail={t(form.values.notePrivate ? 'trips.note.privateHint' : 'trips.note.publicHint')}
      {...form.field('notePrivate')}
    />
  </>
);
