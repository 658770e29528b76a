import { StyleSheet, View } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { nextDays, NO_FILTERS } from '../../../../domain/places/explore.js';
import { clip } from '../../../../domain/text.js';
import { DateField, Pill, PillChoice, Row, stopTypeOptions } from '../../components';
import { EatNowButton } from '../../components/meals/EatNowButton';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { CalendarDays, Clock, WheatOff, X } from '../../theme/icons';
import { searchName } from './FoodSuggestions';

const FIRST_TYPES = ['restaurant', 'event', 'food_truck', 'grocery'];
const LONGEST_PILL = 24;
const DAY_SPANS = { today: 1, week: 7, month: 30 };

const rank = ({ value }) => (FIRST_TYPES.includes(value) ? FIRST_TYPES.indexOf(value) : FIRST_TYPES.length);

function DateRange({ span = 'any', from, to, onChange }) {
  const { t } = useTranslation();
  const options = ['any', ...Object.keys(DAY_SPANS), 'chosen'].map((value) => ({
    value,
    title: t(`explore.filters.when.${value}`),
    icon: value === 'chosen' ? CalendarDays : undefined,
  }));

  function choose(value) {
    if (value === 'any') onChange({ span: value, from: null, to: null });
    else onChange({ span: value, ...(DAY_SPANS[value] && nextDays(deviceDate(new Date()), DAY_SPANS[value])) });
  }

  return (
    <>
      <PillChoice
        label={t('explore.filters.dates')}
        options={options}
        value={span}
        onChange={choose}
        contentStyle={styles.padded}
      />
      {span === 'chosen' && (
        <Row style={styles.padded}>
          <DateField
            label={t('explore.filters.from')}
            value={from}
            onChange={(date) => onChange({ from: date, to: to && date > to ? date : to })}
            style={styles.half}
          />
          <DateField
            label={t('explore.filters.to')}
            value={to}
            onChange={(date) => onChange({ from: from && date && date < from ? date : from, to: date })}
            style={styles.half}
          />
        </Row>
      )}
    </>
  );
}

/** Eat now, and once there are `filters` to change, "Open now" and the words being searched for. */
export function QuickFilters({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap style={[styles.padded, styles.quick]}>
      <EatNowButton kind="secondary" style={styles.eatNow} />
      {filters && filters.type !== 'event' && (
        <Pill
          role="checkbox"
          icon={Clock}
          title={t('eatNow.openNow')}
          selected={Boolean(filters.openNow)}
          onPress={() => onChange({ ...filters, openNow: !filters.openNow })}
        />
      )}
      {filters?.q ? (
        <Pill
          selected
          role="button"
          icon={X}
          title={clip(searchName(filters.q), LONGEST_PILL)}
          label={t('eatNow.search.clear', { text: searchName(filters.q) })}
          onPress={() => onChange({ ...filters, q: '' })}
        />
      ) : null}
    </Row>
  );
}

/** A type, then dates for events or a gluten level for everything else. */
export function Filters({ filters, onChange }) {
  const { t } = useTranslation();
  const types = stopTypeOptions().sort((a, b) => rank(a) - rank(b));
  const levelOptions = [
    { value: null, title: t('explore.filters.anyLevel') },
    { value: 'dedicated', title: t('explore.filters.dedicated'), icon: WheatOff },
    { value: 'gf_menu', title: t('explore.filters.gf_menu') },
    { value: 'options', title: t('explore.filters.options') },
  ];
  const change = (changes) => onChange({ ...filters, ...changes });
  const { level, q, openNow } = filters;
  const chooseType = (type) =>
    type !== filters.type && onChange({ ...NO_FILTERS, type, q, ...(type !== 'event' && { level, openNow }) });
  return (
    <View style={styles.filters}>
      <PillChoice
        label={t('explore.filters.type')}
        options={[{ value: null, title: t('explore.filters.all') }, ...types]}
        value={filters.type}
        onChange={chooseType}
        contentStyle={styles.padded}
      />
      {filters.type === 'event' ? (
        <DateRange span={filters.span} from={filters.from} to={filters.to} onChange={change} />
      ) : (
        <PillChoice
          label={t('explore.filters.level')}
          options={levelOptions}
          value={level}
          onChange={(chosen) => change({ level: chosen })}
          contentStyle={styles.padded}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: space.xs },
  padded: { paddingHorizontal: space.md },
  quick: { rowGap: 0, paddingTop: space.xs },
  eatNow: { flexGrow: 1 },
  half: { flex: 1, minWidth: 0 },
});
