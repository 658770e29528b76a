import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { cityOfDay } from '../../../../../domain/trips/dayCity.js';
import { useLegs } from '../../../api/legs';
import { Button, Notice, PillChoice, SafetyNotice, SwitchRow, Text } from '../../../components';
import { TripMap } from '../../../components/trips/TripMap';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { SideBySide } from '../../../map/SideBySide';
import { radius, space, WIDE_FROM } from '../../../theme';
import { Check, X } from '../../../theme/icons';
import { DraftedDay } from './DraftedDay';
import { previewTrip } from './previewTrip';

const MAP_SHARE_OF_PHONE = 0.34;
// Close pins stand on stems, which would reach past the top of a small map.
const MAP_INSETS = { top: space.lg };

function DayChoice({ trip, day, drafted, isUsed, onUse }) {
  const { t } = useTranslation();
  if (drafted.stops.length === 0) return <Notice message={t('drafts.full')} />;
  const meals = drafted.stops.filter(({ meal }) => meal).length;
  const detail = [
    shortDay(day.date),
    cityOfDay(trip, day.id).name,
    t('drafts.sightCount', { count: drafted.stops.length - meals }),
    t('drafts.mealCount', { count: meals }),
  ];
  const title = t('drafts.useDay', { number: trip.days.indexOf(day) + 1 });
  return <SwitchRow title={title} detail={detail.join(' · ')} value={isUsed} onChange={onUse} />;
}

/** The drafted `days`, one at a time, as a list and on the map. `children` go above the list. */
export function DraftPreview({ trip, days, places, leftOut, onUse, children }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [chosenId, setChosenId] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const drafted = days.find(({ dayId }) => dayId === chosenId) ?? days.find(({ stops }) => stops.length > 0) ?? days[0];
  const next = days[days.indexOf(drafted) + 1];
  const day = trip.days.find(({ id }) => id === drafted.dayId);
  const preview = useMemo(() => previewTrip(trip, drafted, places), [trip, drafted, places]);
  const legs = useLegs(preview.days, preview.stops, { travelMode: trip.travelMode });

  const numberOf = ({ dayId }) => trip.days.findIndex(({ id }) => id === dayId) + 1;
  const pillOf = (each) => {
    const isUsed = each.stops.length > 0 && !leftOut.includes(each.dayId);
    const title = t('trips.day', { number: numberOf(each) });
    const label = isUsed ? title : t('drafts.dayLeftOut', { number: numberOf(each) });
    return { value: each.dayId, title, label, icon: isUsed ? Check : X };
  };

  const wide = width >= WIDE_FROM;
  const map = (
    <TripMap
      days={preview.days}
      stops={preview.stops}
      legs={legs}
      dayId={day.id}
      destination={cityOfDay(trip, day.id)}
      fitKey={`${day.id} ${drafted.stops.map(({ title }) => title)}`}
      insets={MAP_INSETS}
      selectedId={selectedId}
      onPinPress={setSelectedId}
      onMapPress={() => setSelectedId(null)}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <SideBySide map={wide && map}>
      {days.length > 1 && (
        <PillChoice
          label={t('trips.dayFilter')}
          options={days.map(pillOf)}
          value={day.id}
          onChange={setChosenId}
          contentStyle={styles.inset}
        />
      )}
      {!wide && <View style={[styles.map, { height: height * MAP_SHARE_OF_PHONE }]}>{map}</View>}
      <ScrollView key={day.id} tabIndex={0} contentContainerStyle={styles.list}>
        {children}
        <DayChoice
          trip={trip}
          day={day}
          drafted={drafted}
          isUsed={!leftOut.includes(day.id)}
          onUse={(isUsed) => onUse(day.id, isUsed)}
        />
        <DraftedDay trip={preview} day={day} drafted={drafted} selectedId={selectedId} onSelect={setSelectedId} />
        {next && (
          <Button
            small
            kind="soft"
            title={t('drafts.nextDay', { number: numberOf(next) })}
            onPress={() => setChosenId(next.dayId)}
          />
        )}
        <Text variant="meta">{t('drafts.caveat')}</Text>
        <SafetyNotice />
      </ScrollView>
    </SideBySide>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.md },
  map: { marginHorizontal: space.md, marginVertical: space.xs, overflow: 'hidden', borderRadius: radius.card },
  list: { padding: space.md, paddingTop: space.sm, gap: space.sm },
});
