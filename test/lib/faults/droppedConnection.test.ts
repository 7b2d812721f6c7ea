import { readFlags } from '../../../dev/sync/flags';
import { runSync } from '../../../dev/sync/run';
import { createMemoryStore } from '../../standins/memoryStore';
import { serveWorld } from './commandProcess';

const served = serveWorld();

test('a connection that drops halfway fails every source, and their events stay until they recover', async () => {
  const store = createMemoryStore();
  const sync = async () => (await runSync(readFlags(served.flags), store)).result;
  const before = await sync();

  served.hosts.all = (response, { body }) => {
    const bytes = Buffer.from(body);
    response.writeHead(200, { 'content-length': bytes.length, connection: 'close' });
    response.end(bytes.subarray(0, bytes.length / 2));
  };
  const { sources, events } = await sync();
  expect(sources.filter(({ failureCause }) => failureCause !== 'unreachable')).toEqual([]);
  expect(events).toEqual(before.events);

  served.hosts = {};
  expect(await sync()).toEqual(before);
});
