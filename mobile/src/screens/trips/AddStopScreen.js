import MapPinned from 'lucide-react-native/icons/map-pinned';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { stopsOfDay } from '../../../../domain/ordering.js';
import { stopFieldsFromPlace } from '../../../../domain/stops.js';
import { Button, Card, Page, PlaceRow, Row, SafetyNotice, Segments, Text, TextField, toast } from '../../components';
import { DayPills } from '../../components/DayPills';
import { SearchResults } from '../../components/SearchResults';
import { t } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { readTrip } from '../../sync';
import { AddChoiceButton } from './AddChoiceButton';
import { SavedChoices, Suggestions } from './PlaceChoices';
import { anchorOf, lodgingsOf, stopFieldsOf } from './venues';
import { WithTrip } from './WithTrip';

export default function AddStopScreen({ route: { params }, navigation }) {
  return (
    <WithTrip tripId={params.tripId}>
      {({ id, title, days }) => (
        <AddStop tripId={id} title={title} days={days} startDayId={params.dayId} navigation={navigation} />
      )}
    </WithTrip>
  );
}

/** It is not given the stops, so adding one draws only that choice's button again. */
const AddStop = memo(function AddStop({ tripId, title, days, startDayId, navigation }) {
  // The anchor is fixed for each day, so that the list does not shift under a finger as stops are added.
  function focusOn(dayId) {
    const trip = readTrip(tripId);
    const plannedIds = stopsOfDay(trip?.stops ?? [], dayId).map(({ placeId }) => placeId);
    return { dayId, plannedIds, near: trip && anchorOf(trip, dayId), lodgings: trip ? lodgingsOf(trip) : [] };
  }
  const [{ dayId, near, lodgings, plannedIds }, setFocus] = useState(() => focusOn(startDayId ?? days[0].id));
  const [text, setText] = useState('');
  const [source, setSource] = useState('suggested');
  const number = days.findIndex((day) => day.id === dayId) + 1 || days.length;

  function renderChoice(key, shown, fields, place) {
    const onAdded = (stopId) =>
      toast(t('trips.addStop.added', { title: fields.title, number }), {
        title: t('trips.addStop.addDetails'),
        onPress: () => navigation.navigate('StopEditor', { tripId, stopId, justAdded: 'yes' }),
      });
    const end = <AddChoiceButton tripId={tripId} fields={{ ...fields, dayId }} place={place} onAdded={onAdded} />;
    const showPlace = () => navigation.navigate('Place', { placeId: place.id, tripId });
    return (
      <PlaceRow key={key} place={shown} listing={place ?? null} end={end} onPress={place ? showPlace : undefined} />
    );
  }

  const renderPlace = (place) => renderChoice(place.id, place, stopFieldsFromPlace(place), place);
  const write = (params) => () => navigation.navigate('StopEditor', { tripId, dayId, ...params });
  const searching = Boolean(text.trim());
  const sources = ['suggested', 'saved'].map((value) => ({ value, title: t(`trips.addStop.${value}`) }));

  return (
    <Page
      kicker={title}
      title={t('trips.addStop.title')}
      actions={<Button small title={t('common.done')} onPress={() => leaveScreen(navigation)} />}
    >
      <TextField
        hideLabel
        icon={Search}
        label={t('common.venue.search')}
        value={text}
        onChange={setText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {days.length > 1 && <DayPills days={days} value={dayId} onChange={(id) => setFocus(focusOn(id))} />}
      {searching && (
        <SearchResults
          text={text}
          near={near}
          renderResult={(result, i) => renderChoice(i, result, stopFieldsOf(result), result.place)}
        />
      )}
      <Row wrap>
        <Button
          small
          kind="secondary"
          icon={MapPinned}
          title={t('common.venue.dropPin')}
          onPress={write({ pin: 'yes', ...(searching && { title: text.trim() }) })}
          style={{ flexGrow: 1 }}
        />
        <Button
          small
          kind="secondary"
          icon={PencilLine}
          title={t('trips.addStop.write')}
          onPress={write(searching ? { title: text.trim() } : {})}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {!searching && <Segments options={sources} value={source} onChange={setSource} />}
      {!searching && source === 'suggested' && lodgings.length > 0 && (
        <Card>
          <Text variant="kicker">{t('trips.addStop.lodging')}</Text>
          {lodgings.map((lodging, i) => renderChoice(i, lodging, stopFieldsOf(lodging), lodging.place))}
        </Card>
      )}
      {!searching &&
        (source === 'saved' ? (
          <SavedChoices near={near} renderPlace={renderPlace} />
        ) : (
          <Suggestions tripId={tripId} near={near} plannedIds={plannedIds} renderPlace={renderPlace} />
        ))}
      <SafetyNotice />
    </Page>
  );
});
