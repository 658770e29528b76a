import { useState } from 'react';
import { distanceM, hasLocation } from '../../../../../domain/geo/points.js';
import { ideasAround, ideasMentioning } from '../../../../../domain/trips/ideas.js';
import { Button, Card, Meta, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { distanceText } from '../../../i18n/format';
import { useCachedTrip } from '../../../sync';
import { Heart } from '../../../theme/icons';
import { Pinned } from '../Pinned';
import { IdeaSummary } from './IdeaSummary';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** The trip's ideas, and those that have moved to this day meanwhile, so that a row stays under the finger that adds it. */
function useListedIdeas(trip, dayId) {
  const [{ from, listed }, setKnown] = useState({ from: null, listed: [] });
  if (trip && trip.ideas !== from) {
    const isOnDay = ({ id }) => trip.stops.some((stop) => stop.id === id && stop.dayId === dayId);
    setKnown({ from: trip.ideas, listed: [...trip.ideas, ...listed.filter(isOnDay)] });
  }
  return trip ? listed : [];
}

/** A trip's ideas for a day that is spent around `near`. `renderAdd(idea)` draws the button that plans one. */
export function IdeaChoices({ tripId, dayId, near, text, renderAdd }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const trip = useCachedTrip(tripId);
  const ideas = ideasAround(ideasMentioning(useListedIdeas(trip, dayId), text), near);
  if (ideas.length === 0) return null;
  return (
    <Card testID="idea-choices">
      <Text variant="kicker">{t('ideas.fromYours')}</Text>
      {ideas.slice(0, shownCount).map((idea) => (
        <Pinned key={idea.id} spot={idea}>
          <IdeaSummary
            trip={trip}
            idea={idea}
            details={[near && hasLocation(idea) && distanceText(distanceM(near, idea))]}
            end={renderAdd(idea)}
          >
            {idea.hearts.length > 0 && <Meta icon={Heart}>{t('ideas.hearts', { count: idea.hearts.length })}</Meta>}
          </IdeaSummary>
        </Pinned>
      ))}
      {ideas.length > shownCount && (
        <Button small kind="soft" title={t('ideas.more')} onPress={() => setShownCount(shownCount + MORE_SHOWN)} />
      )}
    </Card>
  );
}
