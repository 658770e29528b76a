import { useInfiniteQuery } from '@tanstack/react-query';
import { useCachedQuery } from '../offline/useCachedQuery';
import { api } from './client';
import { listAll } from './listAll';

const REPORTS_PER_PAGE = 5;

/** A venue's `reports`, with its counts in `visits` and its `answers`. */
export const useVisitReports = (placeId) =>
  useInfiniteQuery({
    queryKey: ['visitReports', placeId],
    queryFn: ({ pageParam }) =>
      api.get(`/places/${placeId}/visit-reports`, { limit: REPORTS_PER_PAGE, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => ({ ...pages[0], reports: pages.flatMap((page) => page.items) }),
  });

/** The places that the server has the user's marks on. They open offline too. */
export const useMarkedPlaces = () =>
  useCachedQuery({ cacheAs: 'marked-places', queryKey: ['markedPlaces'], queryFn: () => listAll('/me/marked-places') });
