import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceM } from '../../../../domain/geo/points.js';
import { mealNow } from '../../../../domain/meals/eatNow.js';
import { DINING_REACH_M } from '../../../../domain/meals/suggestions.js';
import { can } from '../../../../domain/trips/members.js';
import { isShortWalk } from '../../../../domain/trips/travel.js';
import { useWalksFrom } from '../../api/eatNow';
import {
  Button,
  Card,
  LoadFailure,
  Loading,
  Notice,
  Page,
  Placeholder,
  RoundButton,
  SafetyNotice,
  Stack,
  Text,
} from '../../components';
import { SearchMapsButton } from '../../components/places/NoListings';
import { sayNoLocation } from '../../components/places/noLocation';
import { PlaceRow } from '../../components/places/PlaceRow';
import { useTranslation } from '../../i18n';
import { distanceText, durationText } from '../../i18n/format';
import { space, themedStyles } from '../../theme';
import { ClockAlert, Languages, LocateFixed, MapPinOff, Navigation, WifiOff } from '../../theme/icons';
import { ChoiceSheet, getDirections } from './ChoiceSheet';
import { useEatNow } from './useEatNow';

function OptionList({ name, options, renderOption }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (options.length === 0) return null;
  return (
    <Stack gap="sm" testID={`eat-now-${name}`}>
      <Text variant="heading">{t(`eatNow.lists.${name}`)}</Text>
      <Card style={styles.card}>
        {options.map((option, i) => (
          <View key={option.place.id} style={[styles.option, i > 0 && styles.ruled]}>
            {renderOption(option)}
          </View>
        ))}
      </Card>
    </Stack>
  );
}

/** Says why no place is offered as open. "None is listed" is only true once the server has looked. */
function NoneOpen({ from, query, isLive, isEmpty }) {
  const { t } = useTranslation();
  if (isLive)
    return (
      <Notice icon={ClockAlert} message={t('eatNow.noneOpen')}>
        <SearchMapsButton near={from} small kind="card" style={fixed.start} />
      </Notice>
    );
  if (!isEmpty) return null;
  if (!query.error) return <Loading />;
  if (!query.error.offline) return <LoadFailure error={query.error} onRetry={query.refetch} />;
  return (
    <Placeholder
      icon={WifiOff}
      tone="brown"
      title={t('eatNow.noneKept.title')}
      message={t('eatNow.noneKept.message')}
      action={{ title: t('common.retry'), kind: 'soft', onPress: () => query.refetch() }}
    />
  );
}

function Options({ eating, isForTrip }) {
  const { t } = useTranslation();
  const { trip, nowMs, from, position, planned, lists, query, isLive } = eating;
  const [chosenId, setChosenId] = useState(null);
  const options = Object.values(lists).flat();
  const walkable = options.filter((option) => isShortWalk(option.distanceM)).map(({ place }) => place);
  const walks = useWalksFrom(!position && planned, walkable);

  // Someone who stayed at home must not replace the travellers' lunch with their own.
  const isOnTrip = trip && (isForTrip || (planned && distanceM(from, planned) <= DINING_REACH_M));
  const meal = isOnTrip && can(trip.role, 'edit') ? mealNow(trip, nowMs) : null;
  const isPlanned = ({ place: { id } }) =>
    meal && trip.stops.some((stop) => stop.dayId === meal.day.id && (stop.placeId === id || stop.truckStopId === id));

  function distanceOf(option) {
    const walk = walks.get(option.place.id);
    return walk ? t('travel.time.walk', { time: durationText(walk.durationS) }) : distanceText(option.distanceM);
  }

  const renderOption = (option) => (
    <PlaceRow
      place={option.place}
      distance={distanceOf(option)}
      note={isPlanned(option) && t('eatNow.isPlanned')}
      status={option.status}
      onPress={() => setChosenId(option.place.id)}
      end={
        <RoundButton
          kind="soft"
          icon={Navigation}
          label={t('eatNow.directionsTo', { name: option.place.name })}
          onPress={() => getDirections(option)}
        />
      }
    />
  );

  const chosen = options.find(({ place }) => place.id === chosenId);
  return (
    <>
      {query.error && options.length > 0 && <Notice icon={WifiOff} message={t('eatNow.fromPhone')} />}
      {lists.open.length === 0 && <NoneOpen {...{ from, query, isLive }} isEmpty={options.length === 0} />}
      {Object.entries(lists).map(([name, listed]) => (
        <OptionList key={name} name={name} options={listed} renderOption={renderOption} />
      ))}
      {options.length > 0 && <SafetyNotice />}
      {chosen && (
        <ChoiceSheet
          option={chosen}
          distance={distanceOf(chosen)}
          trip={trip}
          meal={isPlanned(chosen) ? null : meal}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}

export default function EatNowScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const eating = useEatNow(params?.tripId);
  const { trip, from, position, ask, isReady } = eating;
  const locate = {
    title: t('explore.useLocation'),
    icon: LocateFixed,
    onPress: async () => (await ask()) || sayNoLocation(),
  };

  function renderBody() {
    if (!isReady) return <Loading />;
    if (from) return <Options eating={eating} isForTrip={Boolean(params?.tripId)} />;
    return (
      <Placeholder
        icon={MapPinOff}
        title={t('eatNow.nowhere.title')}
        message={t('eatNow.nowhere.message')}
        action={locate}
      />
    );
  }

  return (
    <Page
      title={t('eatNow.title')}
      kicker={from ? t(position ? 'eatNow.fromYou' : 'eatNow.fromStop', { name: from.name }) : t('eatNow.locating')}
      actions={
        trip && (
          <RoundButton
            icon={Languages}
            label={t('meals.card.title')}
            onPress={() => navigation.navigate('DiningCard', { tripId: trip.id })}
          />
        )
      }
    >
      {isReady && from && !position && <Button small kind="soft" style={fixed.start} {...locate} />}
      {renderBody()}
    </Page>
  );
}

const fixed = StyleSheet.create({ start: { alignSelf: 'flex-start' } });

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: space.sm },
  option: { paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
}));
