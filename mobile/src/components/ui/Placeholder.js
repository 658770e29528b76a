import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { space, useTheme } from '../../theme';
import { CircleAlert, CircleOff, Flag, WifiOff } from '../../theme/icons';
import { Button } from './Button';
import { IconTile } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

/** What stands where there is nothing to list. `action` is a Button's props. */
export const Placeholder = ({ icon, tone, title, message, action }) => (
  <Stack gap="sm" style={styles.centred}>
    <IconTile icon={icon} size={64} tone={tone} />
    <Text variant="heading" center style={styles.spaced}>
      {title}
    </Text>
    <Text tone="muted" center style={styles.message}>
      {message}
    </Text>
    {action && <Button style={styles.spaced} {...action} />}
  </Stack>
);

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator size="large" color={colors.action} aria-label={t('common.loading')} style={styles.centred} />
  );
}

const TAKEN_DOWN_ICONS = { hidden: Flag, removed: CircleOff };

/** What was hidden or removed says so, and has no Retry, which could not bring it back. */
export function LoadFailure({ error, onRetry }) {
  const { t } = useTranslation();
  const state = error.status === 404 && error.data?.state;
  if (TAKEN_DOWN_ICONS[state])
    return (
      <Placeholder
        icon={TAKEN_DOWN_ICONS[state]}
        tone="brown"
        title={t(`explore.takenDown.${state}`)}
        message={error.message}
      />
    );
  return (
    <Placeholder
      icon={error.offline ? WifiOff : CircleAlert}
      tone="brown"
      title={t(error.offline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={error.message}
      action={{ title: t('common.retry'), kind: 'soft', onPress: () => onRetry() }}
    />
  );
}

/** Shows `children(data)` once a query has data, and until then its loading or failure. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.xl, paddingHorizontal: space.md },
  spaced: { marginTop: space.sm },
  message: { maxWidth: 340 },
});
