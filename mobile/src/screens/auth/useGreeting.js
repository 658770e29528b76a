import { useTranslation } from '../../i18n';
import { useHeldInvite } from '../../store/heldInvite';

/** The line under the title: the invite that led here, or else what the app is for. */
export function useGreeting() {
  const { t } = useTranslation();
  const { invite } = useHeldInvite();
  return invite ? t('members.join.held', { name: invite.invitedBy, title: invite.title }) : t('auth.pitch');
}
