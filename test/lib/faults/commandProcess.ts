import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createWorld } from '../../standins/world';
import { NOON } from '../../support/events';

/**
 * Serves the sample world on a loopback port for the enclosing tests. `flags` point the sync command at it, and a
 * handler in `hosts` answers in the place of one provider, or of `all`.
 */
export function serveWorld() {
  const world = createWorld(NOON);
  const served = { flags: [], hosts: {} };
  const server = createServer(({ method, url: path, headers }, response) => {
    const url = new URL(`https:/${path}`);
    const reply = world.answer({ method, url, headers, now: NOON });
    const handler = served.hosts[url.host] ?? served.hosts.all;
    if (handler) return handler(response, reply);
    response.writeHead(reply.status ?? 200, { date: new Date(NOON).toUTCString(), ...reply.headers }).end(reply.body);
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    served.flags = ['--origin', `http://127.0.0.1:${server.address().port}`, '--now', new Date(NOON).toISOString()];
  });
  afterAll(() => server.close().closeAllConnections());
  return served;
}

/** The real sync command in a process of its own, with its heap capped at 512 MB. */
export function startSync(flags, env = {}) {
  const child = spawn(
    process.execPath,
    ['--max-old-space-size=512', '--import', 'tsx', 'dev/sync/main.ts', '--json', ...flags],
    { env: { ...process.env, ...env }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const ended = Promise.all([text(child.stdout), once(child, 'exit')]);
  return { child, ended: ended.then(([output, [status, signal]]) => ({ output, status, signal })) };
}

export async function syncResult(flags, env) {
  const { output, status } = await startSync(flags, env).ended;
  expect(status).toBe(0);
  return JSON.parse(output);
}
