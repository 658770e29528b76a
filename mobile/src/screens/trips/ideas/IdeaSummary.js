import { View } from 'react-native';
import { hasLocation } from '../../../../../domain/geo/points.js';
import { foodKindOf } from '../../../../../domain/places/foodKinds.js';
import { cityOfIdea } from '../../../../../domain/trips/ideaCity.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { useDiningGuide } from '../../../api/meals';
import { Icon, ListRow, Meta, stopIcon } from '../../../components';
import { iconOfKind, kindText } from '../../../components/places/foodKind';
import { VisitCounts } from '../../../components/places/VisitGist';
import { NoteLine, StopClaim } from '../../../components/trips/StopSummary';
import { StopWarning } from '../../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../../i18n';
import { timesText } from '../../../i18n/format';
import { radius, STOP_COLORS, themedStyles } from '../../../theme';
import { CalendarClock, MapPinOff } from '../../../theme/icons';

/** Its place knows what is served there, unless the idea has been given another type. */
const venueOf = (trip, { placeId, type }) => (trip.places[placeId]?.type === type ? trip.places[placeId] : { type });

export const ideaKind = (trip, idea) =>
  idea.mode ? i18n.t(`stopForm.modes.${idea.mode}`) : kindText(venueOf(trip, idea));

function Reports({ tripId, place }) {
  const visits = useDiningGuide(tripId).data?.visits?.[place.id];
  return <VisitCounts place={{ ...place, visits }} />;
}

/** Hollow, as its pin is. */
function IdeaMarker({ type, mode, glyph = stopIcon(type, mode) }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { borderColor: STOP_COLORS[type] }]}>
      <Icon glyph={glyph} size={18} color={STOP_COLORS[type]} />
    </View>
  );
}

/** An idea's claim and warning, which are a stop's, what travellers reported, and when its event or truck is on. */
export function IdeaFacts({ trip, idea }) {
  const state = stopState(trip, idea);
  const place = trip.places[idea.placeId];
  return (
    <>
      <StopClaim state={state} />
      {place && <Reports tripId={trip.id} place={place} />}
      {state.source && !state.source.hidden && <Meta icon={CalendarClock}>{timesText(state.source)}</Meta>}
      <StopWarning state={state} />
    </>
  );
}

/** An idea in a list or on a pin's card. `details` follow its kind, and other props are ListRow's. */
export function IdeaSummary({ trip, idea, details = [], children, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow
      start={<IdeaMarker type={idea.type} mode={idea.mode} glyph={iconOfKind(foodKindOf(venueOf(trip, idea)))} />}
      title={idea.title}
      detail={[ideaKind(trip, idea), cityOfIdea(trip, idea)?.name, ...details].filter(Boolean).join(' · ')}
      {...row}
    >
      <IdeaFacts trip={trip} idea={idea} />
      <NoteLine note={idea.note} notePrivate={idea.notePrivate} lines={2} />
      {!hasLocation(idea) && <Meta icon={MapPinOff}>{t('ideas.noPin')}</Meta>}
      {children}
    </ListRow>
  );
}

const useStyles = themedStyles(() => ({
  marker: {
    width: 40,
    height: 40,
    marginTop: 2,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    // The types' colours are made for white, in the dark too.
    backgroundColor: '#FFFFFF',
  },
}));
