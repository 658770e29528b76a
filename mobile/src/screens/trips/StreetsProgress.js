import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_AREAS_PER_DAY } from '../../../../domain/geo/tiles.js';
import { isPending, useCoverage, useRetryCoverage } from '../../api/trips';
import { Button, Icon, Row, Stack, Text, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useCachedTrip } from '../../sync';
import { radius, space, useTheme } from '../../theme';
import { Map as MapIcon } from '../../theme/icons';

const nameOf = (areas) =>
  areas.length > 1 ? i18n.t('routes.streets.andMore', { name: areas[0].name, count: areas.length - 1 }) : areas[0].name;

function Strip({ tone, title, detail, aside, children }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm" style={[styles.strip, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Row>
        <Icon glyph={MapIcon} size={18} tone={tone} />
        <Stack grow gap="none">
          <Text variant="label" tone={tone} aria-live="polite">
            {title}
          </Text>
          <Text variant="meta" tone="text">
            {detail}
          </Text>
        </Stack>
        {aside}
      </Row>
      {children}
    </Stack>
  );
}

function Arriving({ areas }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state, step, progress } = areas[0];
  const percent = Math.round(progress * 100);
  const title = t('routes.streets.getting', { name: nameOf(areas) });
  return (
    <Strip
      tone="action"
      title={title}
      detail={t(`routes.streets.steps.${step ?? state}`)}
      aside={
        <Text variant="label" tone="action">
          {t('routes.streets.percent', { percent })}
        </Text>
      }
    >
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.card }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.action }]} />
      </View>
    </Strip>
  );
}

function Missing({ tripId, areas }) {
  const { t } = useTranslation();
  const retry = useRetryCoverage(tripId);
  const { state, reason } = areas[0];
  return (
    <Strip
      tone="warning"
      title={t('routes.streets.missing', { name: nameOf(areas) })}
      detail={t(`routes.streets.reasons.${reason}`, { limit: MAP_AREAS_PER_DAY })}
      aside={
        state === 'failed' && (
          <Button
            small
            title={t('routes.streets.retry')}
            busy={retry.isPending}
            onPress={() => retry.mutate(undefined, { onError: toastError })}
          />
        )
      }
    />
  );
}

/** Streets that are on their way for a trip, or that failed. Where the server has none to fetch, the map says so. */
export const StreetsProgress = memo(function StreetsProgress({ tripId }) {
  const { data: areas = [] } = useCoverage(tripId, useCachedTrip(tripId)?.revision);
  const offline = useOffline();
  if (offline) return null;

  const inState = (state) => areas.filter((area) => area.state === state);
  if (areas.some(isPending)) return <Arriving areas={[...inState('working'), ...inState('queued')]} />;
  const missing = [...inState('failed'), ...areas.filter(({ reason }) => reason === 'daily_limit')];
  return missing.length > 0 ? <Missing tripId={tripId} areas={missing} /> : null;
});

const styles = StyleSheet.create({
  strip: { marginVertical: space.xs, paddingVertical: 10, paddingHorizontal: 12, borderRadius: radius.field },
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
  bar: { height: 6, borderRadius: 3 },
});
