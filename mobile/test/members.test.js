import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { api } from '../src/api/client';
import PaywallScreen from '../src/screens/account/PaywallScreen';
import { InviteSheet } from '../src/screens/members/InviteSheet';
import { useSession } from '../src/store/session';
import { renderInApp } from './support/render';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../src/components/ui/Sheet', () => ({ Sheet: ({ children }) => children }));

const URL = 'https://trips.example.org/join/ABCD2345';
const showInvite = (inviteExpiresAt) =>
  renderInApp(
    <InviteSheet
      invite={{ id: 'seat', role: 'editor', state: 'pending', inviteCode: 'ABCD2345', inviteExpiresAt }}
      url={URL}
      tripTitle="Rome"
    />,
  );

afterEach(() => jest.restoreAllMocks());

test('an invite goes to the phone’s share sheet and clipboard', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  showInvite('2199-01-01T00:00:00Z');
  fireEvent.press(screen.getByRole('button', { name: 'Share link' }));
  fireEvent.press(screen.getByRole('button', { name: 'Copy code' }));
  await screen.findByText('Code copied');
  expect(setStringAsync).toHaveBeenCalledWith('ABCD-2345');
  expect(Object.values(share.mock.calls[0][0])).toContain(URL);
});

test('an expired invite can be resent but not shared', () => {
  showInvite('2020-01-01T00:00:00Z');
  expect(screen.queryByText('Share link')).toBeNull();
  expect(screen.getByRole('button', { name: 'Resend' })).toBeTruthy();
});

test('the paywall offers no purchase on a server that does not sell Plus', async () => {
  useSession.setState({ user: { id: 'user', plusExpiresAt: null } });
  jest.spyOn(api, 'get').mockResolvedValue({ mode: 'off', plan: 'free' });
  renderInApp(<PaywallScreen route={{ params: { reason: 'seats' } }} />);
  await waitFor(() => expect(screen.getByText(/not on sale/)).toBeTruthy());
  expect(screen.queryByText('Upgrade to Plus')).toBeNull();
});
