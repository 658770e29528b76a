import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DRAFT_PACES } from '../../../../../domain/schemas/drafts.js';
import { useDraft } from '../../../api/drafts';
import { Button, Loaded, Page, Placeholder, Row, Segments, toastError } from '../../../components';
import { useTranslation } from '../../../i18n';
import { leaveScreen } from '../../../navigation/actions';
import { flushQueue } from '../../../sync';
import { WIDE_FROM } from '../../../theme';
import { CalendarCheck, RefreshCw } from '../../../theme/icons';
import { WithTrip } from '../WithTrip';
import { acceptDraft } from './acceptDraft';
import { DraftPreview } from './DraftPreview';

export default function DraftScreen({ route }) {
  const { tripId, dayId } = route.params;
  return <WithTrip tripId={tripId}>{(trip) => <Draft liveTrip={trip} dayId={dayId} />}</WithTrip>;
}

function Draft({ liveTrip, dayId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const [request, setRequest] = useState({ dayIds: dayId ? [dayId] : null, pace: 'relaxed', variant: 0 });
  const [leftOut, setLeftOut] = useState([]);
  // While the stops are being added the trip changes with each one, and the preview must not follow it.
  const [acceptedTrip, setAcceptedTrip] = useState(null);
  const trip = acceptedTrip ?? liveTrip;
  const query = useDraft(trip, request, () => flushQueue(trip.id));

  const ask = (changes) => setRequest({ ...request, ...changes });
  const days = query.data?.days.filter((day) => trip.days.some(({ id }) => id === day.dayId)) ?? [];
  const chosen = days.filter((day) => day.stops.length > 0 && !leftOut.includes(day.dayId));

  async function accept() {
    setAcceptedTrip(trip);
    try {
      await acceptDraft(trip.id, chosen, query.data.places);
      leaveScreen(navigation);
    } catch (error) {
      toastError(error);
      setAcceptedTrip(null);
    }
  }

  const footer = days.length > 0 && (
    <Row wrap>
      <Button
        kind="soft"
        icon={RefreshCw}
        title={t('drafts.another')}
        busy={query.isFetching}
        disabled={Boolean(acceptedTrip)}
        onPress={() => ask({ variant: request.variant + 1 })}
        style={styles.grow}
      />
      <Button
        title={chosen.length > 0 ? t('drafts.accept', { count: chosen.length }) : t('drafts.acceptNone')}
        busy={Boolean(acceptedTrip)}
        disabled={chosen.length === 0 || query.isFetching}
        onPress={accept}
        style={styles.grow}
      />
    </Row>
  );

  const preview = ({ places }) =>
    days.length === 0 ? (
      <Placeholder
        icon={CalendarCheck}
        title={t('drafts.noEmptyDays.title')}
        message={t('drafts.noEmptyDays.message')}
        action={{
          title: t('drafts.noEmptyDays.action'),
          busy: query.isFetching,
          onPress: () => ask({ dayIds: trip.days.map(({ id }) => id) }),
        }}
      />
    ) : (
      <DraftPreview
        trip={trip}
        days={days}
        places={places}
        leftOut={leftOut}
        onUse={(id, isUsed) => setLeftOut(isUsed ? leftOut.filter((other) => other !== id) : [...leftOut, id])}
      >
        <Segments
          options={DRAFT_PACES.map((value) => ({ value, title: t(`drafts.paces.${value}`) }))}
          value={request.pace}
          onChange={(pace) => ask({ pace })}
        />
      </DraftPreview>
    );

  return (
    <Page
      wide={wide}
      scroll={days.length === 0}
      kicker={trip.title}
      title={t(dayId ? 'drafts.titleOfDay' : 'drafts.title')}
      footer={footer}
    >
      <Loaded query={query}>{preview}</Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
