import { useNavigation } from '@react-navigation/native';
import { copiedStopFields } from '../../../../domain/community/publishing.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { Button, Row, Sheet, Stack, Text } from '../../components';
import { StopClaim } from '../../components/trips/StopSummary';
import { i18n, useTranslation } from '../../i18n';
import { stopKicker } from '../../i18n/stopTexts';
import { SavePlaceButton } from '../../components/places/SavePlaceButton';
import { CalendarPlus, Info } from '../../theme/icons';

export const addToTrip = (navigation, stops, places, note) =>
  navigation.navigate('AddToTrip', {
    ...(note && { note }),
    stops: stops.map((stop) => ({ ...copiedStopFields(stop, places, i18n.t), place: places[stop.placeId] })),
  });

/** What a reader can do with one stop of a published trip. */
export function PublicStopSheet({ stop, places, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = places[stop.placeId];
  const isListed = Boolean(place) && !place.hidden;
  const leaving = (go) => () => {
    onClose();
    go();
  };
  return (
    <Sheet kicker={stopKicker(stop)} title={stop.title} onClose={onClose}>
      <Row>
        <Stack grow gap="xs">
          <StopClaim state={stopState({ places }, stop)} />
          {stop.address ? <Text variant="meta">{stop.address}</Text> : null}
        </Stack>
        {isListed && <SavePlaceButton place={place} kind="soft" />}
      </Row>
      <Button
        icon={CalendarPlus}
        title={t('community.view.addStop')}
        onPress={leaving(() => addToTrip(navigation, [stop], places))}
      />
      {isListed && (
        <Button
          kind="soft"
          icon={Info}
          title={t('community.view.openPlace')}
          onPress={leaving(() => navigation.navigate('Place', { placeId: place.id }))}
        />
      )}
    </Sheet>
  );
}
