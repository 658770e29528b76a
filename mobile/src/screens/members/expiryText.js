import { deviceDate, formatDate } from '../../../../domain/dates.js';
import { isExpiredInvite } from '../../../../domain/accounts/plans.js';
import { serverNow } from '../../api/client';
import { i18n } from '../../i18n';

export const hasExpired = (invite) => isExpiredInvite(invite, serverNow());

export const expiryText = (invite) =>
  i18n.t(hasExpired(invite) ? 'members.invite.expiredOn' : 'members.invite.expiresOn', {
    date: formatDate(deviceDate(invite.inviteExpiresAt), 'D MMM'),
  });
