import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { PHOTO_LIMITS } from '../../../../domain/media/photos.js';
import { can } from '../../../../domain/trips/members.js';
import { isBeingMade, startReel, useReels } from '../../api/media';
import { Button, Card, confirm, LoadingPage, Notice, Page, Placeholder, Text } from '../../components';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { photosAt, useTripPhotos } from '../../components/photos/tripPhotos';
import { useTranslation } from '../../i18n';
import { refusalText } from '../../i18n/refusals';
import { useUser } from '../../store/session';
import { flushQueue, useTrip } from '../../sync';
import { radius, themedStyles } from '../../theme';
import { Clapperboard } from '../../theme/icons';
import { usePhotoChoice, useShownStops } from './choosing';
import { MembersReels, ReelPlayer } from './ReelPlayer';

function Progress({ state, progress = 0 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <Card>
      <Text variant="heading">{t(`media.reel.${state}`)}</Text>
      <View
        role="progressbar"
        aria-label={t('media.reel.title')}
        aria-valuenow={percent}
        aria-valuemax={100}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${Math.max(3, percent)}%` }]} />
      </View>
      <Text variant="meta">{t(state === 'sending' ? 'media.reel.stay' : 'media.reel.canLeave')}</Text>
    </Card>
  );
}

function Reel({ trip, navigation }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const { data: reels = [], error: pollError } = useReels(trip.id);
  const reel = reels.find(({ ownerId }) => ownerId === userId);
  const others = <MembersReels trip={trip} reels={reels.filter(({ ownerId }) => ownerId !== userId)} />;
  const [setAsideId, setAside] = useState(null);
  const photos = photosAt(
    trip.stops.filter((stop) => stop.visited),
    useTripPhotos(trip),
  );
  const shownIds = new Set(useShownStops(trip).shown.map((stop) => stop.id));
  const isShown = (photo) => shownIds.has(photo.stopId);
  const { chosen, chosenIds, toggle } = usePhotoChoice(photos, PHOTO_LIMITS.perReel, photos.filter(isShown));
  const privateTitles = new Set(chosen.filter((photo) => !isShown(photo)).map(({ stop }) => `“${stop.title}”`));
  const send = useMutation({
    mutationFn: () => flushQueue(trip.id).then(() => startReel(trip.id, chosen)),
  });

  async function make() {
    const count = chosen.filter((photo) => photo.backupState !== 'backed_up').length;
    const consent = {
      title: t('media.reel.consentTitle'),
      message: t('media.reel.consent', { count }),
      confirmLabel: t('media.reel.consentConfirm'),
    };
    if (count === 0 || (await confirm(consent))) send.mutate();
  }

  const page = { title: t('media.reel.title'), kicker: trip.title };
  if (send.isPending || isBeingMade(reel))
    return (
      <Page {...page}>
        <Progress {...(send.isPending ? { state: 'sending' } : { state: reel.state, progress: reel.progress })} />
        <Notice message={pollError?.message} />
      </Page>
    );
  if (reel?.state === 'ready' && reel.id !== setAsideId)
    return (
      <Page {...page}>
        <ReelPlayer reel={reel} title={trip.title} />
        <Button kind="soft" title={t('media.reel.another')} onPress={() => setAside(reel.id)} />
        {others}
      </Page>
    );
  const lack = can(trip.role, 'edit') ? photos.length === 0 && 'empty' : 'viewer';
  if (lack)
    return (
      <Page {...page}>
        {others}
        <Placeholder
          icon={Clapperboard}
          title={t(`media.reel.${lack}Title`)}
          message={t(`media.reel.${lack}Message`)}
          action={
            lack === 'empty' && {
              title: t('media.reel.emptyAction'),
              onPress: () => navigation.navigate('Photos', { tripId: trip.id }),
            }
          }
        />
      </Page>
    );

  // A reel whose start could not be confirmed may have turned up since.
  const unconfirmedId = send.error?.reelId;
  const sendError = unconfirmedId && unconfirmedId === reel?.id ? null : send.error;
  const failure = sendError?.message ?? (reel?.error && refusalText({ message: reel.error, phrase: reel.errorPhrase }));
  const title = failure ? t('media.reel.tryAgain') : t('media.reel.make', { count: chosen.length });
  return (
    <Page {...page} footer={<Button icon={Clapperboard} title={title} disabled={chosen.length === 0} onPress={make} />}>
      <Notice
        tone="danger"
        title={t(sendError?.reelId ? 'media.reel.noReply' : 'media.reel.failed')}
        message={failure}
      />
      {others}
      <Card>
        <Text variant="heading">{t('media.reel.choose', { count: PHOTO_LIMITS.perReel })}</Text>
        <Text variant="meta">{t('media.reel.order')}</Text>
        <PhotoGrid photos={photos} chosenIds={chosenIds} onPress={toggle} />
      </Card>
      {privateTitles.size > 0 ? (
        <Notice tone="warning" message={t('media.reel.namesPrivate', { titles: [...privateTitles].join(', ') })} />
      ) : (
        <Notice message={!photos.every(isShown) && t('media.reel.leftOut')} />
      )}
    </Page>
  );
}

export default function ReelScreen({ route, navigation }) {
  const { t } = useTranslation();
  const trip = useTrip(route.params.tripId);
  if (!trip.data) return <LoadingPage title={t('media.reel.title')} query={trip} />;
  return <Reel trip={trip.data} navigation={navigation} />;
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.line },
  bar: { height: 10, backgroundColor: colors.action },
}));
