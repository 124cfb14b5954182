import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { useApiList } from '@/hooks/use-api-query';
import { queryClient } from '@/lib/query/client';
import { refresh } from '@/lib/query/refresh';
import { fakeServer, refusal } from '@/testing/fake-server';

import { PagedList, Text } from '.';

const REPLY_MS = 100;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const rows = () => screen.getAllByText(/^(Tea|Jam) /).map((row) => row.props.children);
const reachEnd = () => act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());

let stock;
let firstPage;

function Products({ q }) {
  return (
    <PagedList
      query={useApiList('GET /vendor/products', { query: { q } }, { keepPrevious: true })}
      search={q}
      keyOf={(row) => row}
      renderItem={(row) => <Text>{row}</Text>}
      empty={{ icon: 'search', title: 'None' }}
    />
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  stock = 10;
  firstPage = () => ({ items: [`Tea ${stock}`], nextCursor: 'next' });
  fakeServer({
    'GET /vendor/products': async ({ query }) => {
      const page = query.cursor ? { items: [`Jam ${stock}`], nextCursor: null } : firstPage();
      await new Promise((resolve) => setTimeout(resolve, REPLY_MS));
      return page;
    },
  });
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  render(<Products />, { wrapper });
  await wait(2 * REPLY_MS);
});

afterEach(() => queryClient.clear());

async function settle() {
  for (let reply = 0; reply < 3; reply++) await wait(2 * REPLY_MS);
}

test('reaching the end during a refresh loses neither the new figures nor the next page', async () => {
  stock = 7;
  refresh('stock');
  await wait(REPLY_MS / 2);
  reachEnd();
  await settle();
  expect(rows()).toEqual(['Tea 7', 'Jam 7']);
});

test('a next page that a live change cancelled is asked for again', async () => {
  reachEnd();
  await wait(REPLY_MS / 2);
  stock = 7;
  refresh('stock');
  await settle();
  expect(rows()).toEqual(['Tea 7', 'Jam 7']);
});

test('rows whose refresh failed keep saying so at the end of the list, until a retry', async () => {
  const working = firstPage;
  firstPage = () => refusal(500, { code: 'internal', message: 'It broke' });
  stock = 7;
  refresh('stock');
  await settle();
  reachEnd();
  await settle();
  expect(rows()).toEqual(['Tea 10']);

  firstPage = working;
  fireEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1));
  await settle();
  expect(rows()).toEqual(['Tea 7', 'Jam 7']);
  expect(screen.queryByText('It broke')).toBeNull();
});

test('a list goes to its top for a new search and its answer, and not for a refresh', async () => {
  const scrolled = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');
  stock = 7;
  refresh('stock');
  await settle();
  expect(scrolled).not.toHaveBeenCalled();

  stock = 3;
  screen.rerender(<Products q="tea" />);
  await wait(REPLY_MS / 2);
  expect(rows()).toEqual(['Tea 7']);
  expect(scrolled.mock.calls).toEqual([[{ offset: 0, animated: false }]]);

  await settle();
  expect(rows()).toEqual(['Tea 3']);
  expect(scrolled).toHaveBeenCalledTimes(2);
});
