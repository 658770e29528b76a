import { addDays, deviceDate } from '../../../../domain/dates.js';
import { copyRequest } from '../../../../domain/schemas/community.js';
import { duplicateTrip } from '../../api/duplicates';
import { Button, DateField, Notice, Text, toast } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { openTrip } from '../../navigation/actions';
import { CopyPlus } from '../../theme/icons';

const DAYS_AHEAD = 7;

export function DuplicateForm({ trip, onDone }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: copyRequest,
    initial: { startDate: addDays(deviceDate(new Date()), DAYS_AHEAD) },
    async onSubmit({ startDate }) {
      const { id } = await duplicateTrip(trip.id, startDate);
      onDone();
      openTrip(id);
      toast(t('duplicates.trip.done'));
    },
  });
  const { startDate } = form.values;
  const lastDate = startDate && fullDate(addDays(startDate, trip.days.length - 1));
  return (
    <>
      <Text tone="muted">{t('duplicates.trip.message')}</Text>
      <DateField
        label={t('community.copy.start')}
        hint={lastDate && t('community.copy.ends', { date: lastDate })}
        {...form.field('startDate')}
      />
      <Notice tone="danger" message={form.problem} />
      <Button icon={CopyPlus} title={t('duplicates.trip.confirm')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
