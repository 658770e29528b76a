import { i18n } from '../../i18n';
import { shortDay } from '../../i18n/format';

export const memberName = (trip, userId) =>
  trip?.members.find((member) => userId && member.userId === userId)?.displayName ?? i18n.t('members.sync.someone');

/** "Your change to Sat, 1 Jun", for a queued edit or one that a notice holds. */
export const editName = ({ kind, title, date, ideas }) =>
  i18n.t(`members.sync.edits.${kind}`, {
    title,
    date: date && shortDay(date),
    context: date ? 'dated' : ideas?.length > 1 ? 'list' : undefined,
  });

export const lossTitle = (tripTitle) =>
  i18n.t('members.sync.lost.title', { title: tripTitle, context: tripTitle ? 'named' : undefined });

export const roleWords = (role, title) => ({
  title: i18n.t(`members.access.${role}.title`, { title }),
  message: i18n.t(`members.access.${role}.message`),
});
