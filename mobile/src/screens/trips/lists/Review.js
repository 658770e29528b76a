import { useCallback, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIMITS } from '../../../../../domain/limits.js';
import { findDoubles, ideaOfRow } from '../../../../../domain/lists.js';
import { Button, Notice, Page, PillChoice, Row, Stack, Text, toast } from '../../../components';
import { useTranslation } from '../../../i18n';
import { openTrip } from '../../../navigation/actions';
import { tripActions } from '../../../sync';
import { space } from '../../../theme';
import { CheckCheck, CircleCheck, CircleQuestionMark, MapPinOff } from '../../../theme/icons';
import { ReviewRow } from './ReviewRow';

// The rows that need an answer come first.
const GROUPS = { unsure: CircleQuestionMark, matched: CircleCheck, not_found: MapPinOff, double: CheckCheck };

/** Each row with its `key` and `group`. The trip on the phone may have ideas that the server has not been sent yet. */
function entriesOf(trip, rows) {
  const doubles = findDoubles(trip, rows);
  return rows.map((row, key) => ({ key, row, group: doubles[key] ? 'double' : row.match, isKept: !doubles[key] }));
}

/** Shows what was read, and adds the rows that are ticked. `onAdding(true)` lets the screen be left without a question. */
export function Review({ trip, rows, isAdding, onAdding, onStartAgain }) {
  const { t } = useTranslation();
  const [entries, setEntries] = useState(() => entriesOf(trip, rows));
  const inGroup = (name) => entries.filter((entry) => entry.group === name);
  const groups = Object.keys(GROUPS).filter((name) => inGroup(name).length > 0);
  const [group, setGroup] = useState(groups[0]);
  const [problem, setProblem] = useState(null);

  const shown = inGroup(group);
  const kept = entries.filter(({ isKept }) => isKept);
  const isAllKept = shown.every(({ isKept }) => isKept);
  const room = LIMITS.ideasPerTrip - trip.ideas.length;
  const isTooMany = kept.length > room && !isAdding;

  const change = useCallback(
    (key, changes) => setEntries((all) => all.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry))),
    [],
  );
  const keepShown = (isKept) =>
    setEntries(entries.map((entry) => (entry.group === group ? { ...entry, isKept } : entry)));

  async function add() {
    onAdding(true);
    try {
      const ideas = kept.map(({ row, choice }) => ideaOfRow(row, choice));
      const ids = await tripActions.addIdeas(trip.id, ideas);
      toast(t('lists.added', { count: ids.length }));
      openTrip(trip.id, { view: 'ideas' });
    } catch (error) {
      setProblem(error.message);
      onAdding(false);
    }
  }

  const header = (
    <Stack gap="xs">
      <PillChoice
        wrap
        label={t('lists.review.groups')}
        value={group}
        onChange={setGroup}
        options={groups.map((name) => ({
          value: name,
          icon: GROUPS[name],
          title: t(`lists.review.${name}.title`, { number: inGroup(name).length }),
        }))}
      />
      <Row>
        <Text variant="meta" style={styles.hint}>
          {t(`lists.review.${group}.hint`)}
        </Text>
        {group !== 'double' && shown.length > 1 && (
          <Button
            small
            kind="plain"
            title={t(isAllKept ? 'calendar.selectNone' : 'calendar.selectAll')}
            onPress={() => keepShown(!isAllKept)}
          />
        )}
      </Row>
    </Stack>
  );

  const footer = (
    <>
      <Notice tone="danger" message={isTooMany ? t('lists.noRoom', { count: room }) : problem} />
      <Button
        title={t('lists.add', { count: kept.length })}
        disabled={kept.length === 0 || isTooMany}
        busy={isAdding}
        onPress={add}
      />
    </>
  );

  return (
    <Page title={t('lists.review.title', { count: rows.length })} kicker={trip.title} scroll={false} footer={footer}>
      <FlatList
        data={shown}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => <ReviewRow entry={item} onChange={change} />}
        ListHeaderComponent={header}
        ListFooterComponent={<Button small kind="plain" title={t('lists.review.startAgain')} onPress={onStartAgain} />}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg, gap: space.sm },
  hint: { flex: 1, paddingVertical: space.xs },
});
