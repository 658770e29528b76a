import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { hasLocation } from '../../../../../domain/geo/points.js';
import { can } from '../../../../../domain/trips/members.js';
import { stopState } from '../../../../../domain/trips/stopState.js';
import { Button, Meta, Row, Sheet, Text, toastError } from '../../../components';
import { StopPhotos } from '../../../components/photos/StopPhotos';
import { useTripPhotos } from '../../../components/photos/tripPhotos';
import { memberName } from '../../../components/sync/words';
import { NoteLine } from '../../../components/trips/StopSummary';
import { useTranslation } from '../../../i18n';
import { CalendarPlus, MapPin, MapPinOff, Pencil, Trash } from '../../../theme/icons';
import { ActionGrid } from '../ActionGrid';
import { StopBooking } from '../StopBooking';
import { StopLink, venueActions } from '../stopLinks';
import { deleteWithUndo } from '../tripChanges';
import { HeartButton } from './HeartButton';
import { IdeaDays } from './IdeaDays';
import { IdeaFacts, ideaKind } from './IdeaSummary';

export function IdeaSheet({ trip, idea, onShowOnMap, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [choosingDay, setChoosingDay] = useState(false);
  const editable = can(trip.role, 'edit');
  const hasPhotos = useTripPhotos(trip).some(({ stopId }) => stopId === idea.id);
  if (choosingDay && editable) return <IdeaDays trip={trip} idea={idea} onClose={onClose} />;

  const state = stopState(trip, idea);
  const { address } = state.where ?? idea;
  const thenClose = (action) => () => {
    onClose();
    action();
  };
  const open = (screen, params) => thenClose(() => navigation.navigate(screen, params));
  const remove = thenClose(() => deleteWithUndo(trip.id, idea.id).catch(toastError));
  const actions = [
    editable && {
      title: t('common.edit'),
      icon: Pencil,
      onPress: open('IdeaEditor', { tripId: trip.id, ideaId: idea.id }),
    },
    ...venueActions({ trip, stop: idea, state, open, onShowOnMap }),
    editable && { title: t('common.delete'), icon: Trash, onPress: remove, tone: 'danger' },
  ];

  return (
    <Sheet kicker={t('ideas.kicker', { kind: ideaKind(trip, idea) })} title={idea.title} onClose={onClose}>
      <IdeaFacts trip={trip} idea={idea} />
      {address ? <Meta icon={MapPin}>{address}</Meta> : null}
      {!hasLocation(idea) && <Meta icon={MapPinOff}>{t('ideas.noPin')}</Meta>}
      <StopBooking stop={idea} onDone={onClose} />
      <NoteLine note={idea.note} notePrivate={idea.notePrivate} />
      <StopLink stop={idea} />
      <Row>
        <HeartButton tripId={trip.id} idea={idea} />
        <Text variant="meta" style={{ flex: 1 }}>
          {idea.hearts.map((userId) => memberName(trip, userId)).join(', ') || t('ideas.noHearts')}
        </Text>
      </Row>
      {editable && <Button icon={CalendarPlus} title={t('ideas.addToDay')} onPress={() => setChoosingDay(true)} />}
      <ActionGrid actions={actions.filter(Boolean)} />
      {hasPhotos && <StopPhotos trip={trip} stop={idea} onDone={onClose} />}
    </Sheet>
  );
}
