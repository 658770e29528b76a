import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { markAlertsRead, useAlertHistory } from '../src/api/alerts';
import { api } from '../src/api/client';
import { renderInApp } from './support/render';

test('marking all alerts read reaches the older pages that are on screen', async () => {
  let read = false;
  const page = (from, count) => Array.from({ length: count }, (_, i) => ({ id: `${from + i}`, read }));
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (_url, { cursor } = {}) =>
      cursor ? { items: page(50, 6), next: null } : { items: page(0, 50), next: 'older' },
    );
  jest.spyOn(api, 'post').mockImplementation(async () => (read = true));

  const seen = {};
  function History({ onRender }) {
    onRender({ history: useAlertHistory(), client: useQueryClient() });
    return null;
  }
  renderInApp(<History onRender={(hooks) => Object.assign(seen, hooks)} />);
  const unread = () => seen.history.data?.filter((alert) => !alert.read).length;

  await waitFor(() => expect([unread(), seen.history.isFetching]).toEqual([50, false]));
  await act(async () => seen.history.loadMore());
  await waitFor(() => expect(unread()).toBe(56));
  await act(() => markAlertsRead(seen.client));
  await waitFor(() => expect([unread(), seen.history.data.length]).toEqual([0, 56]));
});
