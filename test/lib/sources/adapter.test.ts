import { usgsFeed } from '@lib/sources/usgs/feed';
import { describeResult } from '../../../dev/sync/report';
import { createDevice } from '../../support/device';
import { NOON } from '../../support/events';

afterEach(() => jest.restoreAllMocks());

test('a bug in a feed is told as the app’s own fault, with its cause, and costs no event or second request', async () => {
  const device = createDevice();
  await device.monitor.refreshSource('usgs', 'manual');
  const ids = () => device.hazards.events.map(({ id }) => id);
  const before = ids();

  const refresh = jest.spyOn(usgsFeed, 'refresh').mockRejectedValue(new TypeError('rows is not iterable'));
  await device.relaunch().refreshSource('usgs', 'manual');

  expect(refresh).toHaveBeenCalledTimes(1);
  expect(ids()).toEqual(before);
  expect(device.stateOf('usgs')).toMatchObject({
    failureCause: 'internal',
    lastError: 'Terrawake has a fault of its own in reading this source. (TypeError: rows is not iterable)',
  });
  const result = { ...device.hazards, places: [], coasts: [], reach: [], notifications: [] };
  expect(describeResult(result, NOON)).toContain('TypeError: rows is not iterable');
});
