import { useState } from 'react';
import { View } from 'react-native';
import { addDays, deviceDate, formatDate, tripLength } from '../../../../domain/dates.js';
import { Card, RoundButton, Row, Text, Touchable } from '../../components';
import { deviceClock, i18n, useTranslation } from '../../i18n';
import { dateText } from '../../i18n/format';
import { radius, space, TARGET, themedStyles } from '../../theme';
import { ChevronLeft, ChevronRight } from '../../theme/icons';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;

/** The dates of the weeks that a month touches. A week starts on the day that the device is set to. */
function weeksOf(month) {
  const first = addDays(month, -((Number(formatDate(month, 'd')) + 7 - deviceClock.firstWeekday) % 7));
  return Array.from({ length: 42 }, (_, i) => addDays(first, i)).filter(
    (_date, i, dates) => firstOfMonth(dates[i - (i % 7)]) <= month,
  );
}

function promptFor(range, awaitsEnd) {
  if (awaitsEnd) return i18n.t('trips.editor.tapLastDay');
  const count = range.startDate && range.endDate ? tripLength(range) : 0;
  return count > 0 ? i18n.t('trips.card.days', { count }) : i18n.t('trips.editor.tapFirstDay');
}

/** The first tap picks the first day, and the second the last, which may be the same day. */
export function RangeCalendar({ startDate, endDate, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [today] = useState(() => deviceDate(new Date()));
  const [browsed, setBrowsed] = useState(null);
  const awaitsEnd = Boolean(startDate) && !endDate;
  const knownStart = /^(19|2[01])\d\d-/.test(startDate) ? startDate : today;
  const month = browsed?.from === startDate ? browsed.month : firstOfMonth(knownStart);
  const turn = (days) => () => setBrowsed({ from: startDate, month: firstOfMonth(addDays(month, days)) });
  const dates = weeksOf(month);

  function pick(date) {
    const isEnd = awaitsEnd && date >= startDate;
    onChange(isEnd ? { startDate, endDate: date } : { startDate: date, endDate: null });
    setBrowsed({ from: isEnd ? startDate : date, month });
  }

  return (
    <Card style={styles.card}>
      <Row>
        <RoundButton
          repeatable
          icon={ChevronLeft}
          kind="quiet"
          label={t('trips.editor.previousMonth')}
          onPress={turn(-1)}
        />
        <Text variant="strong" center style={styles.month}>
          {dateText(month, 'longMonth')}
        </Text>
        <RoundButton
          repeatable
          icon={ChevronRight}
          kind="quiet"
          label={t('trips.editor.nextMonth')}
          onPress={turn(31)}
        />
      </Row>
      <View style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="meta" center aria-hidden maxFontSizeMultiplier={1.4} style={styles.column}>
            {dateText(date, 'weekday')}
          </Text>
        ))}
        {dates.map((date) => {
          const isEdge = date === startDate || date === endDate;
          const inRange = date >= startDate && date <= endDate;
          return (
            <Touchable
              repeatable
              key={`day ${date}`}
              label={dateText(date, 'fullDay')}
              onPress={() => pick(date)}
              style={[
                styles.column,
                styles.day,
                inRange && styles.inRange,
                date === startDate && styles.first,
                date === endDate && styles.last,
              ]}
            >
              <View style={[styles.disc, date === today && styles.today, isEdge && styles.edge]}>
                <Text
                  variant={isEdge ? 'strong' : 'body'}
                  maxFontSizeMultiplier={1.4}
                  tone={(isEdge && 'onAction') || (firstOfMonth(date) === month ? 'text' : 'muted')}
                >
                  {Number(date.slice(8))}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="meta" center aria-live="polite" style={styles.prompt}>
        {promptFor({ startDate, endDate }, awaitsEnd)}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.sm, gap: 0 },
  month: { flex: 1 },
  prompt: { paddingVertical: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { width: '14.28%' },
  day: { height: TARGET, alignItems: 'center', justifyContent: 'center' },
  inRange: { backgroundColor: colors.actionTint },
  first: { borderTopLeftRadius: TARGET / 2, borderBottomLeftRadius: TARGET / 2 },
  last: { borderTopRightRadius: TARGET / 2, borderBottomRightRadius: TARGET / 2 },
  disc: { width: 38, height: 38, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.fieldLine },
  edge: { backgroundColor: colors.action, borderWidth: 0 },
}));
