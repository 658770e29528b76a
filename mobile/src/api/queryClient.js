import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

// Requests are tried even when the phone reports no signal, so a screen shows "offline" rather than waiting for ever.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 10_000, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
