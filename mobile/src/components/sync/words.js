import { t } from '../../i18n';
import { shortDay } from '../../i18n/format';

export const memberName = (trip, userId) =>
  trip?.members.find((member) => userId && member.userId === userId)?.displayName ?? t('members.sync.someone');

/** "Your change to Sat, 1 Jun", for a queued edit or one that a notice holds. */
export const editName = ({ kind, title, date }) =>
  t(`members.sync.edits.${kind}`, { title, date: date && shortDay(date), context: date ? 'dated' : undefined });

export const lossTitle = (tripTitle) =>
  t('members.sync.lost.title', { title: tripTitle, context: tripTitle ? 'named' : undefined });

export const roleWords = (role, title) => ({
  title: t(`members.access.${role}.title`, { title }),
  message: t(`members.access.${role}.message`),
});
