import { POLL_LIMIT, startDeadline } from '@lib/sources/deadline';
import { createHttpClient } from '@lib/sources/http';
import { SECOND } from '@lib/util/time';

afterEach(() => jest.useRealTimers());

test.each([
  ['silence', 15, 0, 0],
  ['a trickle', 15, 1900, 100],
  ['bytes that stop early', 15, 50_000, 8],
  ['bytes that stall in overtime', 35, 2000, 30],
  ['bytes that never stop', 60, 2000, 100],
])('a poll that receives %s ends at %i s', (_, endsAtSecond, bytesPerSecond, forSeconds) => {
  jest.useFakeTimers();
  let [second, expired] = [0, false];
  const { onBytes } = startDeadline(POLL_LIMIT, () => (expired = true));
  for (; !expired; second++) {
    if (second < forSeconds) onBytes(bytesPerSecond);
    jest.advanceTimersByTime(SECOND);
  }
  expect(second).toBe(endsAtSecond);
});

test('unzipped bytes still count once they pass the stated length', async () => {
  async function transport(config) {
    for (const loaded of [800, 3000, 7000]) {
      config.onDownloadProgress({ loaded: Math.min(loaded, 1000), total: 1000, event: { loaded } });
    }
    return { data: '', status: 200, headers: {}, config };
  }
  const onBytes = jest.fn();
  const { signal } = new AbortController();
  await createHttpClient({ now: () => 0, transport }).text('https://example.org/', { signal, onBytes });
  expect(onBytes.mock.calls.flat()).toEqual([800, 2200, 4000]);
});
