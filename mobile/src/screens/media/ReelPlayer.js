import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useReelVideo } from '../../api/media';
import { Button, Loaded, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { shareFile } from '../../services/shareFile';
import { radius } from '../../theme';

function Video({ uri, label }) {
  const player = useVideoPlayer(uri);
  return <VideoView player={player} aria-label={label} style={styles.video} />;
}

export const ReelPlayer = ({ reel, title, label = i18n.t('media.reel.player') }) => {
  const { t } = useTranslation();
  return (
    <Loaded query={useReelVideo(reel)}>
      {(uri) => (
        <>
          <Video uri={uri} label={label} />
          <Button
            title={t('media.reel.share')}
            onPress={() => shareFile({ name: `${title}.mp4`, mimeType: 'video/mp4', uri }).catch(toastError)}
          />
        </>
      )}
    </Loaded>
  );
};

const styles = StyleSheet.create({
  video: { alignSelf: 'center', width: 270, height: 480, borderRadius: radius.card, overflow: 'hidden' },
});
