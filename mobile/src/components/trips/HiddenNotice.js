import { Notice } from '..';
import { useTranslation } from '../../i18n';
import { EyeOff } from '../../theme/icons';

/** Tells the owner why their trip left Community. Only they get `trip.moderation`. */
export function HiddenNotice({ trip }) {
  const { t } = useTranslation();
  if (!trip.moderation) return null;
  const { reviewed, reasons, note } = trip.moderation;
  const named = reasons.map((reason) => t(`moderation.reasons.${reason}`)).join(', ');
  const message = [
    named && t('moderation.hidden.reasons', { reasons: named }),
    note && t('moderation.hidden.note', { note }),
    t('moderation.hidden.stillYours'),
  ];
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title={t(reviewed ? 'moderation.hidden.byModerator' : 'moderation.hidden.untilReview')}
      message={message.filter(Boolean).join(' ')}
    />
  );
}
