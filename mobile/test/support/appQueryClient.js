import { queryClient } from '../../src/api/queryClient';

// The timers that empty the cache would keep Jest running for minutes.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export { queryClient };
