import { useTripSaving } from '../../api/community';
import { useTranslation } from '../../i18n';
import { Bookmark, BookmarkCheck } from '../../theme/icons';
import { RoundButton, toast, toastError } from '../../components';

export function SaveTripButton({ trip: { id, isSaved } }) {
  const { t } = useTranslation();
  const saving = useTripSaving(id, { onError: toastError });
  const onSuccess = () => toast(t(isSaved ? 'community.saved.removed' : 'community.saved.done'));
  return (
    <RoundButton
      icon={isSaved ? BookmarkCheck : Bookmark}
      kind={isSaved ? 'primary' : 'card'}
      label={t(isSaved ? 'community.saved.remove' : 'community.saved.save')}
      onPress={() => saving.mutate(!isSaved, { onSuccess })}
    />
  );
}
