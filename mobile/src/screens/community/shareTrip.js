import { toast, toastError } from '../../components';
import { t } from '../../i18n';
import { shareLink } from '../../services/shareLink';

export const shareTrip = (link) =>
  shareLink(link).then((copied) => copied && toast(t('community.view.linkCopied')), toastError);
