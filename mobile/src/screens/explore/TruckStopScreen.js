import { stopFieldsFromTruck } from '../../../../domain/events/whatsOn.js';
import { datePart } from '../../../../domain/localTime.js';
import { truckAsPlace, truckPhase } from '../../../../domain/places/truckStops.js';
import { useTruckStop } from '../../api/explore';
import { Badge, Button, Card, ListRow, LoadingPage, Notice, Page } from '../../components';
import { ReportButton } from '../../components/community/ReportButton';
import { VenueCard } from '../../components/places/VenueCard';
import { useTranslation } from '../../i18n';
import { timesText, zoneText } from '../../i18n/format';
import { serverNow } from '../../store/connection';
import { Clock, Plus, WifiOff } from '../../theme/icons';
import { AuthorActions } from './AuthorActions';
import { ClaimCard } from './ClaimCard';

const PHASE_LOOKS = { upcoming: 'brown', serving: 'green', ended: 'neutral' };

export default function TruckStopScreen({ route, navigation }) {
  const { t } = useTranslation();
  const query = useTruckStop(route.params.truckStopId);
  const truckStop = query.data;
  if (!truckStop) return <LoadingPage title={t('common.stopTypes.food_truck')} query={query} />;

  const { id, truckName, localStart } = truckStop;
  const place = truckAsPlace(truckStop);
  const phase = truckPhase(truckStop, serverNow());
  const stop = { ...stopFieldsFromTruck(truckStop), truckStop };
  const addToTrip = () => navigation.navigate('AddToTrip', { stops: [stop], date: datePart(localStart) });

  return (
    <Page
      kicker={t('common.stopTypes.food_truck')}
      title={truckName}
      footer={
        phase !== 'ended' &&
        !truckStop.hidden && <Button icon={Plus} title={t('explore.addToTrip')} onPress={addToTrip} />
      }
    >
      {query.error && <Notice icon={WifiOff} message={t('explore.cachedCopy')} />}
      <Card>
        {!truckStop.hidden && <Badge kind={PHASE_LOOKS[phase]} title={t(`explore.truck.${phase}`)} />}
        <ListRow icon={Clock} title={timesText(truckStop)} detail={zoneText(truckStop)} />
      </Card>
      <ClaimCard place={place} />
      <VenueCard place={place} />
      {phase !== 'ended' && <AuthorActions list="truckStops" place={place} />}
      {!truckStop.removed && <ReportButton targetType="truck_stop" targetId={id} />}
    </Page>
  );
}
