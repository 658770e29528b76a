import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { cityOfDay, routeOf } from '../../../../domain/trips/dayCity.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { Card, Meta, Row, Stack, StopMarker, Text, toast, toastError } from '../../components';
import { VisitCounts } from '../../components/places/VisitGist';
import { LegRow } from '../../components/trips/LegRow';
import { NoteLine, StopSummary } from '../../components/trips/StopSummary';
import { i18n, useTranslation } from '../../i18n';
import { shareLink } from '../../services/share';
import { space } from '../../theme';
import { EyeOff, MapPin } from '../../theme/icons';
import { MealReport } from './MealReport';

export const shareTrip = (link) =>
  shareLink(link).then((copied) => copied && toast(i18n.t('community.view.linkCopied')), toastError);

export const dayName = (day) => i18n.t('community.day', { number: day.number });

export function PublicStop({ stop, places, report, noteLines }) {
  const { t } = useTranslation();
  const number = stop.orderIndex + 1;
  const place = places[stop.placeId];
  // A title can say anything, so the venue that the gluten claim is about is named too.
  const where = [place?.name !== stop.title && !place?.hidden && place?.name, stop.address].filter(Boolean).join(', ');
  if (!stop.masked)
    return (
      <StopSummary stop={{ ...stop, note: '' }} state={stopState({ places }, stop)} number={number}>
        {place && <VisitCounts place={place} />}
        {where ? <Meta icon={MapPin}>{where}</Meta> : null}
        <NoteLine note={stop.note} lines={noteLines} />
        {report && <MealReport report={report} />}
      </StopSummary>
    );
  return (
    <Row style={styles.masked}>
      <StopMarker type={stop.type} number={number} />
      <Stack grow gap="none">
        <Text variant="kicker">{t(`common.stopTypes.${stop.type}`)}</Text>
        <Meta icon={EyeOff}>{t('community.view.masked')}</Meta>
      </Stack>
    </Row>
  );
}

function DayHeading({ day, city, stops, action, tools }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={styles.day}>
      <Row>
        <Stack grow gap="none">
          <Text variant="heading">{dayName(day)}</Text>
          {city && <Meta icon={MapPin}>{city.name}</Meta>}
        </Stack>
        {action}
      </Row>
      {day.note ? <Text>{day.note}</Text> : null}
      {tools}
      {stops.length === 0 && <Text variant="meta">{t('community.view.emptyDay')}</Text>}
    </Stack>
  );
}

/**
 * A published trip's days and stops. The preview draws them with this too, adding the owner's controls through
 * `dayTools(day)` and `stopTools(stop)`. `dayId` narrows it to one day.
 */
export function PublicItinerary({ trip, legs, dayId, header, dayAction, dayTools, stopTools, onOpenStop, ...list }) {
  const { days, stops, places, mealReports } = trip;
  const rows = useMemo(() => {
    const grouped = stopsByDay(days, stops);
    return days
      .filter((day) => !dayId || day.id === dayId)
      .flatMap((day) => [
        { day, stops: grouped.get(day.id) },
        ...grouped.get(day.id).map((stop, i, all) => ({ stop, followsMask: all[i - 1]?.masked })),
      ]);
  }, [days, stops, dayId]);

  const hasSeveralCities = routeOf(trip).length > 1;

  function renderRow({ item: { stop, followsMask, ...heading } }) {
    if (!stop)
      return (
        <DayHeading
          {...heading}
          city={hasSeveralCities && cityOfDay(trip, heading.day.id)}
          action={dayAction?.(heading)}
          tools={dayTools?.(heading.day)}
        />
      );
    // Legs skip masked stops. One drawn under a masked stop would look like the route from that stop.
    const leg = !followsMask && legs.get(stop.id);
    return (
      <>
        {leg && <LegRow leg={leg} />}
        <Card
          testID="public-stop"
          style={styles.stop}
          {...(onOpenStop && !stop.masked && { onPress: () => onOpenStop(stop) })}
        >
          <PublicStop stop={stop} places={places} report={mealReports[stop.placeId]} />
          {stopTools?.(stop)}
        </Card>
      </>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ day, stop }) => (day ?? stop).id}
      renderItem={renderRow}
      initialNumToRender={20}
      ListHeaderComponent={<Stack>{header}</Stack>}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.list}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.lg },
  day: { paddingTop: space.md, paddingBottom: space.sm },
  stop: { marginBottom: space.sm },
  masked: { gap: 12 },
  footer: { marginTop: space.md },
});
