import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { queryClient } from '@/lib/query/client';
import { fakeServer, refusal, unreachable } from '@/testing/fake-server';

import { useApiAction } from './use-api-action';
import { useApiList } from './use-api-query';

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const settle = () => act(() => jest.advanceTimersByTimeAsync(10));

function setUp(handler) {
  const server = fakeServer({
    'POST /stock-moves': handler,
    'GET /stock-moves': ({ query }) =>
      query.cursor ? { items: [3], nextCursor: null } : { items: [1, 2], nextCursor: 'next' },
  });
  const { result } = renderHook(
    () => {
      const form = useForm({ defaultValues: { note: '' } });
      return {
        form,
        list: useApiList('GET /stock-moves'),
        action: useApiAction('POST /stock-moves', { form }),
      };
    },
    { wrapper },
  );
  const save = async (note) => {
    await settle();
    act(() => result.current.action.mutate({ body: { note } }));
    await settle();
  };
  return { server, result, save };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  queryClient.clear();
});

test('the same input keeps its retry key until it succeeds', async () => {
  const { server, save } = setUp(unreachable);
  await save('a');
  await save('b');
  server.handlers['POST /stock-moves'] = () => ({});
  await save('a');
  await save('a');
  const keys = server.callsTo('POST /stock-moves').map((call) => call.headers['Idempotency-Key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 1, 0, 3]);
});

test('offline, an action fails at once and is not sent later', async () => {
  const { server, result, save } = setUp(() => ({}));
  act(() => onlineManager.setOnline(false));
  await save('a');
  expect(result.current.action.error.message).toBe("You're offline");
  act(() => onlineManager.setOnline(true));
  await settle();
  expect(server.callsTo('POST /stock-moves')).toEqual([]);
});

test.each([
  [{ note: 'Too long' }, 'Too long', undefined],
  [{ kind: 'Unknown' }, undefined, 'Bad input'],
])('the refusal of %j shows in exactly one place', async (fields, onField, onForm) => {
  const { result, save } = setUp(() =>
    refusal(400, { code: 'invalid', message: 'Bad input', fields }),
  );
  await save('a');
  expect(result.current.form.getFieldState('note').error?.message).toBe(onField);
  expect(result.current.action.formError?.message).toBe(onForm);
});

test('a list pages by cursor, and shows the change after a save', async () => {
  const { server, result, save } = setUp(() => ({}));
  await settle();
  act(() => void result.current.list.fetchNextPage());
  await settle();
  expect(result.current.list).toMatchObject({ items: [1, 2, 3], hasNextPage: false });
  server.handlers['GET /stock-moves'] = () => ({ items: [9], nextCursor: null });
  await save('a');
  expect(result.current.list.items).toEqual([9]);
});
