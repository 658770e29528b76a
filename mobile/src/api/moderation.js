import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { listAll } from './listAll';
import { queryClient } from './queryClient';

const CASES_PER_PAGE = 20;

/** Any list in the app may show what was just hidden or restored. */
function refreshEverything(result) {
  queryClient.invalidateQueries();
  return result;
}

export const useOwnReport = (target) =>
  useQuery({ queryKey: ['ownReport', target], queryFn: () => api.get('/reports/mine', target) });

export const sendReport = (report) => api.post('/reports', report, { repeatable: true }).then(refreshEverything);

export const useHiddenContributors = () =>
  useQuery({ queryKey: ['hiddenContributors'], queryFn: () => listAll('/hidden-contributors') });

export const hideContributor = (target) =>
  api.post('/hidden-contributors', target, { repeatable: true }).then(refreshEverything);

export const showContributor = (id) => api.delete(`/hidden-contributors/${id}`).then(refreshEverything);

export const useCases = (state) =>
  useInfiniteQuery({
    queryKey: ['moderationCases', state],
    queryFn: ({ pageParam }) => api.get('/moderation/cases', { state, limit: CASES_PER_PAGE, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });

export const decideCase = (id, decision) =>
  api.post(`/moderation/cases/${id}/decisions`, decision).then(refreshEverything);

/** `{ caseId }` suspends the case's author, and `{ caseId, reportId }` the sender of that report. */
export const suspendAccount = (who) =>
  api.post('/moderation/suspensions', who, { repeatable: true }).then(refreshEverything);

export const useSuspensions = () =>
  useQuery({ queryKey: ['suspensions'], queryFn: () => listAll('/moderation/suspensions'), staleTime: 0 });

export const liftSuspension = (id) => api.delete(`/moderation/suspensions/${id}`).then(refreshEverything);
