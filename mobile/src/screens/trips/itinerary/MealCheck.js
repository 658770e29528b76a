import { memo, useState } from 'react';
import { MEALS } from '../../../../../domain/trips/days.js';
import { checkMeals } from '../../../../../domain/meals/meals.js';
import { stopsOfDay } from '../../../../../domain/trips/ordering.js';
import { useTripHours } from '../../../api/meals';
import { Icon, Row, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { radius, space, TARGET, themedStyles } from '../../../theme';
import { MealSheet } from '../../../components/meals/MealSheet';
import { useShownTrip } from '../shownTrip';
import {
  CalendarX,
  ClockAlert,
  Coffee,
  CookingPot,
  Leaf,
  PhoneCall,
  Plus,
  ShoppingBasket,
  TriangleAlert,
  WheatOff,
} from '../../../theme/icons';

const LOOKS = {
  dedicated: { icon: WheatOff, tone: 'onAction' },
  gf_menu: { icon: Leaf, tone: 'action' },
  options: { icon: Leaf, tone: 'action' },
  off: { icon: CalendarX, tone: 'danger' },
  unlisted: { icon: TriangleAlert, tone: 'warning' },
  closed: { icon: ClockAlert, tone: 'danger' },
  illness: { icon: TriangleAlert, tone: 'danger' },
  selfCatered: { icon: CookingPot, tone: 'brown' },
  atStay: { icon: Coffee, tone: 'brown' },
  checkedAtStay: { icon: PhoneCall, tone: 'brown' },
  packFood: { icon: ShoppingBasket, tone: 'warning' },
  gap: { icon: Plus, tone: 'muted' },
};

const MealChip = memo(function MealChip({ meal, state, date, editable, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = LOOKS[state];
  const words = { meal: t(`meals.names.${meal}`), state: t(`meals.states.${state}`), day: shortDay(date) };
  return (
    <Touchable label={t('meals.slot', words)} onPress={() => onOpen(meal)} style={[styles.meal, styles[state]]}>
      <Row gap="xs">
        {(state !== 'gap' || editable) && <Icon glyph={icon} size={13} tone={tone} />}
        <Text variant="label" tone={tone}>
          {words.meal}
        </Text>
      </Row>
      <Text variant="meta" tone={tone} style={styles.state}>
        {words.state}
      </Text>
    </Touchable>
  );
});

function OpenMeal({ day, meal, onClose }) {
  const trip = useShownTrip();
  const stops = stopsOfDay(trip.stops, day.id);
  const hours = useTripHours(trip.id);
  const check = checkMeals(trip, day, stops, hours).find((each) => each.meal === meal);
  return <MealSheet trip={trip} day={day} stops={stops} check={check} hours={hours} onClose={onClose} />;
}

/** `states` are those of `checkMeals`, in the order of MEALS. */
export function MealCheck({ day, states, editable }) {
  const styles = useStyles();
  const [openMeal, setOpenMeal] = useState(null);
  return (
    <Row wrap style={styles.row}>
      {MEALS.map((meal, i) => (
        <MealChip key={meal} meal={meal} state={states[i]} date={day.date} editable={editable} onOpen={setOpenMeal} />
      ))}
      {openMeal && <OpenMeal day={day} meal={openMeal} onClose={() => setOpenMeal(null)} />}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: 6, alignItems: 'stretch' },
  meal: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dedicated: { backgroundColor: colors.action },
  gf_menu: { backgroundColor: colors.actionTint },
  options: { backgroundColor: colors.actionTint },
  off: { backgroundColor: colors.dangerTint },
  unlisted: { backgroundColor: colors.warningTint },
  closed: { backgroundColor: colors.dangerTint },
  illness: { backgroundColor: colors.dangerTint },
  selfCatered: { backgroundColor: colors.brownTint },
  atStay: { backgroundColor: colors.brownTint },
  checkedAtStay: { backgroundColor: colors.brownTint },
  packFood: { backgroundColor: colors.warningTint },
  gap: { borderStyle: 'dashed', borderColor: colors.fieldLine },
  state: { fontSize: 11, lineHeight: 14, textAlign: 'center' },
}));
