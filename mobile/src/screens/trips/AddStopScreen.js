import Check from 'lucide-react-native/icons/check';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState } from 'react';
import { stopsOfDay } from '../../../../domain/ordering.js';
import { stopFieldsFromPlace } from '../../../../domain/stops.js';
import { Button, Page, PlaceRow, RoundButton, Row, SafetyNotice, Segments, TextField, toast, toastError } from '../../components';
import { DayPills } from '../../components/DayPills';
import { SearchResults } from '../../components/SearchResults';
import { t } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { SavedChoices, Suggestions } from './PlaceChoices';
import { anchorOf, stopFieldsOf } from './venues';
import { WithTrip } from './WithTrip';

export default function AddStopScreen({ route: { params }, navigation }) {
  return <WithTrip tripId={params.tripId}>{(trip) => <AddStop trip={trip} startDayId={params.dayId} navigation={navigation} />}</WithTrip>;
}

function AddStop({ trip, startDayId, navigation }) {
  // The anchor is fixed for each day, so that the list does not shift under a finger as stops are added.
  const focusOn = (dayId) => ({ dayId, near: anchorOf(trip, dayId) });
  const [{ dayId, near }, setFocus] = useState(() => focusOn(startDayId ?? trip.days[0].id));
  const [text, setText] = useState('');
  const [source, setSource] = useState('suggested');
  const adding = useRef(false);
  const dayStops = stopsOfDay(trip.stops, dayId);
  const number = trip.days.findIndex((day) => day.id === dayId) + 1;

  async function add(fields, place) {
    if (adding.current) return;
    adding.current = true;
    const stopId = await tripActions.addStop(trip.id, { ...fields, dayId }, { place }).finally(() => (adding.current = false));
    toast(t('trips.addStop.added', { title: fields.title, number }), {
      title: t('trips.addStop.addDetails'),
      onPress: () => navigation.navigate('StopEditor', { tripId: trip.id, stopId }),
    });
  }

  function renderChoice(key, shown, fields, place) {
    const added = dayStops.some((stop) => stop.title === fields.title && stop.lat === fields.lat && stop.lng === fields.lng);
    const onAdd = () => add(fields, place).catch(toastError);
    const end = added ? (
      <RoundButton disabled icon={Check} kind="plain" label={t('trips.addStop.isAdded', { title: fields.title })} />
    ) : (
      <RoundButton icon={Plus} kind="soft" label={t('trips.addStop.add', { title: fields.title })} onPress={onAdd} />
    );
    const showPlace = () => navigation.navigate('Place', { placeId: place.id, tripId: trip.id });
    return <PlaceRow key={key} place={shown} listing={place ?? null} end={end} onPress={place ? showPlace : undefined} />;
  }

  const renderPlace = (place) => renderChoice(place.id, place, stopFieldsFromPlace(place), place);
  const write = (params) => () => navigation.navigate('StopEditor', { tripId: trip.id, dayId, ...params });
  const searching = Boolean(text.trim());
  const sources = ['suggested', 'saved'].map((value) => ({ value, title: t(`trips.addStop.${value}`) }));

  return (
    <Page kicker={trip.title} title={t('trips.addStop.title')} actions={<Button small title={t('common.done')} onPress={() => leaveScreen(navigation)} />}>
      <TextField hideLabel icon={Search} label={t('common.venue.search')} value={text} onChange={setText} autoCorrect={false} enterKeyHint="search" />
      {trip.days.length > 1 && <DayPills days={trip.days} value={dayId} onChange={(id) => setFocus(focusOn(id))} />}
      {searching && <SearchResults text={text} near={near} renderResult={(result, i) => renderChoice(i, result, stopFieldsOf(result), result.place)} />}
      <Row wrap>
        <Button small kind="secondary" icon={MapPinned} title={t('common.venue.dropPin')} onPress={write({ pin: 'yes', ...(searching && { title: text.trim() }) })} style={{ flexGrow: 1 }} />
        <Button small kind="secondary" icon={PencilLine} title={t('trips.addStop.write')} onPress={write(searching ? { title: text.trim() } : {})} style={{ flexGrow: 1 }} />
      </Row>
      {!searching && <Segments options={sources} value={source} onChange={setSource} />}
      {!searching && (source === 'saved' ? <SavedChoices near={near} renderPlace={renderPlace} /> : <Suggestions tripId={trip.id} near={near} renderPlace={renderPlace} />)}
      <SafetyNotice />
    </Page>
  );
}
