import { useQueryClient } from '@tanstack/react-query';
import { deviceDate } from '../../../../domain/dates.js';
import { INTERESTS } from '../../api/alerts';
import { useInterests, useSetInterest } from '../../api/interests';
import { Button, Stack, Text, toastError } from '../../components';
import { MAY_NOTIFY, PermissionNotice, useMayNotify } from '../../components/events/PermissionNotice';
import { useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { askToNotify, remindsWhileClosed } from '../../services/notifier';
import { serverNow } from '../../store/connection';
import { Check, Star } from '../../theme/icons';

/** An event that is no longer on has the button only while it is in the list, so that it can be taken out. */
export function InterestButton({ event }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const interest = useInterests().data?.find(({ id }) => id === event.id);
  const set = useSetInterest(event.id, { onError: toastError });
  const mayNotify = useMayNotify().data;
  if (!interest && event.status !== 'scheduled') return null;

  async function askForReminders() {
    client.setQueryData(MAY_NOTIFY, await askToNotify());
    await client.invalidateQueries({ queryKey: INTERESTS });
  }

  function toggle() {
    // The list does not wait for the answer.
    if (!interest) askForReminders().catch(console.warn);
    set.mutate(!interest);
  }

  const isToRemind = mayNotify && interest?.remindAt && Date.parse(interest.remindAt) > serverNow();
  return (
    <Stack gap="xs">
      <Button
        small
        kind={interest ? 'secondary' : 'soft'}
        icon={interest ? Check : Star}
        title={t(interest ? 'feeds.interested.on' : 'feeds.interested.off')}
        busy={set.isPending}
        onPress={toggle}
      />
      {isToRemind && (
        <Text variant="meta" center>
          {t(remindsWhileClosed ? 'feeds.interested.remindsOn' : 'feeds.interested.remindsIfOpen', {
            date: shortDay(deviceDate(interest.remindAt)),
          })}
        </Text>
      )}
      {interest && <PermissionNotice />}
    </Stack>
  );
}
