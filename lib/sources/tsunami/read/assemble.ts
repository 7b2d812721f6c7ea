import type { AlertedCoast, Bulletin } from '@lib/model/bulletin';
import { highest, rankOf } from '@lib/model/tsunamiLevels';
import { isInformationProduct, isInternational, regionOf } from '@lib/model/tsunamiProducts';
import { areasNamed } from '@lib/tsunami/coast/placeNames';
import { commaJoined } from '@lib/util/text';
import type { Listing, Reading, Readings } from './reading';

type Coverage = Pick<Bulletin, 'kind' | 'coasts' | 'cancelled' | 'sites'>;

const zonesOf = ({ stretch }: AlertedCoast) => stretch?.zones ?? [];
const limitKm = ({ withinKm }: AlertedCoast) => withinKm ?? Infinity;

/** What is left of a coast once those that hold it at the same level or higher are taken away. */
function beyond(coast: AlertedCoast, held: readonly AlertedCoast[]): AlertedCoast[] {
  const peers = held.filter((other) => rankOf(other) >= rankOf(coast) && limitKm(other) >= limitKm(coast));
  if (coast.places?.length) {
    const named = new Set(peers.flatMap(({ places = [] }) => places));
    const places = coast.places.filter((place) => !named.has(place));
    return places.length > 0 ? [{ ...coast, places }] : [];
  }
  const zones = new Set(peers.flatMap(zonesOf));
  const isHeld =
    zonesOf(coast).length > 0
      ? zonesOf(coast).every((zone) => zones.has(zone))
      : peers.some(({ stretch }) => stretch?.name === coast.stretch?.name);
  return isHeld ? [] : [coast];
}

/** A fragment can begin or end inside a name, so beside a whole list only a known place that it lacks counts. */
function unlisted(places: readonly string[], held: readonly AlertedCoast[]): string[] {
  const listed = held.flatMap((coast) => coast.places ?? []);
  const isNew = (area: string) => !listed.some((name) => areasNamed(name).includes(area));
  return places.filter((place) => !listed.some((name) => name.includes(place)) && areasNamed(place).some(isNew));
}

/** Forms word the same coast differently, so without zones on both sides only their levels can be compared. */
function missedBy(held: readonly AlertedCoast[], coast: AlertedCoast, isWholeList: boolean): AlertedCoast[] {
  const places = isWholeList ? unlisted(coast.places ?? [], held) : coast.places;
  if (places?.length) return beyond({ ...coast, places }, held);
  const canCompareZones = [coast, ...held].every((each) => zonesOf(each).length > 0);
  const hasLevel = held.some(({ level, band }) => level === coast.level && (!coast.band || band === coast.band));
  return !canCompareZones && hasLevel ? [] : beyond(coast, held);
}

const endsOf = ({ stretch }: AlertedCoast) => stretch?.name.split(' to ') ?? [];

/** Often only the text says what a stretch includes. It divides the coast by state, so one end in common will do. */
function withParts(coast: AlertedCoast, worded: readonly AlertedCoast[]): AlertedCoast {
  const same = worded.filter(
    (other) => other.level === coast.level && endsOf(other).some((end, side) => end === endsOf(coast)[side]),
  );
  const parts = commaJoined(...same.map(({ stretch }) => stretch?.parts));
  return coast.stretch && parts ? { ...coast, stretch: { ...coast.stretch, parts } } : coast;
}

/** A place that was in the lowest band may now be in a higher one whose list is unread, so it is given no height. */
const carriedOver = (coast: AlertedCoast, read: readonly AlertedCoast[]) =>
  coast.band === '0.3-1' && read.some((other) => other.partial && rankOf(other) > rankOf(coast))
    ? { ...coast, band: undefined }
    : coast;

/** Added places join the list that has their forecast. The coasts that were read keep their positions. */
function joined(read: readonly AlertedCoast[], added: readonly AlertedCoast[]): AlertedCoast[] {
  const coasts = read.map((coast) => ({ ...coast, partial: true }));
  for (const coast of added) {
    const list = coasts.find(
      ({ places, band, withinKm }) => places && band === coast.band && withinKm === coast.withinKm,
    );
    if (list?.places && coast.places) list.places = [...list.places, ...coast.places].sort();
    else coasts.push({ ...coast, partial: true });
  }
  return coasts;
}

/**
 * What is in force by the best form, with whatever another form adds. When the best is in doubt, or the forms disagree,
 * the coasts in force before stay at no less than their level.
 */
export function coverageOf(best: Reading, forms: readonly Reading[], before: readonly AlertedCoast[]): Coverage {
  const { kind = 'unread', coasts: read = [], cancelled = [], sites = [] } = best.content ?? {};
  if (kind !== 'alert') return { kind, coasts: [], cancelled, sites };

  const worded = forms.flatMap(({ content }) => content?.coasts ?? []);
  const coasts = read.map((coast) => withParts(coast, worded));
  const isWholeList = !best.doubtful && best.content?.text !== undefined;
  for (const { content } of forms)
    coasts.push(...(content?.coasts ?? []).flatMap((coast) => missedBy(coasts, coast, isWholeList)));
  if (!best.doubtful && coasts.length === read.length) {
    // CAP has no sites. With a single coast, another form's can only be on it.
    const table = forms.find(({ content }) => content?.coasts?.length === 1 && content.sites?.length)?.content?.sites;
    return { kind, coasts, cancelled, sites: sites.length === 0 && coasts.length === 1 ? (table ?? []) : sites };
  }

  coasts.push(...before.flatMap((coast) => beyond(carriedOver(coast, coasts), coasts)));
  // The nearest site decides a place's level, so none stays that could speak for an added coast.
  const floor = rankOf(highest(coasts.slice(read.length)));
  const sure = sites.filter(({ coast }) => coast !== undefined && rankOf(coasts[coast]) >= floor);
  return { kind, coasts: joined(coasts.slice(0, read.length), coasts.slice(read.length)), cancelled: [], sites: sure };
}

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
  return isInternational(region) && cap?.blank && !text ? FINAL_MESSAGE : UNREAD;
}

/** Whether the forms read so far give the bulletin's whole coverage. */
export const isComplete = (product: string, readings: Readings): boolean =>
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
  const contents = [text, cap, json].flatMap((form) => form?.content ?? []);
  const agreeing = contents.filter(({ kind }) => kind === coverage.kind && kind !== 'information');
  return {
    ...coverage,
    number,
    issuedMs,
    expiresMs: cap?.content?.expiresMs,
    url: `${folder}${product}.txt`,
    origin: cap?.content?.origin ?? json?.content?.origin ?? originByText(listing, text),
    sites: coverage.sites.map((site) => ({ ...site, arrivalMs: site.arrivalMs ?? arrivals.get(site.name) })),
    waves: forms.find(({ content }) => content?.waves?.length)?.content?.waves ?? [],
    statement: contents.find(({ statement }) => statement)?.statement,
    instruction: agreeing.find(({ instruction }) => instruction)?.instruction,
    earliestArrivalMs: coverage.kind === 'alert' ? text?.content?.earliestArrivalMs : undefined,
    belowThreat: contents.find(({ belowThreat }) => belowThreat?.length)?.belowThreat,
    text: text?.content?.text,
  };
}

/** A listing is more exact than the text, but one from the Atom feed has no depth, and only the time of issue. */
function originByText({ origin, issuedMs }: Listing, text?: Reading) {
  const stated = text?.content?.origin;
  return { ...stated, ...origin, timeMs: stated && origin.timeMs === issuedMs ? stated.timeMs : origin.timeMs };
}
