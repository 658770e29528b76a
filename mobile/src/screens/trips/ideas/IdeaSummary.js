import { View } from 'react-native';
import { hasLocation } from '../../../../../domain/geo/points.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { Icon, ListRow, Meta, stopIcon } from '../../../components';
import { NoteLine, StopClaim } from '../../../components/trips/StopSummary';
import { StopWarning } from '../../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../../i18n';
import { timesText } from '../../../i18n/format';
import { radius, STOP_COLORS, themedStyles } from '../../../theme';
import { CalendarClock, MapPinOff } from '../../../theme/icons';

export const ideaKind = ({ type, mode }) => i18n.t(mode ? `stopForm.modes.${mode}` : `common.stopTypes.${type}`);

/** Hollow, as its pin is. */
function IdeaMarker({ type, mode }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, { borderColor: STOP_COLORS[type] }]}>
      <Icon glyph={stopIcon(type, mode)} size={18} color={STOP_COLORS[type]} />
    </View>
  );
}

/** An idea's claim and warning, which are a stop's, and when its event or truck is on. */
export const IdeaFacts = ({ state }) => (
  <>
    <StopClaim state={state} />
    {state.source && !state.source.hidden && <Meta icon={CalendarClock}>{timesText(state.source)}</Meta>}
    <StopWarning state={state} />
  </>
);

/** An idea in a list or on a pin's card. `details` follow its kind, and other props are ListRow's. */
export function IdeaSummary({ trip, idea, details = [], children, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow
      start={<IdeaMarker type={idea.type} mode={idea.mode} />}
      title={idea.title}
      detail={[ideaKind(idea), ...details].filter(Boolean).join(' · ')}
      {...row}
    >
      <IdeaFacts state={stopState(trip, idea)} />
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
