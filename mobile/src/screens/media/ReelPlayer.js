import { useVideoPlayer, VideoView } from 'expo-video';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReelVideo } from '../../api/media';
import { Button, Card, ListRow, Loaded, Text, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { shareFile } from '../../services/share';
import { radius } from '../../theme';
import { Clapperboard } from '../../theme/icons';

function Video({ uri, label }) {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} aria-label={label} style={styles.video} />;
}

export function ReelPlayer({ reel, title, label }) {
  const { t } = useTranslation();
  return (
    <Loaded query={useReelVideo(reel)}>
      {(uri) => (
        <>
          <Video uri={uri} label={label ?? t('media.reel.player')} />
          <Button
            title={t('media.reel.share')}
            onPress={() => shareFile({ name: `${title}.mp4`, mimeType: 'video/mp4', uri }).catch(toastError)}
          />
        </>
      )}
    </Loaded>
  );
}

/** The newest finished reel of each of the trip's other members. `reels` is newest first. */
export function MembersReels({ trip, reels }) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(null);
  const rows = trip.members.flatMap(({ userId, displayName }) => {
    const reel = reels.find(({ ownerId, state }) => ownerId === userId && state === 'ready');
    return reel ? [{ reel, name: displayName }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card>
      <Text variant="heading">{t('media.reel.byOthers')}</Text>
      {rows.map(({ reel, name }) => (
        <Fragment key={reel.id}>
          <ListRow
            icon={Clapperboard}
            title={t('media.reel.by', { name })}
            detail={t('media.reel.photoCount', { count: reel.photoIds.length })}
            onPress={() => setOpenId(reel.id === openId ? null : reel.id)}
          />
          {reel.id === openId && <ReelPlayer reel={reel} title={trip.title} label={t('media.reel.by', { name })} />}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  video: { alignSelf: 'center', width: 270, height: 480, borderRadius: radius.card, overflow: 'hidden' },
});
