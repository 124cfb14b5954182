import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { notices } from '@/lib/realtime';
import { installId } from '@/lib/storage/token';
import { hideToast, useOverlayStore } from '@/stores/overlays';
import { useSession } from '@/stores/session';
import { fakeServer, userNamed } from '@/testing/fake-server';

import { useNotices } from './use-notices';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const rejected = { type: 'order_status', message: 'Order rejected', orderId: 'o1' };
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const toast = () => useOverlayStore.getState().toast;

function start(permission, user) {
  jest.clearAllMocks();
  hideToast();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: permission === 'undetermined' && Platform.OS === 'android' ? 'denied' : permission,
    canAskAgain: permission !== 'denied',
    granted: permission === 'granted',
  });
  useSession.setState({ user: userNamed('ana', user) });
  const server = fakeServer({ 'POST /devices': () => ({}), 'DELETE /devices': () => ({}) });
  renderHook(useNotices);
  return server;
}

test('the install is registered, and Android gets its channel before the prompt', async () => {
  const server = start('undetermined');
  await waitFor(() => expect(server.calls).toHaveLength(1));
  expect(server.calls[0].body).toEqual({ token: await installId(), platform: Platform.OS });
  const [prompted] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  const channels = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channels.filter((made) => made < prompted)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notice becomes a notification, and no banner', async () => {
  start('granted');
  notices.tell(rejected);
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    body: 'Order rejected',
    data: rejected,
  });
  expect(toast()).toBeNull();
});

test('with notifications denied it is a banner that opens the order', async () => {
  start('denied');
  notices.tell(rejected);
  await waitFor(() => expect(toast()?.message).toBe('Order rejected'));
  toast().action.onPress();
  expect(router.navigate).toHaveBeenCalledWith('/shop/order/o1');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('with the switch off nothing shows, and the install is forgotten', async () => {
  const server = start('granted');
  await waitFor(() => expect(server.callsTo('POST /devices')).toHaveLength(1));
  act(() => useSession.setState({ user: userNamed('ana', { notificationsEnabled: false }) }));
  notices.tell(rejected);
  await waitFor(() => expect(server.callsTo('DELETE /devices')).toHaveLength(1));
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(toast()).toBeNull();
});

test.each([
  ['vendor', { orderId: 'o1' }, '/sell/order/o1'],
  ['vendor', { productId: 'p1' }, '/sell/stock/p1'],
  ['partner', { orderId: 'o1' }, '/deliver'],
])('a %s who taps %j is taken to %s', (role, notice, screen) => {
  start('granted', { role });
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn(notice));
  expect(router.navigate).toHaveBeenCalledWith(screen);
});

test('the tap that launched the app opens its order', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(rejected));
  start('granted');
  expect(router.navigate).toHaveBeenCalledWith('/shop/order/o1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
