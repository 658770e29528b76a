import { needsWarningLine } from '../../../../domain/i18n/stopTexts.js';
import { can } from '../../../../domain/trips/members.js';
import { isOnDate, keepStop, updateFromPlace, updateFromSource } from '../../../../domain/trips/stopSource.js';
import { Button, Notice, Row, Text, toastError, toastWithUndo } from '../../components';
import { warningLook } from '../../components/trips/StopWarning';
import { i18n, useTranslation } from '../../i18n';
import { warningText } from '../../i18n/stopTexts';
import { tripActions } from '../../sync';
import { space } from '../../theme';

async function updateStop(trip, stop, changes) {
  const before = Object.fromEntries(Object.keys(changes).map((field) => [field, stop[field] ?? null]));
  if (changes.dayId) before.orderIndex = stop.orderIndex;
  await tripActions.editStop(trip.id, stop.id, changes);
  toastWithUndo(i18n.t('meals.change.updated'), () => tripActions.editStop(trip.id, stop.id, before));
}

/** The edits that answer a warning: `update` follows the change, and `keep` leaves the stop where it is. */
function answersTo(trip, stop, { source, sourceStatus, warning, where }) {
  if (warning === 'moved') return { update: updateFromPlace(where), keep: { placeId: null }, keepTitle: 'unlink' };
  if (source.hidden) return {};
  const isInTrip = trip.days.some(({ date }) => isOnDate(source, date));
  const update = updateFromSource(stop, source, trip.days);
  if (sourceStatus === 'changed') return { update, keep: keepStop(source), keepTitle: 'keep', isOutside: !isInTrip };
  return isInTrip && (sourceStatus === 'otherDay' || warning === 'closed') ? { update } : {};
}

/** In a stop's sheet: what has happened to its event, truck or place, and what to do about it. `onDone` closes the sheet. */
export function StopChangeNotice({ trip, stop, state, onDone }) {
  const { t } = useTranslation();
  if (!(state.source || state.warning === 'moved') || !needsWarningLine(state)) return null;
  const { update, keep, keepTitle, isOutside } = answersTo(trip, stop, state);

  function onUpdate() {
    onDone();
    updateStop(trip, stop, update).catch(toastError);
  }
  const onKeep = () => tripActions.editStop(trip.id, stop.id, keep).catch(toastError);

  return (
    <Notice {...warningLook(state)} message={warningText(state)}>
      {isOutside && <Text variant="meta">{t('meals.change.outsideTrip')}</Text>}
      {update && can(trip.role, 'edit') && (
        <Row wrap style={{ marginTop: space.xs }}>
          <Button small title={t('meals.change.update')} onPress={onUpdate} />
          {keep && <Button small kind="card" title={t(`meals.change.${keepTitle}`)} onPress={onKeep} />}
        </Row>
      )}
    </Notice>
  );
}
