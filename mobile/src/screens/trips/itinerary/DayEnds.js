import { useNavigation } from '@react-navigation/native';
import { homeLegId } from '../../../../../domain/trips/legs.js';
import { Button, Icon, Row, Text, Touchable } from '../../../components';
import { LegRow } from '../../../components/trips/LegRow';
import { stopIcon } from '../../../components/trips/StopMarker';
import { useTranslation } from '../../../i18n';
import { clockText, shortDay } from '../../../i18n/format';
import { radius, space, TARGET, themedStyles } from '../../../theme';
import { Moon } from '../../../theme/icons';
import { useShownLegs } from '../shownTrip';

/** Reads the legs itself, so that a route's arrival does not render the row around it. */
export function Leg({ id }) {
  const leg = useShownLegs().get(id);
  return leg ? <LegRow leg={leg} /> : null;
}

function EndLine({ icon, title, detail, testID, onPress }) {
  const styles = useStyles();
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.line}>
      <Icon glyph={icon} size={18} tone="muted" />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="meta">{detail}</Text> : null}
    </Touchable>
  );
}

/** `start` is from `endsOfDay`: last night's stay, or the arrival of an overnight journey. */
export function DayStart({ day, start, onOpen }) {
  const { t } = useTranslation();
  const { id, type, mode, title, time, isArrival, checkOutDate } = start;
  const arriving = title ? 'stays.arriveAt' : 'stays.arrive';
  const leaving = checkOutDate === day.date ? 'stays.checkOut' : 'stays.startAt';
  return (
    <EndLine
      testID="day-start"
      icon={stopIcon(type, mode)}
      title={t(isArrival ? arriving : leaving, { title })}
      detail={isArrival && clockText(time)}
      onPress={() => onOpen(id)}
    />
  );
}

/** The way back to tonight's stay. `night` is `{ number, count }` among that stay's nights. */
export function DayEnd({ day, stay, night, onOpen }) {
  const { t } = useTranslation();
  return (
    <>
      <Leg id={homeLegId(day.id)} />
      <EndLine
        testID="day-end"
        icon={Moon}
        title={t('stays.nightAt', { title: stay.title })}
        detail={night.count > 1 && t('stays.nightOf', night)}
        onPress={() => onOpen(stay.id)}
      />
    </>
  );
}

export function NoLodging({ tripId, day, editable }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row wrap testID="no-lodging" style={[styles.line, styles.missing]}>
      <Icon glyph={Moon} size={18} tone="warning" />
      <Text variant="label" tone="warning" style={styles.title}>
        {t('stays.noLodging')}
      </Text>
      {editable && (
        <Button
          small
          kind="card"
          title={t('stopForm.stay.add')}
          label={t('stays.addFor', { day: shortDay(day.date) })}
          onPress={() => navigation.navigate('StopEditor', { tripId, dayId: day.id, type: 'lodging' })}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: space.sm,
    paddingVertical: 6,
    paddingLeft: 26,
    paddingRight: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
  },
  missing: { paddingRight: 6, borderColor: colors.warningTint, backgroundColor: colors.warningTint },
  title: { flex: 1 },
}));
