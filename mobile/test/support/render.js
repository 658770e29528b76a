import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import '../../src/i18n';

const newClient = () =>
  new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });

export function renderInApp(element, client = newClient()) {
  return render(
    <QueryClientProvider client={client}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
}
