import type { Bulletin } from '@lib/tsunami/bulletin';
import { isInformationProduct, isInternational, regionOf } from '@lib/tsunami/products';
import { coverageOf } from './coverage';
import type { Listing } from './listing';
import type { Reading, Readings } from './reading';

const UNREAD: Reading = { test: false, doubtful: true };
const FINAL_MESSAGE: Reading = { test: false, content: { kind: 'ended' } };

/** Another product's document is not used. One with another number or event may raise a level, and no more. */
function vetted(reading: Reading | undefined, listing: Listing): Reading | undefined {
  const {
    product = listing.product,
    eventId = listing.eventId,
    number = listing.number,
  } = reading?.listing ?? reading?.about ?? {};
  if (product !== listing.product) return undefined;
  if (reading?.test || (eventId === listing.eventId && number === listing.number)) return reading;
  return reading?.content?.kind === 'alert' ? { ...reading, doubtful: true } : undefined;
}

/** Fullest first: only the text lists a threat's places, and only the JSON ties sites to a regional level. */
const inOrder = (product: string, { cap, json, text }: Readings) =>
  (isInternational(regionOf(product)) ? [text, cap, json] : [json, cap, text]).filter((form) => form !== undefined);

/** The form that speaks for the bulletin. Any that has a level in force outweighs one that has none. */
function bestOf(product: string, readings: Readings, wasInForce = false): Reading {
  const region = regionOf(product);
  const ofKind = (kind: Bulletin['kind']) => inOrder(product, readings).filter(({ content }) => content?.kind === kind);
  const alerts = ofKind('alert');
  const decisive = alerts.find(({ doubtful }) => !doubtful) ?? alerts[0] ?? ofKind('ended')[0];
  if (decisive) return decisive;
  // On an alert's thread, a statement would silently end what is in force.
  if (!region || isInformationProduct(product)) return (!wasInForce && ofKind('information')[0]) || UNREAD;
  const { cap, text } = readings;
  return isInternational(region) && cap?.blank && (!text || text.blank) ? FINAL_MESSAGE : UNREAD;
}

/** Whether the forms read so far give the bulletin's whole coverage. */
export const isSettled = (product: string, readings: Readings): boolean =>
  inOrder(product, readings).some(({ test }) => test) || !bestOf(product, readings).doubtful;

/** One bulletin from whichever of its forms were read. `previous` is the thread's last that could be read. */
export function assembleBulletin(listing: Listing, readings: Readings, previous?: Bulletin): Bulletin | 'test' {
  const { product, number, issuedMs, folder } = listing;
  const [cap, json, text] = [readings.cap, readings.json, readings.text].map((reading) => vetted(reading, listing));
  const forms = inOrder(product, { cap, json, text });
  if (forms.some(({ test }) => test)) return 'test';

  const before = previous?.coasts ?? [];
  const coverage = coverageOf(bestOf(product, { cap, json, text }, before.length > 0), forms, before);
  const arrivals = new Map(text?.arrivals?.map(({ name, arrivalMs }) => [name, arrivalMs]));
  return {
    ...coverage,
    number,
    issuedMs,
    expiresMs: cap?.content?.expiresMs,
    url: `${folder}${product}.txt`,
    origin: cap?.content?.origin ?? json?.content?.origin ?? originByText(listing, text),
    sites: coverage.sites.map((site) => ({ ...site, arrivalMs: site.arrivalMs ?? arrivals.get(site.name) })),
    waves: forms.find(({ content }) => content?.waves?.length)?.content?.waves ?? [],
    statement: [text, cap, json].map((form) => form?.content?.statement).find(Boolean),
    text: text?.content?.text,
  };
}

/** A listing is more exact than the text, but one from the Atom feed has no depth, and only the time of issue. */
function originByText({ origin, issuedMs }: Listing, text?: Reading) {
  const stated = text?.content?.origin;
  return { ...stated, ...origin, timeMs: stated && origin.timeMs === issuedMs ? stated.timeMs : origin.timeMs };
}
