import { ApiError, OVERLOADED } from '@home-delivery/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { isOnline } from '@/services/connectivity';
import { backOffMs, queryClient, refetchAll } from '@/services/query-client';
import { launchApp, newWorld } from './support/app';

const BUSY = {
  ...{ type: 'about:blank', title: 'Service Unavailable', status: 503 },
  ...{ code: OVERLOADED, detail: 'Busy', retryAfterSeconds: 2 },
};

test('a retry waits for as long as the server asked, and up to twice that, longer each time', () => {
  const random = jest.spyOn(Math, 'random');
  const waits = (luck: number) => {
    random.mockReturnValue(luck);
    return [0, 1, 2].map((failures) => backOffMs(failures, new ApiError(BUSY)));
  };
  expect(waits(0)).toEqual([2000, 4000, 8000]);
  expect(waits(0.5)).toEqual([3000, 6000, 12_000]);
  random.mockRestore();
});

test('a busy server leaves the app online, with what it was showing', async () => {
  await launchApp('/profile', await newWorld().customer());
  await screen.findByRole('button', { name: /^Edit profile/ });

  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => Promise.resolve(new Response(JSON.stringify(BUSY), { status: 503 })));
  act(refetchAll);
  await waitFor(() => {
    const queries = queryClient.getQueryCache().getAll();
    expect(queries.map(({ state }) => state.fetchFailureReason?.message)).toContain('Busy');
  });
  expect(isOnline()).toBe(true);
  expect(screen.getByRole('button', { name: /^Edit profile/ })).toBeOnTheScreen();
  fetch.mockRestore();
  await act(() => queryClient.cancelQueries());
});
