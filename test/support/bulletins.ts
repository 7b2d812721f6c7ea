import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import { reportsOfThreads } from '@lib/tsunami/event';
import { MINUTE } from '@lib/util/time';
import { catalogOf, NOON, report } from './events';

export const ORIGIN = { lat: 52.2, lon: 160, timeMs: NOON, place: 'Kamchatka, Russia', magnitude: 8.7 };

export const hawaii = (level) => ({ coasts: [{ level, stretch: { name: 'Hawaii', zones: [] } }] });
export const threat = (band, ...places) => ({ coasts: [{ level: 'threat', band, places }] });

/** A thread of bulletins an hour apart, the first ten minutes after its origin. */
export function thread(
  product,
  contents,
  { eventId = 'e1', origin = ORIGIN, lapsed = false, firstMs = origin.timeMs + 10 * MINUTE } = {},
) {
  const center = REGIONS[regionOf(product)]?.center ?? 'ptwc';
  const bulletins = contents.map((content, index) => ({
    number: index + 1,
    issuedMs: firstMs + index * 60 * MINUTE,
    url: `https://www.tsunami.gov/${product}/${index + 1}`,
    kind: 'alert',
    origin,
    coasts: [],
    cancelled: [],
    sites: [],
    waves: [],
    ...content,
  }));
  return { id: `${center}/${eventId}/${product}`, center, eventId, product, bulletins, lapsed };
}

/** The weather service's copy of an alert for Honolulu County. */
export function relay(level, { state = 'inForce', at = NOON + 11 * MINUTE } = {}) {
  const area = { region: 'hawaii', zones: ['HIZ033'], counties: ['15003'], name: 'Honolulu County, Hawaii' };
  const relays = [{ ...area, source: 'nws', level, state, arrivals: [], issuedMs: at, url: 'https://example.org' }];
  const messages = { threads: [], relays };
  return report(`nws:${level}`, { type: 'tsunami', lat: 21.4, lon: -158, region: 'Hawaii', at, messages });
}

/** From any mix of threads and reports. */
export function catalogWith(...parts) {
  const ofCenter = (center) => reportsOfThreads(parts.filter((part) => part.center === center));
  return catalogOf([...ofCenter('ptwc'), ...ofCenter('ntwc'), ...parts.filter((part) => !part.center)]);
}
