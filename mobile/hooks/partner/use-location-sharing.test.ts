import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { startSharing, stopSharing } from '@/lib/location/sharing';
import { useOwnPosition } from '@/stores/own-position';

import { useActiveJobs } from './use-jobs';
import { useLocationSharing } from './use-location-sharing';

jest.mock('@/lib/location/sharing', () => ({ startSharing: jest.fn(), stopSharing: jest.fn() }));
jest.mock('./use-jobs', () => ({ useActiveJobs: jest.fn() }));

const serverSays = (items) =>
  useActiveJobs.mockReturnValue({ data: items && {}, items: items ?? [] });

beforeEach(() => {
  jest.clearAllMocks();
  startSharing.mockResolvedValue(true);
  stopSharing.mockResolvedValue();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});

test('at launch, leftover updates end only once it is known that no job is active', () => {
  serverSays(undefined);
  const { rerender } = renderHook(useLocationSharing);
  expect(stopSharing).not.toHaveBeenCalled();

  serverSays([]);
  rerender();
  expect(stopSharing).toHaveBeenCalledTimes(1);
  expect(startSharing).not.toHaveBeenCalled();
});

test('shares for the active job, afresh at pickup, and stops at sign-out', () => {
  serverSays([{ id: 'job', status: 'accepted' }]);
  const { rerender, unmount } = renderHook(useLocationSharing);
  serverSays([{ id: 'job', status: 'picked_up' }]);
  rerender();
  expect(startSharing.mock.calls.map(([id]) => id)).toEqual(['job', 'job']);
  expect(stopSharing).not.toHaveBeenCalled();

  unmount();
  expect(stopSharing).toHaveBeenCalledTimes(1);
});

test('sharing starts on coming back from the settings with location allowed', async () => {
  serverSays([{ id: 'job', status: 'picked_up' }]);
  startSharing.mockResolvedValueOnce(false);
  renderHook(useLocationSharing);
  await act(async () => {});
  expect(useOwnPosition.getState().blocked).toBe(true);

  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(useOwnPosition.getState().blocked).toBe(false);
});
