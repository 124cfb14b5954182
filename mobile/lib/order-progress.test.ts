import { newestPosition, timelineOf } from './order-progress';

function stepsAfter(...statuses) {
  const statusLog = statuses.map((status) => ({
    status,
    at: '2027-01-06T10:00:00Z',
    by: 'vendor',
  }));
  return timelineOf({ status: statuses.at(-1), statusLog }).map(
    ({ status, state }) => `${status} ${state}`,
  );
}

test('an order under way shows what is still to come', () => {
  expect(stepsAfter('placed', 'accepted', 'preparing', 'ready')).toEqual([
    'placed done',
    'accepted done',
    'preparing done',
    'ready current',
    'picked_up later',
    'out_for_delivery later',
    'delivered later',
  ]);
});

test('an order that ended early stops there', () => {
  expect(stepsAfter('placed', 'accepted', 'failed')).toEqual([
    'placed done',
    'accepted done',
    'failed stopped',
  ]);
});

test('the newer of the stored and the heard position wins', () => {
  const stored = { lastLat: 0, lastLng: 0, lastAt: '2027-01-06T10:00:15Z' };
  const heardAt = (time) => ({ lat: 1, lng: 1, at: `2027-01-06T${time}Z` });
  expect(newestPosition(stored, heardAt('10:00:00'))).toMatchObject({ lat: 0 });
  expect(newestPosition(stored, heardAt('10:00:30'))).toMatchObject({ lat: 1 });
  expect(newestPosition({ lastLat: null, lastLng: null, lastAt: null }, null)).toBeNull();
});
