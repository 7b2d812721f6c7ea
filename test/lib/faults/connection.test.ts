import { DAY } from '@lib/util/time';
import { readFlags } from '../../../dev/sync/flags';
import { runSync } from '../../../dev/sync/run';
import { createMemoryStore } from '../../standins/memoryStore';
import { NOON } from '../../support/events';
import { serveWorld } from './commandProcess';

const served = serveWorld();

function dropHalfway(response, { body }) {
  const bytes = Buffer.from(body);
  response.writeHead(200, { 'content-length': bytes.length, connection: 'close' });
  response.end(bytes.subarray(0, bytes.length / 2));
}

/** Replies that hang or drip need a clock that can be wound on, so providers.test.ts has those. */
describe.each([
  ['500', 'down', (response) => response.writeHead(500).end('Server fault')],
  ['429', 'busy', (response) => response.writeHead(429).end('Slow down')],
  ['html', 'unreadable', (response) => response.end('<html><body>Accept the terms to go online</body></html>')],
  ['empty', 'unreadable', (response) => response.end()],
  ['cut', 'unreachable', dropHalfway],
  ['reset', 'unreachable', (response) => response.socket.resetAndDestroy()],
])('under %s on a real connection', (_, cause, fault) => {
  let store;
  const sync = async (...flags) => (await runSync(readFlags([...served.flags, ...flags]), store)).result;
  beforeEach(() => {
    store = createMemoryStore();
    served.hosts = {};
  });

  test(`every source fails as ${cause}, and its events stay until it recovers`, async () => {
    const before = await sync();
    expect(before.sources.filter(({ status }) => status !== 'ok')).toEqual([]);

    served.hosts.all = fault;
    const { sources, events } = await sync();
    expect(sources.filter(({ failureCause }) => failureCause !== cause)).toEqual([]);
    expect(events).toEqual(before.events);

    served.hosts = {};
    expect(await sync()).toEqual(before);
  });

  test('a tsunami warning still stands two days later, and is not told again', async () => {
    const flags = ['--sources', 'ptwc,ntwc', '--alerts', 'severe', '--place', 'Honolulu=21.31,-157.86'];
    const coasts = [{ place: 'Honolulu', level: 'warning' }];
    expect(await sync(...flags)).toMatchObject({ coasts, notifications: [{ quiet: false }] });

    served.hosts.all = fault;
    const later = await sync(...flags, '--now', new Date(NOON + 2 * DAY).toISOString());
    expect(later).toMatchObject({ coasts, notifications: [] });
  });
});
