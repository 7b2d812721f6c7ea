import { shareAnId } from '@lib/events/identity';
import { countryByCode, countryByName } from '@lib/geo/countries';
import { distanceKm } from '@lib/geo/distance';
import type { HazardEvent, HazardType } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import { memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { DAY } from '@lib/util/time';
import { findEvent, type Catalog } from './catalog';

type Events = readonly HazardEvent[];

/** Storm names are used again in other oceans. */
const STORM_REACH_KM = 3000;
/** How long after an event's last activity a report that does not name it can still be taken to be about it. */
const AFTERMATH_MS = 30 * DAY;
/** Smaller quakes seldom bring a relief report, and a large one has dozens of them in its wake. */
const DAMAGING_MAGNITUDE = 5.5;
/** A whole country's floods, drought or fires take in each local one. */
const WIDESPREAD: readonly HazardType[] = ['flood', 'drought', 'wildfire'];
const STORM_WORDS = ['typhoon', 'hurricane', 'cyclone', 'storm', 'depression', 'tc'];
const OTHER_TIMES = /\b((months?|years?) (on|after|later|since)|anniversary|final report|lessons|preparedness|risk)\b/i;

/** Hotspots and weather warnings are never a report's subject. */
const disastersIn = memoizeWeak(({ groups }: Catalog) =>
  Object.values(groups).flatMap(({ ranked }) => ranked.filter(({ stackName }) => !stackName)),
);

const theOnly = (events: Events) => (events.length === 1 ? events[0] : undefined);

const mentions = (text: string, name: string) => ` ${foldText(text)} `.includes(` ${foldText(name)} `);

const sharesCountry = ({ countries = [] }: NewsItem, { footprint, country = '' }: HazardEvent) =>
  shareAnId(countries, footprint?.countries ?? [countryByName(country)?.code ?? '']);

/** A relief disaster's id ends in its whole GLIDE number. */
const hasGlide = (event: HazardEvent, glide: string) => event.ids.some((id) => id.endsWith(`:${glide}`));

function byGlide(report: NewsItem, events: Events) {
  const citing = (matches: (event: HazardEvent, glide: string) => boolean) =>
    theOnly(events.filter((event) => report.glides?.some((glide) => matches(event, glide))));
  return (
    citing(hasGlide) ??
    citing(
      (event, glide) => hasGlide(event, glide) || (glide.startsWith(`${event.glide}-`) && sharesCountry(report, event)),
    )
  );
}

/** "Typhoon Kalmaegi", or after its local name "Typhoon Tino (Kalmaegi)". */
function byStormName(report: NewsItem, events: Events) {
  const { title, titleHazard, countries = [] } = report;
  const isNamed = (name: string) =>
    STORM_WORDS.some((word) => mentions(title, `${word} ${name}`)) ||
    (titleHazard === 'storm' && title.toLowerCase().includes(`(${name.toLowerCase()})`));
  const centres = countries.flatMap((code) => countryByCode(code) ?? []);
  const isNear = (storm: HazardEvent) =>
    sharesCountry(report, storm) || centres.some((centre) => distanceKm(centre, storm) <= STORM_REACH_KM);
  const storms = events.filter((event) => event.stormName && isNamed(event.stormName) && isNear(event));
  return theOnly(storms.filter(({ placement }) => placement === 'point')) ?? theOnly(storms);
}

function byCountryAndHazard(report: NewsItem, events: Events) {
  const { title, body, titleHazard: type, countries, glides = [], publishedAt } = report;
  // A storm goes by its name, "other" is many hazards, and a GLIDE number that matched nothing is another disaster's.
  if (!type || type === 'storm' || type === 'other' || glides.length > 0) return undefined;
  if (countries?.length !== 1 || OTHER_TIMES.test(title)) return undefined;
  const candidates = events.filter(
    (event) =>
      event.type === type &&
      (event.magnitude ?? Infinity) >= DAMAGING_MAGNITUDE &&
      (event.ongoing || Date.parse(publishedAt) - event.activeMs <= AFTERMATH_MS) &&
      sharesCountry(report, event),
  );
  const nationwide = candidates.filter(({ placement }) => placement === 'country' && WIDESPREAD.includes(type));
  const event = theOnly(nationwide) ?? theOnly(candidates);
  if (!event || event.glide || type === 'drought') return event;
  // A local event that nobody has declared a disaster must be named, as the report may be of one that no feed lists.
  const names = [event.region, /^(.+) Volcano\b/.exec(event.title)?.[1]];
  return names.some((name) => name && mentions(`${title} ${body}`, name)) ? event : undefined;
}

/** A title that gives years is about what was going on in one of them. */
function fitsInTime({ title, publishedAt }: NewsItem) {
  const publishedMs = Date.parse(publishedAt);
  const years = title.match(/\b(19|20)\d\d\b/g)?.map(Number);
  return ({ startedMs }: HazardEvent) =>
    startedMs <= publishedMs && (!years || years.some((year) => year >= new Date(startedMs).getUTCFullYear()));
}

/** The event that an item is about. No link is better than a wrong one, so a report that fits two events has none. */
export function eventOfNews(catalog: Catalog, item: NewsItem): HazardEvent | undefined {
  if (item.eventId) return findEvent(catalog, { ids: [item.eventId], type: item.hazard });
  if (item.kind !== 'report') return undefined;
  const events = disastersIn(catalog).filter(fitsInTime(item));
  return byGlide(item, events) ?? byStormName(item, events) ?? byCountryAndHazard(item, events);
}
