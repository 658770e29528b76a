import { StyleSheet } from 'react-native';
import { useListingCoverage } from '../../api/search';
import { useTranslation } from '../../i18n';
import { searchMapsApp } from '../../services/otherApps';
import { space } from '../../theme';
import { MapPinOff, Navigation, Utensils } from '../../theme/icons';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Layout';
import { Loading, Placeholder } from '../ui/Placeholder';
import { toastError } from '../ui/Toast';

export function SearchMapsButton({ near, ...button }) {
  const { t } = useTranslation();
  return (
    <Button
      icon={Navigation}
      title={t('search.noListings.searchMaps')}
      onPress={() => searchMapsApp(t('search.noListings.mapsQuery'), near).catch(toastError)}
      {...button}
    />
  );
}

/**
 * Shown when a list of gluten-free places is empty. An area that was never loaded must not look like one with
 * nowhere to eat, so it says which this is. `name` is what to call `near`, and `action` is a second Button's props.
 */
export function NoListings({ near, name, action }) {
  const { t } = useTranslation();
  const { data, error } = useListingCoverage(near);
  if (!data && !error) return <Loading />;
  const state = data?.hasData ? 'nothingListed' : 'noData';
  return (
    <Stack gap="sm" style={styles.centred}>
      <Placeholder
        icon={data?.hasData ? Utensils : MapPinOff}
        title={t(`search.noListings.${state}.title`, { name: name ?? t('search.noListings.here') })}
        message={t(`search.noListings.${state}.message`)}
      />
      <SearchMapsButton near={near} style={styles.raised} />
      {action && <Button kind="plain" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: 'center' }, raised: { marginTop: -space.lg } });
