import { useQuery } from '@tanstack/react-query';
import { distanceM, hasLocation, pointText } from '../../../domain/geo.js';
import { api } from '../api/client';
import { useDebounced } from '../hooks/useDebounced';
import { t } from '../i18n';
import { Card } from './Card';
import { Notice } from './Notice';
import { Loaded } from './Placeholder';
import { Text } from './Text';

const NEARBY_M = 50_000;

/** A namesake on another continent must not pass for the place round the corner. */
function Found({ items, near, renderResult }) {
  const results = hasLocation(near) ? items.map((item) => ({ ...item, distanceM: distanceM(near, item) })) : items;
  const areAllFar = results[0].kind !== 'city' && results.every((result) => result.distanceM > NEARBY_M);
  return (
    <>
      <Notice message={areAllFar && t('common.venue.noneNearby')} />
      <Card>{results.map(renderResult)}</Card>
    </>
  );
}

/** Search results for `text`, drawn by `renderResult`. Earlier results stay while the next ones load. */
export function SearchResults({ text, near, renderResult }) {
  const q = useDebounced(text.trim());
  const params = { q, near: hasLocation(near) ? pointText(near) : undefined, limit: 10 };
  const results = useQuery({
    queryKey: ['search', params],
    queryFn: ({ signal }) => api.get('/search', params, { signal }),
    enabled: q.length > 0,
    placeholderData: (earlier) => earlier,
  });
  return (
    <Loaded query={results}>
      {({ items }) =>
        items.length > 0 ? (
          <Found items={items} near={near} renderResult={renderResult} />
        ) : (
          <Text tone="muted" center>
            {t('common.venue.none')}
          </Text>
        )
      }
    </Loaded>
  );
}
