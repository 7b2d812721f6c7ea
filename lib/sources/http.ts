import axios, { isAxiosError, type AxiosAdapter, type AxiosResponse, type ResponseType } from 'axios';
import { MINUTE, SECOND } from '@lib/util/time';
import { SourceFailure } from './failure';

export const MAX_REPLY_BYTES = 50_000_000;

export interface RequestOptions {
  signal: AbortSignal;
  params?: Record<string, string | number | readonly string[]>;
  headers?: Record<string, string>;
  /** Statuses beyond 2xx that are answers and not failures, such as 304 or 404. */
  accept?: readonly number[];
  /**
   * Hears how many more bytes have arrived. Android and Node count them as sent. iOS and browsers count them unzipped,
   * so there a compressed reply seems faster than it is, and is never cut off sooner.
   */
  onBytes?: (count: number) => void;
}

/** One moment, by the server's clock and by the device's. */
export interface ReplyTime {
  servedMs: number;
  deviceMs: number;
}

export interface Reply<Body> {
  status: number;
  body: Body;
  header(name: string): string | undefined;
  /** Left out where the reply does not tell the server's present time. */
  time?: ReplyTime;
}

/** Every method rejects with a `SourceFailure`. */
export interface HttpClient {
  text(url: string, options: RequestOptions): Promise<Reply<string>>;
  bytes(url: string, options: RequestOptions): Promise<Reply<Uint8Array>>;
  head(url: string, options: RequestOptions): Promise<Reply<unknown>>;
}

interface ClientOptions {
  /** The device's own clock, uncorrected. */
  now: () => number;
  /** Asks `origin/HOST/PATH` in place of `https://HOST/PATH`. */
  origin?: string;
  /** Left out in a browser, which sets its own. */
  userAgent?: string;
  /** Given, text is fetched as a blob and read with this. */
  readBlob?: (blob: Blob) => Promise<string>;
  transport?: AxiosAdapter;
}

const BRIEFLY_CACHED_MS = 2 * MINUTE;

/** The phone's HTTP cache gives a reply back with its first `Date`, and adds no `Age`. */
function mayBeLongCached({ headers, config }: AxiosResponse): boolean {
  if (config.headers.has('If-None-Match')) return false;
  const maxAge = /max-age=(\d+)/.exec(String(headers['cache-control']))?.[1];
  return maxAge ? Number(maxAge) * SECOND > BRIEFLY_CACHED_MS : Boolean(headers.expires ?? headers['last-modified']);
}

function timeOf(response: AxiosResponse, sentMs: number, receivedMs: number): ReplyTime | undefined {
  const servedMs = Date.parse(response.headers.date) + (Number(response.headers.age) || 0) * SECOND;
  if (!Number.isFinite(servedMs) || mayBeLongCached(response)) return undefined;
  // It was dated at some point of the request, which lasts long if the app is suspended meanwhile.
  return { servedMs, deviceMs: Math.min(Math.max(servedMs, sentMs), receivedMs) };
}

function refusalOf({ status, headers }: AxiosResponse, now: number): SourceFailure {
  const retryAfter = String(headers['retry-after'] ?? '').trim();
  const servedMs = Date.parse(headers.date) || now;
  const waitMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND : Date.parse(retryAfter) - servedMs;
  const kind = status === 429 ? 'busy' : status >= 500 ? 'down' : 'refused';
  return new SourceFailure(kind, { status, retryAfterMs: waitMs > 0 ? waitMs : undefined });
}

export function createHttpClient({ now, origin, userAgent, readBlob, transport }: ClientOptions): HttpClient {
  const client = axios.create({
    ...(transport && { adapter: transport }),
    headers: userAgent ? { 'User-Agent': userAgent } : {},
    maxContentLength: MAX_REPLY_BYTES,
    validateStatus: null,
    // A cookie would be an identifier, and phones send them unless told not to.
    withCredentials: false,
  });

  async function request<Body>(
    method: string,
    responseType: ResponseType,
    url: string,
    options: RequestOptions,
  ): Promise<Reply<Body>> {
    // `maxContentLength` holds only in Node; phones and browsers are stopped by their progress reports.
    const oversized = new AbortController();
    const sentMs = now();
    let counted = 0;
    const response = await client
      .request<Body>({
        method,
        responseType,
        url: origin ? `${origin.replace(/\/+$/, '')}/${url.slice('https://'.length)}` : url,
        params: options.params,
        headers: options.headers,
        signal: AbortSignal.any([options.signal, oversized.signal]),
        onDownloadProgress: ({ event, total = 0 }) => {
          // The count that axios offers stops at `total`, which unzipped bytes pass long before the end.
          const loaded: number = event.loaded;
          if (method === 'GET' && Math.max(loaded, total) > MAX_REPLY_BYTES) oversized.abort();
          options.onBytes?.(Math.max(0, loaded - counted));
          counted = loaded;
        },
      })
      .catch((cause: unknown) => {
        const tooLarge =
          oversized.signal.aborted || (isAxiosError(cause) && cause.message.includes('maxContentLength'));
        throw new SourceFailure(tooLarge ? 'oversized' : options.signal.aborted ? 'timeout' : 'unreachable', { cause });
      });
    const { status, data, headers } = response;
    if (status >= 300 && !options.accept?.includes(status)) throw refusalOf(response, now());
    const time = timeOf(response, sentMs, now());
    return { status, body: data, time, header: (name) => headers[name.toLowerCase()]?.toString() };
  }

  return {
    async text(url, options) {
      if (!readBlob) return request('GET', 'text', url, options);
      const reply = await request<Blob>('GET', 'blob', url, options);
      return { ...reply, body: await readBlob(reply.body) };
    },
    head: (url, options) => request('HEAD', 'text', url, options),
    async bytes(url, options) {
      const reply = await request<ArrayBuffer>('GET', 'arraybuffer', url, options);
      return { ...reply, body: new Uint8Array(reply.body) };
    },
  };
}

export interface HttpListener {
  onBytes(count: number): void;
  onReply(reply: Reply<unknown>): void;
}

/** The same client, with `listener` told of all that it receives. */
export function withListener(http: HttpClient, listener: Partial<HttpListener>): HttpClient {
  async function send<Body>(request: (options: RequestOptions) => Promise<Reply<Body>>, options: RequestOptions) {
    const onBytes = (count: number) => [options, listener].forEach((each) => each.onBytes?.(count));
    const reply = await request({ ...options, onBytes });
    listener.onReply?.(reply);
    return reply;
  }
  return {
    text: (url, options) => send((heard) => http.text(url, heard), options),
    bytes: (url, options) => send((heard) => http.bytes(url, heard), options),
    head: (url, options) => send((heard) => http.head(url, heard), options),
  };
}

/**
 * Headers for a file that changes in place. Given only its `Last-Modified`, a phone's HTTP cache reuses a file for a
 * tenth of its age, so after five quiet days a new tsunami bulletin would go unseen for twelve hours. React Native
 * skips that cache on both platforms for a conditional request, and this condition never matches.
 */
export const UNCACHED = { 'If-None-Match': '"none"' };
