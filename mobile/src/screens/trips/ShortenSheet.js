import { StyleSheet } from 'react-native';
import { stopsOfDay } from '../../../../domain/trips/ordering.js';
import { MIN_SAVING_S, movesBetween, reorderedDay } from '../../../../domain/trips/shortening.js';
import { useShorterOrders } from '../../api/legs';
import {
  Button,
  Icon,
  IconTile,
  Loaded,
  Placeholder,
  Row,
  Sheet,
  Stack,
  StopMarker,
  Text,
  toastError,
  toastWithUndo,
} from '../../components';
import { useTranslation } from '../../i18n';
import { clockText, durationText, shortDay } from '../../i18n/format';
import { readTrip, tripActions } from '../../sync';
import { space } from '../../theme';
import { ArrowDown, ArrowUp, Check, Route } from '../../theme/icons';

const idsOf = (stops) => stops.map(({ id }) => id);
const toWholeMinutes = (seconds) => Math.max(1, Math.round(seconds / 60)) * 60;

/** Works from the day as it stands now, so Undo leaves alone what others have added since. */
async function arrangeDay(tripId, dayId, wantedStops) {
  const current = stopsOfDay(readTrip(tripId)?.stops ?? [], dayId);
  for (const { id, orderIndex } of movesBetween(idsOf(current), idsOf(wantedStops)))
    await tripActions.editStop(tripId, id, { dayId, orderIndex });
}

function ProposedStop({ stop, position, before }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" testID="proposed-stop" style={styles.stop}>
      <StopMarker type={stop.type} number={position + 1} />
      <Stack grow gap="none">
        <Text variant="strong" numberOfLines={2}>
          {stop.title}
        </Text>
        {stop.time ? <Text variant="meta">{clockText(stop.time)}</Text> : null}
      </Stack>
      {position === before ? (
        <Text variant="meta">{t('routes.stays')}</Text>
      ) : (
        <Row gap="xs">
          <Icon glyph={position < before ? ArrowUp : ArrowDown} size={14} tone="action" />
          <Text variant="label" tone="action">
            {t('routes.was', { number: before + 1 })}
          </Text>
        </Row>
      )}
    </Row>
  );
}

function Proposal({ tripId, day, stops, plans, beforeS, afterS, onClose }) {
  const { t } = useTranslation();
  const proposed = reorderedDay(stops, plans);
  const context = plans.every(({ mode }) => mode === plans[0].mode) ? plans[0].mode : undefined;
  // Rounded first, so that the three figures add up.
  const saving = durationText(toWholeMinutes(beforeS) - toWholeMinutes(afterS));

  async function apply() {
    onClose();
    await arrangeDay(tripId, day.id, proposed);
    toastWithUndo(t('routes.applied', { time: saving }), () => arrangeDay(tripId, day.id, stops));
  }

  return (
    <Stack>
      <Row gap="md">
        <IconTile icon={Route} />
        <Stack grow gap="none">
          <Text variant="strong" tone="action">
            {t('routes.saves', { time: saving, context })}
          </Text>
          <Text variant="meta">
            {t('routes.comparison', { after: durationText(afterS), before: durationText(beforeS) })}
          </Text>
        </Stack>
      </Row>
      <Stack gap="none">
        {proposed.map((stop, position) => (
          <ProposedStop key={stop.id} stop={stop} position={position} before={stops.indexOf(stop)} />
        ))}
      </Stack>
      <Text variant="meta">{t('routes.rule')}</Text>
      <Button title={t('routes.apply')} onPress={() => apply().catch(toastError)} />
    </Stack>
  );
}

export function ShortenSheet({ tripId, day, stops, plans, onClose }) {
  const { t } = useTranslation();
  const query = useShorterOrders(plans);

  function show(answers) {
    const answered = plans.map((plan, i) => ({ ...plan, ...answers[i] })).filter(({ available }) => available);
    if (answered.length === 0) {
      const [{ reason }] = answers;
      const retry = { title: t('common.retry'), kind: 'soft', busy: query.isFetching, onPress: () => query.refetch() };
      return (
        <Placeholder
          icon={Route}
          tone="brown"
          title={t('routes.unavailable.title')}
          message={t(`routes.unavailable.${reason}`)}
          action={reason === 'engine_failed' ? retry : undefined}
        />
      );
    }
    const [beforeS, afterS] = ['beforeS', 'afterS'].map((field) =>
      answered.reduce((sum, plan) => sum + plan[field], 0),
    );
    if (beforeS - afterS < MIN_SAVING_S)
      return (
        <Placeholder icon={Check} title={t('routes.alreadyShort.title')} message={t('routes.alreadyShort.message')} />
      );
    return <Proposal {...{ tripId, day, stops, beforeS, afterS, onClose }} plans={answered} />;
  }

  return (
    <Sheet title={t('routes.shorten')} kicker={shortDay(day.date)} onClose={onClose}>
      <Loaded query={query}>{show}</Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stop: { paddingVertical: space.sm, paddingLeft: space.xs } });
