import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { Writable } from 'node:stream';
import { SOURCES } from '@lib/model/sources';
import { version } from '../../package.json';

const PROVIDER_HOSTS = ['api.open-meteo.com', ...Object.values(SOURCES).flatMap(({ hosts }) => hosts)];

/** The slash after the host rules out a longer name, a port and credentials. */
export const isProviderUrl = (url: string) => PROVIDER_HOSTS.some((host) => url.startsWith(`https://${host}/`));

export const isLoopbackOrigin = (origin: string) => /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/.test(origin);

type Upstream = (url: string, init: RequestInit) => Promise<Response>;

const REQUEST_HEADERS = ['accept', 'if-modified-since', 'if-none-match', 'if-range', 'range'];
const REPLY_HEADERS = [
  'accept-ranges',
  'content-length',
  'content-range',
  'content-type',
  'date',
  'etag',
  'last-modified',
  'retry-after',
];
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 5;

/**
 * Serves `https://HOST/PATH` at `/HOST/PATH` for a page on this computer, because some providers send no CORS headers.
 * Phones ask the providers directly.
 */
export function createRelay(upstream: Upstream): Server {
  // A provider that cannot be reached drops the page's connection too, which is the failure that a phone sees.
  return createServer((request, response) => relay(request, response, upstream).catch(() => response.destroy()));
}

async function relay(request: IncomingMessage, response: ServerResponse, upstream: Upstream) {
  const { method, headers } = request;
  const refuse = (status: number, reason: string) =>
    response.writeHead(status, { 'content-type': 'text/plain' }).end(reason);

  if (!headers.origin || !isLoopbackOrigin(headers.origin) || !isLoopbackOrigin(`http://${headers.host}`)) {
    return refuse(403, 'The relay serves only pages on this computer.');
  }
  response
    .setHeader('access-control-allow-origin', headers.origin)
    .setHeader('access-control-allow-headers', REQUEST_HEADERS.join(', '))
    .setHeader('access-control-expose-headers', REPLY_HEADERS.join(', '))
    .setHeader('allow', 'GET, HEAD, OPTIONS')
    .setHeader('cache-control', 'no-store');
  if (method === 'OPTIONS') return response.writeHead(204).end();
  if (method !== 'GET' && method !== 'HEAD') return refuse(405, 'The relay passes on only GET and HEAD.');

  const pageLeft = new AbortController();
  response.once('close', () => pageLeft.abort());
  const init: RequestInit = { method, headers: headersToSend(request), redirect: 'manual', signal: pageLeft.signal };

  let url = `https:/${request.url}`;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (!isProviderUrl(url))
      return refuse(403, 'The relay reaches only the providers listed in dev/relay/addresses.ts.');
    const reply = await upstream(url, init);
    const location = REDIRECT_STATUSES.includes(reply.status) && reply.headers.get('location');
    if (!location) return passOn(reply, response);
    await reply.body?.cancel();
    url = new URL(location, url).href;
  }
  return refuse(502, 'The provider redirected too many times.');
}

function headersToSend({ headers }: IncomingMessage): Record<string, string> {
  const asked = REQUEST_HEADERS.filter((name) => name in headers).map((name) => [name, String(headers[name])]);
  return { ...Object.fromEntries(asked), 'user-agent': `Terrawake/${version} (development)` };
}

async function passOn(reply: Response, response: ServerResponse) {
  for (const name of REPLY_HEADERS) {
    const value = reply.headers.get(name);
    if (value) response.setHeader(name, value);
  }
  // fetch has unpacked the body, so a packed length no longer describes it.
  if (reply.headers.has('content-encoding')) response.removeHeader('content-length');
  response.writeHead(reply.status);
  if (reply.body) await reply.body.pipeTo(Writable.toWeb(response));
  else response.end();
}
