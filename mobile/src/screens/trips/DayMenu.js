import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { citiesOfDays, cityOfDay } from '../../../../domain/trips/dayCity.js';
import { planOfDay } from '../../../../domain/trips/duplicates.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { ListRow, RoundButton, Sheet, Stack, Text, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { CalendarDays, CopyPlus, Ellipsis, MapPin, RefreshCw, Sparkles } from '../../theme/icons';
import { duplicateDay, swapDays } from './dayActions';
import { useShownTrip } from './shownTrip';

const ACTIONS = { duplicate: duplicateDay, swap: swapDays };

function OtherDays({ trip, day, onPick }) {
  const { t } = useTranslation();
  const [cities, stops] = [citiesOfDays(trip), stopsByDay(trip.days, trip.stops)];
  return trip.days.map(
    (other, i) =>
      other.id !== day.id && (
        <ListRow
          key={other.id}
          icon={CalendarDays}
          title={`${t('trips.day', { number: i + 1 })} · ${shortDay(other.date)}`}
          detail={`${cities[i].name} · ${t('trips.stopCount', { count: stops.get(other.id).length })}`}
          onPress={() => onPick(other)}
        />
      ),
  );
}

function DayMenuSheet({ day, number, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useShownTrip();
  const [action, setAction] = useState(null);
  const hasOtherDays = trip.days.length > 1;

  function finish(other) {
    onClose();
    ACTIONS[action](trip.id, [day.id, other.id]).catch(toastError);
  }

  function open(screen) {
    onClose();
    navigation.navigate(screen, { tripId: trip.id, dayId: day.id });
  }

  if (action) {
    return (
      <Sheet kicker={t('trips.day', { number })} title={t(`duplicates.day.${action}.title`)} onClose={onClose}>
        <Text tone="muted">{t(`duplicates.day.${action}.message`)}</Text>
        <Stack gap="none">
          <OtherDays trip={trip} day={day} onPick={finish} />
        </Stack>
      </Sheet>
    );
  }
  return (
    <Sheet kicker={t('trips.day', { number })} title={shortDay(day.date)} onClose={onClose}>
      <Stack gap="none">
        <ListRow icon={Sparkles} title={t('drafts.titleOfDay')} onPress={() => open('Draft')} />
        <ListRow
          icon={MapPin}
          title={t('cities.day.change')}
          label={t('cities.day.change')}
          detail={cityOfDay(trip, day.id).name}
          onPress={() => open('DayCity')}
        />
        <ListRow
          icon={CopyPlus}
          title={t('duplicates.day.duplicate.row')}
          disabled={!hasOtherDays || planOfDay(trip, day.id).length === 0}
          onPress={() => setAction('duplicate')}
        />
        <ListRow
          icon={RefreshCw}
          title={t('duplicates.day.swap.row')}
          disabled={!hasOtherDays}
          onPress={() => setAction('swap')}
        />
      </Stack>
    </Sheet>
  );
}

/** The menu on a day's head, for editors. It reads the trip only while open, so that edits do not render it again. */
export function DayMenu({ day, number }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon={Ellipsis}
        kind="quiet"
        label={t('duplicates.day.menu', { number })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DayMenuSheet day={day} number={number} onClose={() => setOpen(false)} />}
    </>
  );
}
