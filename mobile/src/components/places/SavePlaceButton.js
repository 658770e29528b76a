import { useSaving } from '../../api/places';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/session';
import { Bookmark, BookmarkCheck } from '../../theme/icons';
import { RoundButton, toastError, toastWithUndo } from '..';

/** `kind` is the button's look while the place is not saved. */
export function SavePlaceButton({ place, kind = 'quiet' }) {
  const { t } = useTranslation();
  const { isSaved, setSaved } = useSaving(place, { onError: toastError });
  if (!useUser()) return null;

  function toggle() {
    setSaved(!isSaved);
    if (isSaved) toastWithUndo(t('explore.saved.removed', { name: place.name }), async () => setSaved(true));
  }

  return (
    <RoundButton
      icon={isSaved ? BookmarkCheck : Bookmark}
      kind={isSaved ? 'primary' : kind}
      label={t(isSaved ? 'explore.saved.remove' : 'explore.saved.save', { name: place.name })}
      onPress={toggle}
    />
  );
}
