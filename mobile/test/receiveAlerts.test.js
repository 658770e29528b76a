import { act } from '@testing-library/react-native';
import { api } from '../src/api/client';
import { ReceiveAlerts } from '../src/components/events/ReceiveAlerts';
import { navigationRef } from '../src/navigation/actions';
import { createLocalPushChannel } from './support/localPushChannel';
import { renderInApp } from './support/render';

jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  cancelAllScheduledNotificationsAsync() {},
  dismissAllNotificationsAsync() {},
}));
jest.mock('../src/services/backgroundTask', () => jest.requireActual('../src/services/backgroundTask.web.js'));

test('an opened notification lands on its subject once the screens are ready, and is marked read', async () => {
  const post = jest.spyOn(api, 'post').mockResolvedValue({});
  const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation(() => {});
  const listen = jest.spyOn(navigationRef, 'addListener');
  const channel = createLocalPushChannel();
  renderInApp(<ReceiveAlerts createChannel={() => channel} />);

  await act(async () => channel.fireOpen({ id: 'alert', kind: 'event', refId: 'festival' }));
  expect(navigate).not.toHaveBeenCalled();
  listen.mock.calls.find(([event]) => event === 'ready')[1]();
  expect(navigate).toHaveBeenCalledWith('Event', { eventId: 'festival' });
  expect(post).toHaveBeenCalledWith('/alerts/read', { ids: ['alert'] }, { repeatable: true });
});
