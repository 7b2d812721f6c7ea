import axios, { type AxiosRequestConfig } from 'axios';
import { listenOnLoopback } from '../../../dev/loopback';
import { createRelay } from '../../../dev/relay/server';

const PAGE = 'http://localhost:8081';
const FEED = '/www.tsunami.gov/events/xml/PAAQAtom.xml';

const upstream = jest.fn<Promise<Response>, [string, RequestInit]>();
const relay = createRelay(upstream);
let relayOrigin: string;

const ask = (path: string, { headers, ...config }: AxiosRequestConfig = {}) =>
  axios(relayOrigin + path, {
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
    headers: { origin: PAGE, ...headers },
    ...config,
  });
const redirectTo = (location: string) => new Response(null, { status: 302, headers: { location } });
const urlsAsked = () => upstream.mock.calls.map(([url]) => url);

beforeAll(async () => {
  relayOrigin = await listenOnLoopback(relay);
});
beforeEach(() => {
  upstream.mockReset().mockImplementation(async () => new Response('bulletin'));
});
afterAll(() => relay.close().closeAllConnections());

test('listens on loopback only', () => {
  expect(relay.address()).toMatchObject({ address: '127.0.0.1' });
});

test("serves a provider's reply to a page on this computer", async () => {
  const reply = await ask(`${FEED}?q=a%20b&n=1`);
  expect(urlsAsked()).toEqual(['https://www.tsunami.gov/events/xml/PAAQAtom.xml?q=a%20b&n=1']);
  expect(reply).toMatchObject({ status: 200, data: 'bulletin' });
  expect(reply.headers['access-control-allow-origin']).toBe(PAGE);
});

test("lets the page read a provider's refusal", async () => {
  upstream.mockResolvedValue(new Response('slow down', { status: 429, headers: { 'retry-after': '120' } }));
  const { status, headers } = await ask(FEED);
  expect([status, headers['retry-after']]).toEqual([429, '120']);
  expect(headers['access-control-expose-headers']).toContain('retry-after');
});

test('passes on ranges and validators, and no credentials in either direction', async () => {
  upstream.mockResolvedValue(new Response(null, { status: 304, headers: { etag: '"7"', 'set-cookie': 'visit=1' } }));
  const conditions = { 'if-none-match': '"7"', range: 'bytes=0-9' };
  const { status, headers } = await ask(FEED, { headers: { ...conditions, cookie: 'a=b', authorization: 'Basic x' } });
  expect(upstream.mock.calls[0][1].headers).toEqual({
    ...conditions,
    accept: expect.any(String),
    'user-agent': expect.stringContaining('Terrawake'),
  });
  expect([status, headers.etag, headers['set-cookie']]).toEqual([304, '"7"', undefined]);
});

test('gives the length of a file for HEAD', async () => {
  upstream.mockResolvedValue(new Response(null, { headers: { 'content-length': '5000' } }));
  expect((await ask(FEED, { method: 'HEAD' })).headers['content-length']).toBe('5000');
  expect(upstream.mock.calls[0][1].method).toBe('HEAD');
});

test('delivers the whole of a reply that travelled packed', async () => {
  upstream.mockResolvedValue(
    new Response('bulletin', { headers: { 'content-encoding': 'gzip', 'content-length': '3' } }),
  );
  expect((await ask(FEED)).data).toBe('bulletin');
});

test('answers a preflight itself', async () => {
  const { status, headers } = await ask(FEED, { method: 'OPTIONS' });
  expect(status).toBe(204);
  expect(headers['access-control-allow-headers']).toContain('if-none-match');
  expect(upstream).not.toHaveBeenCalled();
});

test.each(['POST', 'PUT', 'DELETE'])('refuses %s', async (method) => {
  expect((await ask(FEED, { method })).status).toBe(405);
  expect(upstream).not.toHaveBeenCalled();
});

test.each([
  '/',
  '/other.test/a',
  '/www.tsunami.gov.other.test/a',
  '/www.tsunami.gov@other.test/a',
  '/www.tsunami.gov:8443/a',
])('refuses the path %s', async (path) => {
  expect((await ask(path)).status).toBe(403);
  expect(upstream).not.toHaveBeenCalled();
});

test.each([
  { origin: 'https://other.test' },
  { origin: 'http://localhost.other.test' },
  { origin: 'null' },
  { origin: undefined },
  { host: 'other.test' },
])('refuses a request with %p', async (headers) => {
  const reply = await ask(FEED, { headers });
  expect([reply.status, reply.headers['access-control-allow-origin']]).toEqual([403, undefined]);
  expect(upstream).not.toHaveBeenCalled();
});

test('follows redirects among the providers', async () => {
  upstream.mockResolvedValueOnce(redirectTo('/moved')).mockResolvedValueOnce(redirectTo('https://api.weather.gov/a'));
  expect((await ask(FEED)).data).toBe('bulletin');
  expect(urlsAsked().slice(1)).toEqual(['https://www.tsunami.gov/moved', 'https://api.weather.gov/a']);
});

test.each(['https://other.test/a', '//other.test/a', 'http://www.tsunami.gov/a'])(
  'refuses a redirect to %s',
  async (location) => {
    upstream.mockResolvedValueOnce(redirectTo(location));
    expect((await ask(FEED)).status).toBe(403);
    expect(upstream.mock.calls).toEqual([[expect.any(String), expect.objectContaining({ redirect: 'manual' })]]);
  },
);

test('gives up on a redirect loop', async () => {
  upstream.mockImplementation(async (url) => redirectTo(url));
  expect((await ask(FEED)).status).toBe(502);
});

test('drops the connection while a provider is unreachable, and keeps running', async () => {
  upstream.mockRejectedValueOnce(new TypeError('fetch failed'));
  await expect(ask(FEED)).rejects.toMatchObject({ code: 'ECONNRESET' });
  expect((await ask(FEED)).status).toBe(200);
});

test('stops asking the provider when the page gives up', async () => {
  const page = new AbortController();
  const providerSignal = new Promise((resolve) => {
    upstream.mockImplementation((_url, { signal }) => {
      signal?.addEventListener('abort', () => resolve(signal));
      page.abort();
      return new Promise(() => {});
    });
  });
  await expect(ask(FEED, { signal: page.signal })).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect(await providerSignal).toHaveProperty('aborted', true);
});
