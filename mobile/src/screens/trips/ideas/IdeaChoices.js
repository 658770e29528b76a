import { useState } from 'react';
import { distanceM, hasLocation } from '../../../../../domain/geo/points.js';
import { ideasAround, ideasMentioning } from '../../../../../domain/trips/ideas.js';
import { Button, Card, Meta, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { distanceText } from '../../../i18n/format';
import { Heart } from '../../../theme/icons';
import { Pinned } from '../Pinned';
import { IdeaSummary } from './IdeaSummary';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

/** A trip's ideas for a day that is spent around `near`. `renderAdd(idea)` draws the button that plans one. */
export function IdeaChoices({ trip, near, text, renderAdd }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const ideas = ideasAround(ideasMentioning(trip.ideas, text), near);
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
