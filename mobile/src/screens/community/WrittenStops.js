import { useMemo, useState } from 'react';
import { isMasked, isWrittenByUser, maskReason } from '../../../../domain/community/masking.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { Button, Card, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { Eye, EyeOff } from '../../theme/icons';

const ROWS_AT_A_TIME = 12;

/** Each with its day's number and whether it is masked. */
const writtenStops = ({ days, stops, places }, { masks, home }, sightIds) =>
  [...stopsByDay(days, stops).values()].flatMap((dayStops, d) =>
    dayStops
      .filter((stop) => isWrittenByUser(stop, places) && !sightIds.has(stop.id))
      .map((stop) => ({
        stop,
        dayNumber: d + 1,
        masked: isMasked(stop, { masks, home, places }),
        reason: maskReason(stop, { home, places }),
      })),
  );

function WrittenStop({ stop, dayNumber, masked, reason, onMask }) {
  const { t } = useTranslation();
  const status = masked ? t(`publishing.reasons.${reason ?? 'choice'}`) : t('publishing.written.public');
  return (
    <Row>
      <Stack grow gap="none">
        <Text>{[stop.title, stop.activity].filter(Boolean).join(' · ')}</Text>
        <Text variant="meta" tone={masked ? 'muted' : 'brown'}>
          {`${t('community.day', { number: dayNumber })} · ${status}`}
        </Text>
      </Stack>
      <Button
        small
        kind="soft"
        icon={masked ? Eye : EyeOff}
        title={t(masked ? 'publishing.show' : 'publishing.mask')}
        label={t(masked ? 'publishing.written.showLabel' : 'publishing.written.maskLabel', { name: stop.title })}
        onPress={() => onMask({ [stop.id]: !masked })}
      />
    </Row>
  );
}

/** No rule can tell all that is private in what people type, so the owner reads these stops before the rest. */
export function WrittenStops({ trip, sightStopIds, masking, onMask }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  const rows = useMemo(() => writtenStops(trip, masking, new Set(sightStopIds)), [trip, masking, sightStopIds]);
  if (rows.length === 0) return null;
  return (
    <Card testID="written-stops">
      <Stack gap="none">
        <Text variant="heading">{t('publishing.written.title')}</Text>
        <Text variant="meta">{t('publishing.written.intro')}</Text>
      </Stack>
      {rows.slice(0, count).map((row) => (
        <WrittenStop key={row.stop.id} {...row} onMask={onMask} />
      ))}
      {rows.length > count && (
        <Button
          small
          kind="plain"
          repeatable
          title={t('publishing.written.more', { count: rows.length - count })}
          onPress={() => setCount(count + ROWS_AT_A_TIME)}
        />
      )}
    </Card>
  );
}
