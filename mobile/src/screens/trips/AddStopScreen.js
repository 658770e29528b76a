import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { typedVenue } from '../../../../domain/geo/pastedText.js';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import {
  Button,
  Card,
  ListRow,
  Placeholder,
  Row,
  SafetyNotice,
  Segments,
  Text,
  TextField,
  toast,
} from '../../components';
import { DayPills } from '../../components/trips/DayPills';
import { ResultRow } from '../../components/places/ResultRow';
import { SearchResults } from '../../components/places/SearchResults';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { readTrip, useSync } from '../../sync';
import {
  BedDouble,
  Bookmark,
  Landmark,
  Link,
  MapPinned,
  PencilLine,
  Search,
  TrainFront,
  Utensils,
} from '../../theme/icons';
import { AddChoiceButton } from './AddChoiceButton';
import { IdeaChoices } from './ideas/IdeaChoices';
import { MapPage } from './MapPage';
import { lacksNights, NightsQuestion } from './NightsQuestion';
import { Pinned } from './Pinned';
import { SavedChoices, Suggestions } from './PlaceChoices';
import { SightChoices } from './SightChoices';
import { StreetsProgress } from './StreetsProgress';
import { anchorOf, lodgingsOf, spotOf, stopFieldsOf } from './venues';
import { WithTrip } from './WithTrip';

const SOURCES = [
  { value: 'eat', icon: Utensils },
  { value: 'see', icon: Landmark },
  { value: 'saved', icon: Bookmark },
];

export default function AddStopScreen({ route: { params }, navigation }) {
  return (
    <WithTrip tripId={params.tripId}>
      {({ id, title, days }) => (
        <AddStop
          tripId={id}
          title={title}
          days={days}
          startDayId={params.to === 'ideas' ? null : (params.dayId ?? days[0].id)}
          startText={params.text ?? ''}
          navigation={navigation}
        />
      )}
    </WithTrip>
  );
}

/**
 * Adds to a day, or with a `dayId` of null to the ideas. It is not given the stops, so adding one renders only that
 * stop's button again.
 */
