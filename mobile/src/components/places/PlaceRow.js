import { StyleSheet } from 'react-native';
import { foodKindOf } from '../../../../domain/places/foodKinds.js';
import { distanceText } from '../../i18n/format';
import { HoursLine } from '../meals/HoursLine';
import { StopMarker } from '../trips/StopMarker';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { iconOfKind, kindText } from './foodKind';
import { GlutenLevel } from './GlutenLevel';
import { OpenLine, OpenNowLine } from './OpenLine';
import { VisitGist } from './VisitGist';

/** A place that came without its `hours` says nothing of them. One whose hours are null says that they are unknown. */
function Hours({ place, when, status }) {
  if (status) return <OpenLine status={status} />;
  if (place.hours === undefined) return null;
  if (when) return <HoursLine hours={place.hours} {...when} />;
  return place.timeZone ? <OpenNowLine place={place} /> : null;
}

/**
 * The row of every list of places: kind of food and distance, level, open or not, reports, then source and date.
 * With `claim={null}` it is a search result that has no gluten claim. Props that are not below are ListRow's.
 *
 * - `distance`: words to use instead of the place's `distanceM`. `note` follows them.
 * - `when`: the `{ date, time }` to give its hours for, or `status`, from `openStatus`. With neither, they are for now.
 * - `showsAddress`: on by default only where no distance tells places of one name apart.
 */
export function PlaceRow({ place, claim = place, distance, note, when, status, showsAddress, children, ...row }) {
  const howFar = distance ?? (Number.isFinite(place.distanceM) && distanceText(place.distanceM));
  const address = (showsAddress ?? !howFar) && place.address;
  const kind = !(address && (place.type ?? 'other') === 'other') && kindText(place);
  const facts = (
    <>
      <Hours place={place} when={when} status={status} />
      {claim && <VisitGist place={claim} />}
      {children}
    </>
  );
  return (
    <ListRow
      start={<StopMarker type={place.type ?? 'other'} glyph={iconOfKind(foodKindOf(place))} style={styles.marker} />}
      title={
        <>
          {place.name}
          {place.latinName ? <Text tone="muted"> {place.latinName}</Text> : null}
        </>
      }
      detail={[kind, howFar, address, note].filter(Boolean).join(' · ')}
      {...row}
    >
      {claim ? <GlutenLevel place={claim}>{facts}</GlutenLevel> : facts}
    </ListRow>
  );
}

const styles = StyleSheet.create({ marker: { alignSelf: 'flex-start', marginTop: 2 } });
