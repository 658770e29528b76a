import { useEffect, useRef } from 'react';

/**
 * A list's `onEndReached` for an infinite query. A list reports its end only once, so an end
 * reached while the query is busy is remembered until the next page can be asked for.
 */
export function useLoadMore({ hasNextPage, isFetching, isFetchNextPageError, fetchNextPage }) {
  const atEnd = useRef(false);

  function loadIfDue() {
    if (!atEnd.current || isFetching) return;
    atEnd.current = false;
    if (hasNextPage && !isFetchNextPageError) fetchNextPage();
  }
  useEffect(loadIfDue);

  return () => {
    atEnd.current = true;
    loadIfDue();
  };
}
