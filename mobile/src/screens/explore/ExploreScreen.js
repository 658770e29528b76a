import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { isFiltered, narrowResults, NO_FILTERS } from '../../../../domain/places/explore.js';
import { refreshResults, useExploreResults, useLastFilters, useLastResults } from '../../api/explore';
import { Button, Notice, Page, RoundButton, Stack, useBottomClearance } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { SideBySide } from '../../map/SideBySide';
import { serverNow, useOffline } from '../../store/connection';
import { NARROW_BELOW, space, WIDE_FROM } from '../../theme';
import { Bookmark, List, Map as MapIcon, Plus, WifiOff } from '../../theme/icons';
import { AreaSearch } from './AreaSearch';
import { Filters, QuickFilters } from './Filters';
import { ResultList } from './ResultList';
import { ResultMap } from './ResultMap';
import { mapArea, useLikelyArea, useSearchArea } from './useSearchArea';

const areaName = (area) => i18n.t(`explore.area.${area.kind}`, { name: area.name });

function StaleNotice({ query: { data, error, refetch } }) {
  const { t } = useTranslation();
  const offline = useOffline();
  if (!data || !(offline || error)) return null;
  const message = t('explore.lastResults', { area: areaName(data.area) });
  if (offline) return <Notice icon={WifiOff} title={t('common.offlineTitle')} message={message} />;
  return (
    <Notice tone="danger" title={t('common.loadFailed')} message={message}>
      <Button
        small
        kind="card"
        title={t('common.retry')}
        onPress={() => refetch()}
        style={{ alignSelf: 'flex-start' }}
      />
    </Notice>
  );
}

/** On a small phone it drops its word, to leave room for the city's name. */
function ViewSwitch({ showsMap, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  const label = t(showsMap ? 'explore.showList' : 'explore.showMap');
  const button = { kind: 'soft', icon: showsMap ? List : MapIcon, label, onPress };
  return isNarrow ? <RoundButton {...button} /> : <Button small title={label} {...button} />;
}

export default function ExploreScreen({ navigation }) {
  const { t } = useTranslation();
  const clearance = useBottomClearance({ tab: true });
  const [chosenFilters, setFilters] = useState(null);
  const lastFilters = useLastFilters();
  const filters = chosenFilters ?? lastFilters ?? NO_FILTERS;
  const [wantsMap, setWantsMap] = useState(false);
  const { area: chosenArea, setArea, isLocating, locate } = useSearchArea();
  const lastArea = useLastResults()?.area;
  const likelyArea = useLikelyArea();
  const area = chosenArea ?? (isLocating ? null : (lastArea ?? likelyArea));

  const query = useExploreResults(area, filters);
  const { data } = query;
  useFocusEffect(
    useCallback(() => {
      refreshResults({ stale: true });
    }, []),
  );
  const found = useMemo(() => data && narrowResults(data, filters, serverNow()), [data, filters]);
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const showsMap = wantsMap && !wide && Boolean(found);
  const filterPills = (
    <>
      <QuickFilters filters={found && filters} onChange={setFilters} />
      {found && <Filters filters={filters} onChange={setFilters} />}
    </>
  );
  const submit = () => navigation.navigate('SubmitPlace');
  const map = found && (
    <ResultMap
      area={data.area}
      found={found}
      isCurrent={query.isCurrent}
      bottom={clearance}
      onSearch={(view) => setArea(mapArea(view, data.area))}
    />
  );

  return (
    <Page
      tab
      wide={wide && Boolean(map)}
      scroll={false}
      title={t('common.tabs.Explore')}
      kicker={data ? areaName(data.area) : t('explore.area.none')}
      actions={
        <>
          <RoundButton
            icon={Bookmark}
            label={t('explore.saved.title')}
            onPress={() => navigation.navigate('SavedPlaces')}
          />
          <RoundButton icon={Plus} kind="primary" label={t('explore.submit.title')} onPress={submit} />
        </>
      }
    >
      <SideBySide map={wide && map}>
        <Stack gap="sm" style={styles.search}>
          <AreaSearch
            onArea={setArea}
            onWords={area && ((q) => setFilters({ ...filters, q }))}
            onLocate={locate}
            isBusy={isLocating || (query.isFetching && !query.isCurrent)}
          >
            {found && !wide && <ViewSwitch showsMap={showsMap} onPress={() => setWantsMap(!showsMap)} />}
          </AreaSearch>
          <StaleNotice query={query} />
        </Stack>
        {showsMap && filterPills}
        {showsMap ? (
          map
        ) : (
          <ResultList
            header={filterPills}
            query={query}
            found={found}
            isWaiting={Boolean(area) || isLocating}
            onClearFilters={isFiltered(filters) ? () => setFilters(NO_FILTERS) : null}
            onSubmit={submit}
            bottom={clearance}
          />
        )}
      </SideBySide>
    </Page>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingBottom: space.xs } });
