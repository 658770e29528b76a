import { hasLocation } from '../../../../domain/geo/points.js';
import { dateOfDay } from '../../../../domain/trips/days.js';
import { isJourney, journeyEnds, journeyTimes } from '../../../../domain/trips/journeys.js';
import { isStay, nightsOf } from '../../../../domain/trips/stays.js';
import { Button, ListRow, Meta, Row, Stack, stopIcon, Text } from '../../components';
import { callVenue } from '../../components/meals/VenueCheck';
import { useTranslation } from '../../i18n';
import { clockText, durationText, shortDay } from '../../i18n/format';
import { space } from '../../theme';
import { Coffee, Hourglass, Lock, MapPin, Moon, Phone } from '../../theme/icons';
import { lengthText } from './stopForm/LengthField';

function Stay({ trip, stop }) {
  const { t } = useTranslation();
  const dates = { from: shortDay(dateOfDay(trip, stop.dayId)), to: shortDay(stop.checkOutDate) };
  return (
    <ListRow
      icon={Moon}
      title={t('stopForm.stay.nights', { count: nightsOf(trip, stop) })}
      detail={t('stopForm.stay.dates', dates)}
    />
  );
}

function Journey({ trip, stop }) {
  const { t } = useTranslation();
  const { departure, arrival } = journeyEnds(trip, stop);
  const { departsAtMs, arrivesAtMs } = journeyTimes(trip, stop);
  const when = ({ date, time }) => [shortDay(date), clockText(time)].filter(Boolean).join(', ');
  const lines = (place, times) => (place ? { title: place, detail: times } : { title: times });
  // The clock of an end with no pin is a guess, and a length worked out from it could be hours off.
  const isKnown = hasLocation(stop) && hasLocation(stop.arrival) && departsAtMs !== null && arrivesAtMs !== null;
  const length = isKnown && durationText((arrivesAtMs - departsAtMs) / 1000);
  const lengthKey = departure.timeZone === arrival.timeZone ? 'takes' : 'takesAcrossZones';
  return (
    <Stack gap="xs">
      <ListRow
        icon={stopIcon(stop.type, stop.mode)}
        {...lines(stop.address, t('stopForm.journey.departs', { when: when(departure) }))}
      />
      {stop.arrival && (
        <ListRow icon={MapPin} {...lines(stop.arrival.title, t('stopForm.journey.arrives', { when: when(arrival) }))} />
      )}
      {length && <Meta icon={Hourglass}>{t(`stopForm.journey.${lengthKey}`, { time: length })}</Meta>}
    </Stack>
  );
}

/** When a stop is and how long it lasts: a stay's nights, both ends of a journey, or a visit's length. */
export function StopTimes({ trip, stop }) {
  const { t } = useTranslation();
  if (isJourney(stop)) return <Journey trip={trip} stop={stop} />;
  return (
    <>
      {isStay(stop) && <Stay trip={trip} stop={stop} />}
      {stop.hasBreakfast && <Meta icon={Coffee}>{t('stopForm.stay.breakfast')}</Meta>}
      {stop.durationMin ? (
        <Meta icon={Hourglass}>{t('stopForm.length.planned', { time: lengthText(stop.durationMin) })}</Meta>
      ) : null}
    </>
  );
}

/** What a desk or a ticket inspector asks for, and the number to call. `onDone` closes the stop's sheet. */
export function StopBooking({ stop, onDone }) {
  const { t } = useTranslation();
  const codes = [
    [t(`stopForm.journey.number.${stop.mode ?? 'any'}`), stop.serviceNumber],
    [t('stopForm.journey.seat'), stop.seat],
    [t('stopForm.booking.reference'), stop.bookingRef],
    [t('stopForm.booking.phone'), stop.phone],
  ].filter(([, code]) => code);
  if (codes.length === 0) return null;
  return (
    <Stack gap="sm" style={{ marginTop: space.xs }}>
      <Row wrap style={{ columnGap: space.lg }}>
        {codes.map(([label, code]) => (
          <Stack key={label} style={{ gap: 2, flexShrink: 1 }}>
            <Text variant="meta">{label}</Text>
            <Text variant="strong" selectable>
              {code}
            </Text>
          </Stack>
        ))}
      </Row>
      {stop.phone ? (
        <Button
          small
          kind="soft"
          icon={Phone}
          title={t('meals.venue.call')}
          label={t('meals.venue.callPlace', { name: stop.title })}
          onPress={() => callVenue(stop.phone, onDone)}
        />
      ) : null}
      {stop.seat || stop.bookingRef || stop.phone ? <Meta icon={Lock}>{t('stopForm.booking.membersOnly')}</Meta> : null}
    </Stack>
  );
}