const AddStop = memo(function AddStop({ tripId, title, days, startDayId, startText, navigation }) {
  const { t } = useTranslation();
  // The anchor is fixed for each day, so that the list does not shift under a finger as stops are added.
  function focusOn(dayId) {
    const trip = readTrip(tripId);
    const plannedIds = stopsOfDay(trip?.stops ?? [], dayId).map(({ placeId }) => placeId);
    return {
      dayId,
      plannedIds,
      near: trip && anchorOf(trip, dayId),
      lodgings: trip && dayId ? lodgingsOf(trip) : [],
    };
  }
  const [{ dayId, near, lodgings, plannedIds }, setFocus] = useState(() => focusOn(startDayId));
  const [text, setText] = useState(startText);
  const [source, setSource] = useState('eat');
  const [lodgingId, setLodgingId] = useState(null);
  const needsNights = useSync(() => lacksNights(readTrip(tripId), lodgingId));
  const number = days.findIndex((day) => day.id === dayId) + 1 || days.length;

  const date = days.find((day) => day.id === dayId)?.date;

  function renderAdd(venue, fields = stopFieldsOf(venue)) {
    function onAdded(stopId) {
      if (!dayId)
        return toast(t('ideas.added', { title: fields.title }), {
          title: t('ideas.addNote'),
          onPress: () => navigation.navigate('IdeaEditor', { tripId, ideaId: stopId }),
        });
      if (fields.type === 'lodging') setLodgingId(stopId);
      return toast(t('trips.addStop.added', { title: fields.title, number }), {
        title: t('trips.addStop.addDetails'),
        onPress: () => navigation.navigate('StopEditor', { tripId, stopId, justAdded: 'yes' }),
      });
    }
    return <AddChoiceButton tripId={tripId} fields={{ ...fields, dayId }} place={venue.place} onAdded={onAdded} />;
  }

  function renderChoice(venue, key, fields) {
    const showPlace = venue.place && (() => navigation.navigate('Place', { placeId: venue.place.id, tripId }));
    return (
      <Pinned key={key} spot={spotOf(venue)}>
        <ResultRow result={venue} when={date && { date }} end={renderAdd(venue, fields)} onPress={showPlace} />
      </Pinned>
    );
  }

  function renderAsWritten(written) {
    const venue = { ...written, name: written.name || t('search.asWritten.linkName') };
    const detail = t(written.address ? 'search.asWritten.keepsAddress' : 'search.asWritten.keepsLink');
    return (
      <Card>
        <Text variant="kicker">{t('search.asWritten.title')}</Text>
        <ListRow
          icon={written.link ? Link : PencilLine}
          title={venue.name}
          detail={!hasLocation(venue) && detail}
          end={renderAdd(venue)}
        />
      </Card>
    );
  }

  const renderPlace = (place) => renderChoice({ ...place, place }, place.id, stopFieldsFromPlace(place));
  const renderIdeaAdd = ({ id, title: name, type }) => renderAdd({}, { id, title: name, type });
  const searching = Boolean(text.trim());
  const sources = SOURCES.map(({ value, icon }) => ({ value, icon, title: t(`search.${value}`) }));

  function write(params) {
    const { title: name, address, link } = stopFieldsOf(typedVenue(text));
    const typed = { ...(name && { title: name }), ...(address && { address }), ...(link && { link }) };
    if (dayId) navigation.navigate('StopEditor', { tripId, dayId, ...typed, ...params });
    else navigation.navigate('IdeaEditor', { tripId, ...typed, ...params });
  }

  const booked = [
    { icon: BedDouble, title: t('stopForm.stay.add'), onPress: () => write({ type: 'lodging' }) },
    {
      icon: TrainFront,
      title: t('stopForm.journey.add'),
      onPress: () => navigation.navigate('StopEditor', { tripId, dayId, type: 'transport' }),
    },
  ];
  const starts = [
    ...(dayId ? booked : []),
    { icon: MapPinned, title: t('common.venue.dropPin'), onPress: () => write({ pin: 'yes' }) },
    { icon: PencilLine, title: t('trips.addStop.write'), onPress: () => write() },
  ];

  function renderSource() {
    if (source === 'saved') return <SavedChoices near={near} renderPlace={renderPlace} />;
    if (!near)
      return (
        <Placeholder
          icon={Search}
          title={t('trips.addStop.nowhereTitle')}
          message={t('trips.addStop.nowhereMessage')}
        />
      );
    if (source === 'see') return <SightChoices near={near} renderAdd={renderAdd} />;
    return <Suggestions tripId={tripId} near={near} date={date} plannedIds={plannedIds} renderPlace={renderPlace} />;
  }

  return (
    <MapPage
      tripId={tripId}
      dayId={dayId}
      kicker={title}
      title={t(dayId ? 'trips.addStop.title' : 'ideas.add')}
      actions={<Button small title={t('common.done')} onPress={() => leaveScreen(navigation)} />}
      footer={needsNights && <NightsQuestion tripId={tripId} stopId={lodgingId} />}
    >
      <TextField
        hideLabel
        clearable
        icon={Search}
        label={t('common.venue.search')}
        hint={!searching && t('search.pasteHint')}
        value={text}
        onChange={setText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <DayPills withIdeas days={days} value={dayId} onChange={(id) => setFocus(focusOn(id))} />
      {dayId && (
        <IdeaChoices key={dayId} tripId={tripId} dayId={dayId} near={near} text={text} renderAdd={renderIdeaAdd} />
      )}
      {searching && (
        <SearchResults
          text={text}
          near={near}
          renderResult={(result, i) => renderChoice(result, i)}
          renderAsWritten={renderAsWritten}
        />
      )}
      <Row wrap>
        {starts.map((start) => (
          <Button key={start.title} small kind="secondary" style={styles.start} {...start} />
        ))}
      </Row>
      <StreetsProgress tripId={tripId} />
      {!searching && <Segments options={sources} value={source} onChange={setSource} />}
      {!searching && source === 'eat' && lodgings.length > 0 && (
        <Card>
          <Text variant="kicker">{t('trips.addStop.lodging')}</Text>
          {lodgings.map((lodging, i) => renderChoice(lodging, i))}
        </Card>
      )}
      {!searching && renderSource()}
      <SafetyNotice />
    </MapPage>
  );
});

const styles = StyleSheet.create({ start: { flexGrow: 1, flexBasis: '40%' } });
