import { createClock } from '@lib/sources/clock';
import { createHttpClient } from '@lib/sources/http';
import { createAdapters } from '@lib/sources/registry';
import { createMemoryStore } from '../../standins/memoryStore';
import { createTransport } from '../../standins/transport';
import { createWorld } from '../../standins/world';

const now = () => Date.UTC(2026, 6, 20, 14, 20);

it.each(['ptwc', 'ntwc', 'firms', 'asap'])('asks for the files of %s past the phone’s HTTP cache', async (source) => {
  const world = createWorld(now(), source === 'firms' ? 'quiet' : 'sample');
  const http = createHttpClient({ now, transport: createTransport(world.answer, now) });
  const store = createMemoryStore();
  const adapter = createAdapters({ http, store, clock: createClock(now, store) }).find(({ id }) => id === source)!;
  await adapter.fetch(7, new AbortController().signal);
  await adapter.fetch(7, new AbortController().signal);

  expect(world.requests.length).toBeGreaterThan(1);
  expect(world.requests.filter(({ headers }) => !headers['if-none-match'])).toEqual([]);
});
