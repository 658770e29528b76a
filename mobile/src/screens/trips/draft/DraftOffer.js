import { useNavigation } from '@react-navigation/native';
import { can } from '../../../../../domain/trips/members.js';
import { isActivity } from '../../../../../domain/drafts/emptyDays.js';
import { Button, Card, ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { space } from '../../../theme';
import { Sparkles } from '../../../theme/icons';

/** Heads the itinerary of a trip that has nothing yet but stays and journeys. */
export function DraftOffer({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!can(trip.role, 'edit') || trip.stops.some(isActivity)) return null;
  return (
    <Card style={{ marginBottom: space.sm }}>
      <ListRow
        icon={Sparkles}
        title={t('drafts.offer.title')}
        detail={t(trip.ideas.length > 0 ? 'drafts.offer.fromIdeas' : 'drafts.offer.message')}
      />
      <Button small title={t('drafts.title')} onPress={() => navigation.navigate('Draft', { tripId: trip.id })} />
    </Card>
  );
}
