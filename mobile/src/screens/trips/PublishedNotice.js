import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { i18n } from '../../i18n';
import { useIsPlus } from '../../store/session';
import { Globe } from '../../theme/icons';

const say = (key) => i18n.t(`community.differs.${key}`);

/** Tells the owner that the public sees an older version of the trip. Only they get `hasUnpublishedChanges`. */
export function PublishedNotice({ trip }) {
  const navigation = useNavigation();
  const isPlus = useIsPlus();
  if (!trip.hasUnpublishedChanges) return null;
  return (
    <Notice icon={Globe} title={say('title')} message={say(isPlus ? 'message' : 'needsPlus')}>
      <Button
        small
        kind="card"
        title={say('review')}
        onPress={() => navigation.navigate('Publish', { tripId: trip.id })}
      />
    </Notice>
  );
}
