import { afterEach, expect, jest, test } from '@jest/globals';

import { createFakeDependencies } from '../../../../test/fake-dependencies.ts';
import { createAppRuntime } from '../../../app/create-app-runtime.ts';
import { updateSession } from '../../../store/auth-session-slice.ts';

afterEach(() => void jest.clearAllTimers());

test('the cached channels are kept when the app becomes active before it has a position', async () => {
  jest.useFakeTimers();
  const device = createFakeDependencies();
  device.isOnline.setValue(false);
  const { store, services, queryClient, ready } = createAppRuntime(device.dependencies);
  await ready;
  const { queryKey } = services.chat.channelsQuery;
  const cachedChannels = [{ id: 'region-1', kind: 'region', name: 'Rennes' }];
  queryClient.setQueryData(queryKey, cachedChannels);
  store.dispatch(updateSession({ token: 'token', user: { id: 'driver' } }));

  device.isInForeground.setValue(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(queryClient.getQueryData(queryKey)).toEqual(cachedChannels);
});
