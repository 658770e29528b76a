import { useState } from 'react';
import { Button, Labelled, PillChoice, Sheet, Text } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { dateRangeText, shortDay } from '../../i18n/format';

const say = (key, values) => i18n.t(`trips.dates.${key}`, values);

function counted(stops, notes) {
  const parts = [stops > 0 && say('stops', { count: stops }), notes > 0 && say('notes', { count: notes })];
  return parts.every(Boolean) ? say('both', { stops: parts[0], notes: parts[1] }) : parts.find(Boolean);
}

/** Asks before new dates move anything. `effects` are the server's counts. `onAnswer` gets the choices, or null. */
export function DateChangeSheet({ range, effects, onAnswer }) {
  const { t } = useTranslation();
  const [moveTo, setMoveTo] = useState('last');
  const offersChoice = effects.offersFirstDay && range.startDate !== range.endDate;
  const displaced = counted(effects.displacedStopCount, effects.displacedNoteCount);
  const options = [
    { value: 'first', title: say('first', { date: shortDay(range.startDate) }) },
    { value: 'last', title: say('last', { date: shortDay(range.endDate) }) },
  ];
  return (
    <Sheet title={say('title', { dates: dateRangeText(range) })} onClose={() => onAnswer(null)}>
      <Text>{say('redated', { what: counted(effects.redatedStopCount, effects.redatedNoteCount) })}</Text>
      {offersChoice && (
        <Labelled label={say('where')}>
          <PillChoice wrap label={say('where')} options={options} value={moveTo} onChange={setMoveTo} />
        </Labelled>
      )}
      {displaced && !offersChoice && (
        <Text tone="muted">{say('toLastDay', { what: displaced, date: shortDay(range.endDate) })}</Text>
      )}
      <Button title={say('confirm')} onPress={() => onAnswer({ moveTo })} />
      <Button kind="quiet" title={t('common.cancel')} onPress={() => onAnswer(null)} />
    </Sheet>
  );
}
