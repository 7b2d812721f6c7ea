import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useEventDetails } from '@hooks/useEventDetails';
import { findEvent } from '@lib/catalog/catalog';
import { monitor } from '@platform/monitor';
import { queryClient } from '@platform/queryClient';

const { setConnection } = jest.requireMock('expo-network');
const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

test('an opened quake’s details load, fail, wait offline, arrive on reconnecting and then open at once', async () => {
  await monitor.changeSettings({ enabledSources: ['usgs'] });
  await monitor.refreshAll();
  const { world } = globalThis.standIns;
  const quake = findEvent(monitor.hazards.getState().catalog, { ids: ['usgs:us9000miya'] });
  const open = () => renderHook(() => useEventDetails(quake), { wrapper });

  world.faults.usgs = 500;
  const { result, unmount } = open();
  const becomes = (status) => waitFor(() => expect(result.current.status).toBe(status));
  expect(result.current.status).toBe('loading');
  await becomes('unavailable');

  world.requests.length = 0;
  await act(async () => result.current.retry());
  await waitFor(() => expect(world.requests).toHaveLength(1));
  await act(async () => setConnection('NONE'));
  await becomes('offline');

  world.faults = {};
  await act(async () => setConnection('CELLULAR'));
  await becomes('ready');
  unmount();
  expect(open().result.current.status).toBe('ready');
});
