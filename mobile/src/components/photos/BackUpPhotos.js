import { useEffect } from 'react';
import { removeCopiesExcept } from '../../api/media';
import { closeOwnPhotos, openOwnPhotos, useOwnPhotos } from '../../store/photos';
import { useIsPlus, useSession } from '../../store/session';
import { readTrip, tripActions, useCachedTripCards } from '../../sync';
import { backUpDuePhotos, catchUpOwnPhotos } from '../../sync/photoBackup';

const CHECK_EVERY_MS = 1000;

export function BackUpPhotos() {
  const userId = useSession((session) => session.user?.id);
  const isPlus = useIsPlus();
  const cards = useCachedTripCards();
  // The photos load after the cards when the app starts.
  const hasPhotos = useOwnPhotos(({ photos }) => photos.length > 0);

  useEffect(() => {
    if (!userId) return undefined;
    openOwnPhotos(userId).catch(console.warn);
    return () => {
      closeOwnPhotos();
      removeCopiesExcept([]).catch(console.warn);
    };
  }, [userId]);

  useEffect(() => {
    if (cards) removeCopiesExcept(cards.map((card) => card.id)).catch(console.warn);
  }, [cards]);

  useEffect(() => {
    if (!cards || !hasPhotos || !isPlus) return;
    // Backups start once someone accepts an invite. Past trips are not polled, so refresh those with waiting photos.
    // A refresh that fails is tried again when the list of trips next changes.
    const waiting = useOwnPhotos.getState().photos.filter((photo) => photo.backupState === 'local');
    for (const { id, revision } of cards)
      if (waiting.some((photo) => photo.tripId === id) && !(readTrip(id)?.revision >= revision))
        tripActions.refreshTrip(id).catch(() => null);
  }, [cards, hasPhotos, isPlus]);

  useEffect(() => {
    if (!hasPhotos) return undefined;
    let running = null;
    const check = () =>
      (running ??= catchUpOwnPhotos()
        .then(() => isPlus && backUpDuePhotos('plus'))
        .catch(console.warn)
        .finally(() => (running = null)));
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [hasPhotos, isPlus]);

  return null;
}
