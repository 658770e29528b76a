import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Leaf from 'lucide-react-native/icons/leaf';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { checkMeals } from '../../../../../domain/meals.js';
import { can } from '../../../../../domain/permissions.js';
import { Icon, Row, Text, Touchable } from '../../../components';
import { t } from '../../../i18n';
import { shortDay } from '../../../i18n/format';
import { radius, space, TARGET, themedStyles } from '../../../theme';
import { MealSheet } from '../../meals/MealSheet';

const LOOKS = {
  listed: { icon: Leaf, tone: 'action' },
  unlisted: { icon: TriangleAlert, tone: 'warning' },
  selfCatered: { icon: CookingPot, tone: 'brown' },
  gap: { icon: Plus, tone: 'muted' },
};

const MealChip = memo(function MealChip({ meal, state, date, editable, onOpen }) {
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

export function MealCheck({ trip, day, stops }) {
  const styles = useStyles();
  const [openMeal, setOpenMeal] = useState(null);
  const checks = checkMeals(day, stops, trip.places);
  const open = checks.find(({ meal }) => meal === openMeal);

  return (
    <Row wrap style={styles.row}>
      {checks.map(({ meal, state }) => (
        <MealChip
          key={meal}
          meal={meal}
          state={state}
          date={day.date}
          editable={can(trip.role, 'edit')}
          onOpen={setOpenMeal}
        />
      ))}
      {open && <MealSheet trip={trip} day={day} stops={stops} check={open} onClose={() => setOpenMeal(null)} />}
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
  listed: { backgroundColor: colors.actionTint },
  unlisted: { backgroundColor: colors.warningTint },
  selfCatered: { backgroundColor: colors.brownTint },
  gap: { borderStyle: 'dashed', borderColor: colors.fieldLine },
  state: { fontSize: 11, lineHeight: 14 },
}));
