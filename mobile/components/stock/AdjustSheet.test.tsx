import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter } from 'react-native';

import { queryClient } from '@/lib/query/client';
import { useOverlayStore } from '@/stores/overlays';
import { fakeServer, refusal } from '@/testing/fake-server';
import { ownProduct } from '@/testing/own-products';

import { AdjustSheet } from './AdjustSheet';

jest.mock('@/lib/random-id', () => ({ randomId: () => require('node:crypto').randomUUID() }));
jest.mock('@/lib/storage/token', () => ({ readToken: async () => 'token' }));

const ROUTE = 'POST /stock-moves';
const onClose = jest.fn();
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
let server;

beforeEach(async () => {
  onClose.mockClear();
  server = fakeServer({ 'GET /vendor/products/milk': () => ownProduct('milk', 10, 3) });
  render(
    <QueryClientProvider client={queryClient}>
      <AdjustSheet product={ownProduct('milk', 12, 3)} onClose={onClose} />
    </QueryClientProvider>,
  );
  await screen.findByLabelText('On hand: 10, will be 11');
});

afterEach(() => {
  queryClient.clear();
});

test('a save that fails keeps what was typed, and goes again under the same key', async () => {
  server.handlers[ROUTE] = () => refusal(500, { code: 'internal', message: 'Something broke' });
  press('tab', 'Remove');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '4');
  press('button', 'Save');
  await screen.findByText('Something broke');
  expect(screen.getByLabelText('For sale: 7, will be 3')).toBeTruthy();

  const moves = [{ productId: 'milk', onHandAfter: 6, committedAfter: 3, stockAfter: 3 }];
  server.handlers[ROUTE] = () => ({ batchId: 'batch', moves });
  press('button', 'Save');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  const [first, second] = server.callsTo(ROUTE);
  expect(second).toEqual(first);
  expect(useOverlayStore.getState().toast).toMatchObject({ action: { label: 'Undo' } });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
});

test('closing asks first once something is typed', async () => {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'From the van');
  const alert = jest.spyOn(Alert, 'alert');
  press('button', 'Close');
  const [title, , [keepEditing]] = alert.mock.lastCall;
  expect(title).toBe('Discard your changes?');
  await act(async () => keepEditing.onPress());
  expect(onClose).not.toHaveBeenCalled();
});

test('the shortcuts give their room to the keyboard', () => {
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));
  expect(screen.queryByRole('button', { name: 'Mark sold out' })).toBeNull();
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByRole('button', { name: 'Mark sold out' })).toBeTruthy();
});
