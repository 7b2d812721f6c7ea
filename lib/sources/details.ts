import * as v from 'valibot';
import type { EventDetails } from '@lib/model/details';
import type { HazardEvent } from '@lib/model/event';
import { FALLBACK_LIMIT, POLL_LIMIT, startDeadline } from './deadline';
import { SourceFailure } from './failure';
import type { HttpClient } from './http';

/** Resolves to a reply's text, or to nothing where the provider answers that it has no content. */
export type Get = (url: string) => Promise<string | undefined>;

/** One part of an event's details that its provider offers. */
export type Detail = {
  [Part in keyof EventDetails]-?: {
    report: HazardEvent;
    part: Part;
    /** It is downloaded again only when this changes. */
    revision: string;
    wifiOnly?: boolean;
    /** On mobile data, the shortest time from one revision's download to the next. */
    mobileIntervalMs?: number;
    /** Resolves to nothing if this revision has none. Throws when a reply cannot be had or read. */
    download(get: Get): Promise<EventDetails[Part]>;
  };
}[keyof EventDetails];

/** What a provider has on its events beyond its lists. */
export interface DetailOffer<Cache> {
  /** What alerts need, the most urgent first. It is the same for every user, so the requests reveal no place. */
  worldwide(cache: Cache, now: number): Detail[];
  /** Everything on the event with any of these source ids. */
  about(cache: Cache, sourceIds: readonly string[]): Detail[];
}

/** A link in a reply is followed only to the provider itself. */
export const linkTo = (origin: `https://${string}`) => v.pipe(v.string(), v.startsWith(`${origin}/`));

/** The largest real ones are about 1 MB. */
const MOST_BYTES = 5_000_000;

/** Requests under one limit of time and size, each made once. `onStalled` hears when nothing is arriving. */
export function startDownloads(http: HttpClient, onStalled: () => void = () => undefined) {
  const requests = new AbortController();
  const deadlines = [startDeadline(POLL_LIMIT, () => requests.abort()), startDeadline(FALLBACK_LIMIT, onStalled)];
  const replies = new Map<string, ReturnType<Get>>();
  let bytes = 0;

  function onBytes(count: number) {
    for (const deadline of deadlines) deadline.onBytes(count);
    if ((bytes += count) > MOST_BYTES) requests.abort();
  }

  async function request(url: string) {
    const { status, body } = await http.text(url, { signal: requests.signal, onBytes });
    if (status === 204) return undefined;
    if (body.length > MOST_BYTES) throw new SourceFailure('oversized');
    return body;
  }

  const get: Get = (url) => replies.get(url) ?? replies.set(url, request(url)).get(url)!;
  return { get, end: () => deadlines.forEach(({ cancel }) => cancel()) };
}
