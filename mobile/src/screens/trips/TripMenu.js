import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { routeNames } from '../../../../domain/trips/dayCity.js';
import { can } from '../../../../domain/trips/members.js';
import { deleteTrip } from '../../api/trips';
import { confirm, ListRow, Sheet, Stack, toast, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { warningText } from '../../i18n/stopTexts';
import { clockText, routeText } from '../../i18n/format';
import { leaveScreen } from '../../navigation/actions';
import { tripActions } from '../../sync';
import { FollowCityButton } from '../../components/events/FollowCityButton';
import {
  CalendarArrowDown,
  CalendarPlus,
  Clapperboard,
  CopyPlus,
  Frame,
  Globe,
  Images,
  Languages,
  ListRestart,
  MapPinned,
  NotebookPen,
  Pencil,
  Printer,
  Sparkles,
  Trash,
} from '../../theme/icons';
import { hoursOnPhone } from '../../api/meals';
import { shareFile } from '../../services/share';
import { DuplicateForm } from './DuplicateForm';
import { ExportChoices } from './lists/ExportChoices';
import { PrintForm } from './PrintForm';
import { useShownTrip } from './shownTrip';
import { TravelModeChoice } from './TravelModeChoice';
import { OfflineReadiness } from './itinerary/OfflineReadiness';

const SCREENS = [
  { screen: 'TripEditor', icon: Pencil, needs: 'manage' },
  { screen: 'Draft', icon: Sparkles, needs: 'edit' },
  { screen: 'NoteEditor', icon: NotebookPen, needs: 'edit' },
  { screen: 'DiningCard', icon: Languages, needs: 'read' },
  { screen: 'CalendarImport', icon: CalendarPlus, needs: 'edit' },
  { screen: 'Publish', icon: Globe, needs: 'manage' },
  { screen: 'Photos', icon: Images, needs: 'read' },
  { screen: 'Poster', icon: Frame, needs: 'read' },
  { screen: 'Reel', icon: Clapperboard, needs: 'read' },
  { screen: 'History', icon: ListRestart, needs: 'read' },
];

// These take the menu's place in its sheet.
const FORMS = [
  { title: 'lists.export.title', icon: MapPinned, Form: ExportChoices },
  { title: 'printing.title', icon: Printer, Form: PrintForm },
  { title: 'duplicates.trip.title', icon: CopyPlus, Form: DuplicateForm },
];

async function shareItinerary(trip) {
  const { writeItinerary } = await import('../../services/icsFormat');
  const text = writeItinerary(trip, Date.now(), {
    hoursByPlace: hoursOnPhone(trip.id),
    t: i18n.t,
    clockText,
    warningText,
  });
  await shareFile({ name: `${trip.title}.ics`, mimeType: 'text/calendar', text });
}

/** Shares the itinerary as an .ics file, and shows why if it cannot. */
async function exportCalendar(trip) {
  if (trip.stops.length === 0) toast(i18n.t('calendar.nothingToExport'));
  else await shareItinerary(trip).catch(toastError);
}

async function askToDelete(trip, navigation) {
  const others = trip.members.filter((member) => member.state === 'active').length - 1;
  const question = {
    title: i18n.t('trips.menu.deleteTitle', { title: trip.title }),
    message: i18n.t('trips.menu.deleteMessage', { count: others }),
  };
  if (!(await confirm({ ...question, confirmLabel: i18n.t('trips.menu.delete'), destructive: true }))) return;
  await deleteTrip(trip.id);
  leaveScreen(navigation);
  await tripActions.forgetTrip(trip.id);
}

export function TripMenu({ onClose }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const navigation = useNavigation();
  const [form, setForm] = useState(null);
  const choose = (action) => () => {
    onClose();
    Promise.resolve().then(action).catch(toastError);
  };
  if (form) {
    return (
      <Sheet kicker={t(form.title)} title={trip.title} onClose={onClose}>
        <form.Form trip={trip} onDone={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet kicker={routeText(routeNames(trip))} title={trip.title} onClose={onClose}>
      <OfflineReadiness trip={trip} />
      <TravelModeChoice trip={trip} />
      {trip.cityId && <FollowCityButton cityId={trip.cityId} />}
      <Stack gap="none">
        {SCREENS.filter(({ needs }) => can(trip.role, needs)).map(({ screen, icon }) => (
          <ListRow
            key={screen}
            icon={icon}
            title={t(`trips.menu.${screen}`, { context: trip.status })}
            onPress={choose(() => navigation.navigate(screen, { tripId: trip.id }))}
          />
        ))}
        <ListRow
          icon={CalendarArrowDown}
          title={t('trips.menu.export')}
          onPress={() => exportCalendar(trip).finally(onClose)}
        />
        {FORMS.map((one) => (
          <ListRow key={one.title} icon={one.icon} title={t(one.title)} onPress={() => setForm(one)} />
        ))}
        {can(trip.role, 'manage') && (
          <ListRow
            destructive
            icon={Trash}
            title={t('trips.menu.delete')}
            onPress={choose(() => askToDelete(trip, navigation))}
          />
        )}
      </Stack>
    </Sheet>
  );
}
