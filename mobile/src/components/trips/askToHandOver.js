import { confirm, toast } from '..';
import { handTripOver } from '../../api/members';
import { i18n } from '../../i18n';

/** Asks, and then makes `member` the trip's owner. */
export async function askToHandOver({ id, title, status }, member) {
  const name = member.displayName;
  const message = i18n.t('guests.handOver.message', { name });
  const sure = await confirm({
    title: i18n.t('guests.handOver.title', { name }),
    message: status === 'private' ? message : `${message}\n\n${i18n.t('guests.handOver.unpublishes')}`,
    confirmLabel: i18n.t('guests.handOver.confirm'),
  });
  if (!sure) return;
  await handTripOver(id, member.id);
  toast(i18n.t('guests.handOver.done', { name, title }));
}
