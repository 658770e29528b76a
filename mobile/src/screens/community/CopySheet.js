import { addDays, deviceDate } from '../../../../domain/dates.js';
import { copyRequest } from '../../../../domain/schemas/community.js';
import { copyCommunityTrip, refreshCommunity } from '../../api/community';
import { Button, DateField, Notice, Sheet, Text, toast } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { openTrip } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { CopyPlus } from '../../theme/icons';

const DAYS_AHEAD = 7;

export function CopySheet({ trip, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: copyRequest,
    initial: { startDate: addDays(deviceDate(new Date()), DAYS_AHEAD) },
    async onSubmit({ startDate }) {
      const copy = await copyCommunityTrip(trip.id, { startDate });
      await tripActions.takeTrip(copy);
      refreshCommunity();
      onClose();
      openTrip(copy.id);
      toast(t('community.copy.done'));
    },
  });
  const { startDate } = form.values;
  const hasDatedStops = trip.stops.some(({ type, masked }) => !masked && (type === 'event' || type === 'food_truck'));
  const maskedCount = trip.stops.filter((stop) => stop.masked).length;

  return (
    <Sheet kicker={t('community.view.copy')} title={trip.title} onClose={onClose}>
      <Text tone="muted">
        {t('community.copy.message')} {maskedCount > 0 && t('community.copy.masked', { count: maskedCount })}
      </Text>
      <Notice message={hasDatedStops && t('community.copy.dated')} />
      <DateField
        label={t('community.copy.start')}
        hint={startDate && t('community.copy.ends', { date: fullDate(addDays(startDate, trip.dayCount - 1)) })}
        {...form.field('startDate')}
      />
      <Notice tone="danger" message={form.problem} />
      <Button icon={CopyPlus} title={t('community.copy.confirm')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
