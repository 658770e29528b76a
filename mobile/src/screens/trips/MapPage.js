import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { distanceM, hasLocation, pointText } from '../../../../domain/geo/points.js';
import { markOutliers } from '../../../../domain/places/explore.js';
import { cityOfDay } from '../../../../domain/trips/dayCity.js';
import { useLegs } from '../../api/legs';
import { Card, Page, useBottomClearance } from '../../components';
import { StopSummary } from '../../components/trips/StopSummary';
import { TripMap } from '../../components/trips/TripMap';
import { FormScroller } from '../../components/ui/FormScroller';
import { usePinCautions } from '../../components/visits/usePinCautions';
import { MapCard, SideBySide } from '../../map/SideBySide';
import { stopState } from '../../../../domain/trips/stopState.js';
import { useTripHours } from '../../api/meals';
import { useCachedTrip } from '../../sync';
import { space, WIDE_FROM } from '../../theme';
import { IdeaSummary } from './ideas/IdeaSummary';
import { ideaPins } from './ideas/pins';
import { createPinboard, Pinboard } from './Pinned';

// A result this far from the first is a namesake in another region, and fitting it would shrink the rest to a dot.
const FARTHEST_FITTED_M = 50_000;

function choicesOf(rows, dayStops) {
  const isPlanned = (row) => dayStops.some((stop) => hasLocation(stop) && stop.lat === row.lat && stop.lng === row.lng);
  const measured = rows.map((row) => ({ ...row, distanceM: distanceM(rows[0], row) }));
  return markOutliers(measured)
    .map((row) => ({ ...row, outlier: row.outlier || row.distanceM > FARTHEST_FITTED_M }))
    .filter((row) => !isPlanned(row));
}

/** A row that is among the ideas is hollow, and the other ideas show around the rows. */
function withIdeas(choices, ideas) {
  const [rowSpots, ideaSpots] = [choices, ideas.filter(hasLocation)].map((list) => new Set(list.map(pointText)));
  return [
    ...choices.map((row) => ({ ...row, hollow: ideaSpots.has(pointText(row)) })),
    ...ideaPins(ideas).filter((pin) => !rowSpots.has(pointText(pin))),
  ];
}

function MapOfRows({ trip, dayId, board }) {
  const { rows, pointedId } = useStore(board);
  const [selectedId, setSelectedId] = useState(null);
  const [cardHeight, setCardHeight] = useState(0);
  const legs = useLegs(trip.days, trip.stops, { tripId: trip.id, travelMode: trip.travelMode });
  const hours = useTripHours(trip.id);
  const withCaution = usePinCautions(trip.id);
  const dayStops = trip.stops.filter((stop) => !dayId || stop.dayId === dayId);
  const stop = trip.stops.find(({ id }) => id === selectedId);
  const idea = trip.ideas.find(({ id }) => id === selectedId);
  const card = stop ? (
    <StopSummary stop={stop} state={stopState(trip, stop, hours)} number={stop.orderIndex + 1} noteLines={1} />
  ) : (
    (rows.get(selectedId)?.row ?? (idea && <IdeaSummary trip={trip} idea={idea} />))
  );
  return (
    <>
      <TripMap
        days={trip.days}
        stops={trip.stops}
        legs={legs}
        dayId={dayId}
        destination={cityOfDay(trip, dayId)}
        choices={withIdeas(choicesOf([...rows.values()], dayStops), trip.ideas).map(withCaution)}
        // Adding a row leaves the list as it is, so the map stays still too.
        fitKey={`${dayId} ${[...rows.keys()]}`}
        selectedId={selectedId}
        pointedId={pointedId}
        onPinPress={setSelectedId}
        onChoicePress={setSelectedId}
        onMapPress={() => setSelectedId(null)}
        insets={{ bottom: card ? cardHeight + space.md : 0 }}
        style={StyleSheet.absoluteFill}
      />
      {card && (
        <MapCard onHeight={setCardHeight}>
          <Card key={selectedId} testID="choice-card">
            {card}
          </Card>
        </MapCard>
      )}
    </>
  );
}

function TripMapOfRows({ tripId, ...map }) {
  const trip = useCachedTrip(tripId);
  return trip ? <MapOfRows trip={trip} {...map} /> : <View />;
}

/**
 * A scrolling Page that, in a wide window, has the trip's map beside it: the stops of `dayId`, or of every day, and
 * each `Pinned` row of the page. Other props are Page's.
 */
export function MapPage({ tripId, dayId = null, children, ...page }) {
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const [board] = useState(createPinboard);
  const paddingBottom = useBottomClearance();
  if (!wide) return <Page {...page}>{children}</Page>;
  return (
    <Page wide scroll={false} {...page}>
      <SideBySide map={<TripMapOfRows tripId={tripId} dayId={dayId} board={board} />}>
        <FormScroller
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.list, { paddingBottom }]}
        >
          <Pinboard value={board}>{children}</Pinboard>
        </FormScroller>
      </SideBySide>
    </Page>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.md } });
