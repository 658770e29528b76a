import { TRAVEL_MODES } from '../../../../domain/geo/routes.js';
import { can } from '../../../../domain/trips/members.js';
import { PillChoice, toastError } from '../../components';
import { MODE_ICONS } from '../../components/trips/Directions';
import { useTranslation } from '../../i18n';
import { tripActions } from '../../sync';

export function TravelModeChoice({ trip }) {
  const { t } = useTranslation();
  if (!can(trip.role, 'edit')) return null;
  return (
    <PillChoice
      wrap
      label={t('travel.mode.title')}
      options={TRAVEL_MODES.map((value) => ({ value, title: t(`travel.mode.${value}`), icon: MODE_ICONS[value] }))}
      value={trip.travelMode ?? 'drive'}
      onChange={(travelMode) => tripActions.editTripNote(trip.id, { travelMode }).catch(toastError)}
    />
  );
}
