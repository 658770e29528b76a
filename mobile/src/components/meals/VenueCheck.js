import { useNavigation } from '@react-navigation/native';
import { deviceDate } from '../../../../domain/dates.js';
import { can } from '../../../../domain/trips/members.js';
import { venueOf } from '../../../../domain/trips/stops.js';
import { Button, ListRow, Meta, Row, Stack, SwitchRow, Text, toast, toastError } from '..';
import { i18n, useTranslation } from '../../i18n';
import { fullDate } from '../../i18n/format';
import { dial } from '../../services/otherApps';
import { tripActions } from '../../sync';
import { space } from '../../theme';
import { Languages, MessageCircle, Phone } from '../../theme/icons';

const ASKING = {
  venue: { words: 'meals.venue', questions: ['preparation', 'fryer', 'pasta'] },
  hotel: { words: 'stopForm.hotel', questions: ['offer', 'buffet', 'toaster'] },
};

/** `onDone` closes the sheet, which would cover the message of a device that cannot call. */
export const callVenue = (phone, onDone) =>
  dial(phone).catch(() => {
    onDone();
    toast(i18n.t('meals.venue.cannotCall', { phone }));
  });

function checkText(trip, { checkedBy, checkedAt }) {
  if (!checkedAt) return i18n.t('meals.venue.staysInTrip');
  const member = checkedBy && trip.members.find(({ userId }) => userId === checkedBy);
  const name = member?.displayName ?? i18n.t('common.formerMember');
  return i18n.t('meals.venue.checkedBy', { name, date: fullDate(deviceDate(checkedAt)) });
}

/** Call and the dining card, and then any `children`. */
export function VenueButtons({ trip, stop, onDone, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A stop's own number has its Call button with the booking details.
  const phone = !stop.phone && trip.places[stop.placeId]?.phone;

  function showCard() {
    onDone();
    navigation.navigate('DiningCard', { tripId: trip.id, dayId: stop.dayId });
  }

  return (
    <Row wrap>
      {phone ? (
        <Button
          small
          kind="soft"
          icon={Phone}
          title={t('meals.venue.call')}
          label={t('meals.venue.callPlace', { name: stop.title })}
          onPress={() => callVenue(phone, onDone)}
        />
      ) : null}
      <Button small kind="soft" icon={Languages} title={t('meals.card.title')} onPress={showCard} />
      {children}
      {phone || stop.phone ? null : <Text variant="meta">{t('meals.venue.noPhone')}</Text>}
    </Row>
  );
}

/** The questions to ask, and the record that they were. `children` go between the two. */
export function VenueCheck({ trip, stop, children }) {
  const { t } = useTranslation();
  const { words, questions } = stop.hasBreakfast ? ASKING.hotel : ASKING.venue;
  const check = { title: t(`${words}.checked`), detail: checkText(trip, stop) };

  const setChecked = (venueChecked) =>
    tripActions.editStop(trip.id, stop.id, { venueChecked, checkedVenue: venueOf(stop) }).catch(toastError);

  return (
    <Stack gap="sm" style={{ marginTop: space.sm }}>
      <Text variant="kicker">{t(`${words}.title`)}</Text>
      {questions.map((question) => (
        <Meta key={question} icon={MessageCircle} tone="text">
          {t(`${words}.questions.${question}`)}
        </Meta>
      ))}
      {children}
      {can(trip.role, 'edit') ? (
        <SwitchRow {...check} value={Boolean(stop.checkedAt)} onChange={setChecked} />
      ) : (
        stop.checkedAt && <ListRow {...check} />
      )}
    </Stack>
  );
}
