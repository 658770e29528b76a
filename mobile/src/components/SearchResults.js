import { useQuery } from '@tanstack/react-query';
import { hasLocation, pointText } from '../../../domain/geo.js';
import { api } from '../api/client';
import { useDebounced } from '../hooks/useDebounced';
import { t } from '../i18n';
import { Card } from './Card';
import { Loaded } from './Placeholder';
import { Text } from './Text';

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
          <Card>{items.map(renderResult)}</Card>
        ) : (
          <Text tone="muted" center>
            {t('common.venue.none')}
          </Text>
        )
      }
    </Loaded>
  );
}
