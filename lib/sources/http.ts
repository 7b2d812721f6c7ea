import axios, { isAxiosError, type AxiosAdapter, type AxiosResponse, type ResponseType } from 'axios';
import { SECOND } from '@lib/util/time';
import { SourceFailure } from './failure';

export const MAX_REPLY_BYTES = 50_000_000;

export interface RequestOptions {
  signal: AbortSignal;
  params?: Record<string, string | number | readonly string[]>;
  headers?: Record<string, string>;
  /** Statuses beyond 2xx that are answers and not failures, such as 304 or 404. */
  accept?: readonly number[];
  onBytes?: () => void;
}

export interface Reply<Body> {
  status: number;
  body: Body;
  header(name: string): string | undefined;
}

/** Every method rejects with a `SourceFailure`. */
export interface HttpClient {
  text(url: string, options: RequestOptions): Promise<Reply<string>>;
  bytes(url: string, options: RequestOptions): Promise<Reply<Uint8Array>>;
  head(url: string, options: RequestOptions): Promise<Reply<unknown>>;
}

interface ClientOptions {
  now: () => number;
  /** Asks `origin/HOST/PATH` in place of `https://HOST/PATH`. */
  origin?: string;
  /** Left out in a browser, which sets its own. */
  userAgent?: string;
  /** Given, text is fetched as a blob and read with this. */
  readBlob?: (blob: Blob) => Promise<string>;
  transport?: AxiosAdapter;
}

function refusalOf({ status, headers }: AxiosResponse, now: number): SourceFailure {
  const retryAfter = String(headers['retry-after'] ?? '').trim();
  const waitMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND : Date.parse(retryAfter) - now;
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
    const response = await client
      .request<Body>({
        method,
        responseType,
        url: origin ? `${origin.replace(/\/+$/, '')}/${url.slice('https://'.length)}` : url,
        params: options.params,
        headers: options.headers,
        signal: AbortSignal.any([options.signal, oversized.signal]),
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (method === 'GET' && Math.max(loaded, total) > MAX_REPLY_BYTES) oversized.abort();
          options.onBytes?.();
        },
      })
      .catch((cause: unknown) => {
        const tooLarge =
          oversized.signal.aborted || (isAxiosError(cause) && cause.message.includes('maxContentLength'));
        throw new SourceFailure(tooLarge ? 'oversized' : options.signal.aborted ? 'timeout' : 'unreachable', { cause });
      });
    const { status, data, headers } = response;
    if (status >= 300 && !options.accept?.includes(status)) throw refusalOf(response, now());
    // Another origin's clock says nothing about the provider's, and must not overrule a clock that was set to match it.
    if (origin) delete headers.date;
    return { status, body: data, header: (name) => headers[name.toLowerCase()]?.toString() };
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

/**
 * Headers for a file that changes in place. Given only its `Last-Modified`, a phone's HTTP cache reuses a file for a
 * tenth of its age, so after five quiet days a new tsunami bulletin would go unseen for twelve hours. React Native
 * skips that cache on both platforms for a conditional request, and this condition never matches.
 */
export const UNCACHED = { 'If-None-Match': '"none"' };
