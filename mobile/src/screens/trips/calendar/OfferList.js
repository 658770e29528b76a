import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { clocksDiffer, offersFor } from '../../../../../domain/calendar/importOffers.js';
import { isLookupFailure } from '../../../api/calendar';
import { Button, Notice, Page, Placeholder, Row, Segments, Stack, Text, toast } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { dateRangeText } from '../../../i18n/format';
import { leaveScreen } from '../../../navigation/actions';
import { space } from '../../../theme';
import { CalendarCheck } from '../../../theme/icons';
import { ClockQuestion } from './ClockQuestion';
import { importOffers, titleOf } from './importOffers';
import { OfferRow } from './OfferRow';

const keyOf = (offer) => offer.calendarEventId;

function actionText(chosen) {
  const updates = chosen.filter((offer) => offer.update).length;
  const adds = chosen.length - updates;
  if (updates === 0) return i18n.t('calendar.import', { count: adds });
  return adds === 0
    ? i18n.t('calendar.update', { count: updates })
    : i18n.t('calendar.importAndUpdate', { adds, updates });
}

function ImportFailure({ error, onSkipLookUp }) {
  const { t } = useTranslation();
  if (!isLookupFailure(error)) return <Notice tone="danger" message={error?.message} />;
  return (
    <Notice tone="danger" message={t('calendar.lookupFailed')}>
      <Button small kind="card" title={t('calendar.withoutPins')} onPress={onSkipLookUp} />
    </Notice>
  );
}

/** The events to choose from. `children` go below them. */
export function OfferList({ trip, occurrences, unreadable, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asWritten, setAsWritten] = useState(false);
  const [chosenZone, setChosenZone] = useState(null);
  const [selected, setSelected] = useState(new Set());
  const offers = useMemo(
    () => offersFor(trip, occurrences, { asWritten, chosenZone }),
    [trip, occurrences, asWritten, chosenZone],
  );
  const hasTwoClocks = useMemo(() => clocksDiffer(trip, occurrences), [trip, occurrences]);
  const chosen = offers.filter((offer) => selected.has(keyOf(offer)));
  const allChosen = chosen.length === offers.length;
  const lacksClock = chosen.some((offer) => offer.needsClock);

  const importing = useMutation({
    mutationFn: (options) => importOffers(trip, chosen, options),
    onSuccess: (outcome) => toast(outcome),
  });
  const startImport = (options) => importing.mutate(options, { onSuccess: () => leaveScreen(navigation) });

  function toggle(key) {
    const next = new Set(selected);
    if (!next.delete(key)) next.add(key);
    setSelected(next);
  }

  const header = (
    <Stack gap="sm">
      {unreadable.length > 0 && (
        <Notice
          tone="warning"
          message={t('calendar.unreadable', {
            count: unreadable.length,
            title: titleOf(unreadable[0]),
            reason: unreadable[0].reason,
          })}
        />
      )}
      {(chosenZone || offers.some((offer) => offer.needsClock)) && (
        <ClockQuestion trip={trip} onChoose={setChosenZone} />
      )}
      {hasTwoClocks && (
        <>
          <Segments
            value={asWritten}
            onChange={setAsWritten}
            options={[
              { value: false, title: t('calendar.localClock') },
              { value: true, title: t('calendar.ownClock') },
            ]}
          />
          <Text variant="meta">{t(asWritten ? 'calendar.ownClockHint' : 'calendar.localClockHint')}</Text>
        </>
      )}
      {offers.length > 0 && (
        <Row style={styles.count}>
          <Text variant="kicker">{t('calendar.found', { count: offers.length })}</Text>
          <Button
            small
            kind="plain"
            title={t(allChosen ? 'calendar.selectNone' : 'calendar.selectAll')}
            onPress={() => setSelected(new Set(allChosen ? [] : offers.map(keyOf)))}
          />
        </Row>
      )}
    </Stack>
  );

  const footer = offers.length > 0 && (
    <>
      <ImportFailure error={importing.error} onSkipLookUp={() => startImport({ lookUp: false })} />
      <Button
        title={lacksClock ? t('calendar.clock.needed') : actionText(chosen)}
        disabled={chosen.length === 0 || lacksClock}
        busy={importing.isPending}
        onPress={() => startImport({ lookUp: true })}
      />
    </>
  );

  return (
    <Page title={t('calendar.title')} kicker={trip.title} scroll={false} footer={footer}>
      <FlatList
        data={offers}
        keyboardShouldPersistTaps="handled"
        extraData={selected}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <OfferRow
            trip={trip}
            offer={item}
            selected={selected.has(keyOf(item))}
            onToggle={() => toggle(keyOf(item))}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={children || null}
        ListEmptyComponent={
          <Placeholder
            icon={CalendarCheck}
            title={t('calendar.empty.title')}
            message={t('calendar.empty.message', { dates: dateRangeText(trip) })}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.md, paddingBottom: space.lg, gap: space.sm },
  count: { justifyContent: 'space-between' },
});
