import { can } from '../../../../domain/permissions.js';
import { isOnDate, keepStop, updateFromSource } from '../../../../domain/trips/stopSource.js';
import { Button, Notice, Row, Text, toast, toastError } from '../../components';
import { needsWarningLine, warningLook } from '../../components/trips/StopWarning';
import { warningText } from '../../components/trips/stopWords';
import { t } from '../../i18n';
import { tripActions } from '../../sync';
import { space } from '../../theme';

async function updateStop(trip, stop, changes) {
  const before = Object.fromEntries(Object.keys(changes).map((field) => [field, stop[field] ?? null]));
  if (changes.dayId) before.orderIndex = stop.orderIndex;
  await tripActions.editStop(trip.id, stop.id, changes);
  toast(t('meals.change.updated'), {
    title: t('common.undo'),
    onPress: () => tripActions.editStop(trip.id, stop.id, before).catch(toastError),
  });
}

/** In a stop's sheet: what has happened to its event or truck, and what to do about it. `onDone` closes the sheet. */
export function StopChangeNotice({ trip, stop, state, onDone }) {
  const { source, sourceStatus } = state;
  if (!source || !needsWarningLine(state)) return null;
  const isChanged = sourceStatus === 'changed';
  const isInTrip = !source.hidden && trip.days.some(({ date }) => isOnDate(source, date));
  const canUpdate = isChanged || (isInTrip && (sourceStatus === 'otherDay' || state.warning === 'closed'));

  function update() {
    onDone();
    updateStop(trip, stop, updateFromSource(stop, source, trip.days)).catch(toastError);
  }
  const keep = () => tripActions.editStop(trip.id, stop.id, keepStop(source)).catch(toastError);

  return (
    <Notice {...warningLook(state)} message={warningText(state)}>
      {isChanged && !isInTrip && <Text variant="meta">{t('meals.change.outsideTrip')}</Text>}
      {canUpdate && can(trip.role, 'edit') && (
        <Row wrap style={{ marginTop: space.xs }}>
          <Button small title={t('meals.change.update')} onPress={update} />
          {isChanged && <Button small kind="card" title={t('meals.change.keep')} onPress={keep} />}
        </Row>
      )}
    </Notice>
  );
}
