import { toast, toastError } from '../../components';
import { i18n } from '../../i18n';
import { shareLink } from '../../services/shareLink';

export const shareTrip = (link) =>
  shareLink(link).then((copied) => copied && toast(i18n.t('community.view.linkCopied')), toastError);
