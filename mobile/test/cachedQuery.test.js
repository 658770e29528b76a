import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useCachedQuery } from '../src/offline/useCachedQuery';
import { storage } from '../src/services/storage';
import { useSession } from '../src/store/session';
import { renderInApp } from './support/render';

// The key and the form that release 0.1.0 wrote.
const KEY = 'account:ana:cache:wishlist';

function Wishlist({ queryFn }) {
  const { data, isCached, isError } = useCachedQuery({ cacheAs: 'wishlist', queryKey: ['wishlist'], queryFn });
  return <Text>{`${data} ${isCached ? 'saved' : 'fresh'}${isError ? ' failed' : ''}`}</Text>;
}

beforeEach(async () => {
  await storage.setItem(KEY, '["Rome"]');
  useSession.setState({ user: { id: 'ana' } });
});

test('a saved result stays on show when the request fails', async () => {
  renderInApp(<Wishlist queryFn={() => Promise.reject(new Error('offline'))} />);
  expect(await screen.findByText('Rome saved failed')).toBeTruthy();
});

test.each(['Rome', 'Oslo'])('a saved result shows until the reply, %s, replaces it', async (city) => {
  let answer;
  const reply = new Promise((resolve) => (answer = resolve));
  renderInApp(<Wishlist queryFn={() => reply} />);
  await screen.findByText('Rome saved');
  answer([city]);
  await screen.findByText(`${city} fresh`);
  await waitFor(async () => expect(await storage.getItem(KEY)).toBe(`["${city}"]`));
});
