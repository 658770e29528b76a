import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { typedVenue } from '../../../../domain/geo/pastedText.js';
import { useSearch } from '../../api/search';
import { useDebounced } from '../../hooks/useDebounced';
import { useTranslation } from '../../i18n';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Loaded } from '../ui/Placeholder';
import { Text } from '../ui/Text';

const NEARBY_M = 100_000;

/** Shows distances, so that a place of the same name on another continent is not taken for one nearby. */
function Found({ items, near, isExact, renderResult }) {
  const { t } = useTranslation();
  const results = hasLocation(near) ? items.map((item) => ({ ...item, distanceM: distanceM(near, item) })) : items;
  const isMeantFar = isExact || results[0].kind === 'city' || results[0].code;
  const areAllFar = !isMeantFar && results.every((result) => result.distanceM > NEARBY_M);
  return (
    <>
      <Notice message={areAllFar && t('common.venue.noneNearby')} />
      <Card>{results.map(renderResult)}</Card>
    </>
  );
}

/**
 * Search results for `text`, drawn by `renderResult`. `renderAsWritten(venue)` may offer to keep a link or an address
 * that gave no position, or a position that was pasted with no connection.
 */
export function SearchResults({ text, near, renderResult, renderAsWritten }) {
  const { t } = useTranslation();
  const q = useDebounced(text.trim());
  const results = useSearch(q, near);
  const written = typedVenue(q);
  const isExact = hasLocation(written);
  const isBareLink = written.link && !written.name && !isExact;
  const offersAsWritten = isExact ? results.isError : Boolean(written.link || written.address);
  const nothing = isBareLink ? (
    <Notice message={t('search.asWritten.noPosition')} />
  ) : (
    <Text tone="muted" center>
      {t('common.venue.none')}
    </Text>
  );
  return (
    <>
      <Loaded query={results}>
        {({ items }) =>
          items.length > 0 ? <Found items={items} near={near} isExact={isExact} renderResult={renderResult} /> : nothing
        }
      </Loaded>
      {offersAsWritten && renderAsWritten?.(written)}
    </>
  );
}
