import { StyleSheet } from 'react-native';
import { addDays } from '../../../../../domain/dates.js';
import { dateOfDay } from '../../../../../domain/trips/days.js';
import { nightsOf } from '../../../../../domain/trips/stays.js';
import { DateField, Labelled, RoundButton, Row, SwitchRow, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { Coffee, Minus, Plus } from '../../../theme/icons';
import { Pair } from './Pair';

/** A lodging's nights, counted or given as a check-out date, and its breakfast. */
export function StayFields({ trip, form }) {
  const { t } = useTranslation();
  const checkIn = dateOfDay(trip, form.values.dayId);
  const nights = nightsOf(trip, form.values);
  const setNights = (count) => form.set({ checkOutDate: count > 0 ? addDays(checkIn, count) : null });
  const step = (icon, label, count) => (
    <RoundButton
      repeatable
      kind="soft"
      icon={icon}
      label={label}
      disabled={count < 0 || !checkIn}
      onPress={() => setNights(count)}
    />
  );
  return (
    <>
      <Pair>
        <Labelled label={t('stopForm.stay.nightsLabel')}>
          <Row style={styles.stepper}>
            {step(Minus, t('stopForm.stay.fewer'), nights - 1)}
            <Text variant="strong" center aria-live="polite" style={styles.count}>
              {t('stopForm.stay.nights', { count: nights })}
            </Text>
            {step(Plus, t('stopForm.stay.more'), nights + 1)}
          </Row>
        </Labelled>
        <DateField label={t('stopForm.stay.checkOut')} {...form.field('checkOutDate')} />
      </Pair>
      <SwitchRow
        icon={Coffee}
        title={t('stopForm.stay.breakfast')}
        detail={form.values.hasBreakfast && t('stopForm.stay.breakfastHint')}
        value={form.values.hasBreakfast}
        onChange={(hasBreakfast) => form.set({ hasBreakfast })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { minHeight: 50, gap: 0 },
  count: { flex: 1 },
});
