import { coastsOf } from '@lib/catalog/myCoasts';
import { placesOf } from '@lib/geo/place';
import { MINUTE } from '@lib/util/time';
import { createDevice } from '../../../support/device';
import { NOON } from '../../../support/events';

const place = (name, lat, lon) => ({ name, lat, lon });
export const HONOLULU = place('Honolulu', 21.31, -157.86);
export const KAILUA = place('Kailua', 21.4, -157.74);
export const HILO = place('Hilo', 19.72, -155.09);
export const HAGATNA = place('Hagatna', 13.48, 144.75);
export const KUSHIRO = place('Kushiro', 42.98, 144.38);
export const CRESCENT_CITY = place('Crescent City', 41.76, -124.2);
export const EUREKA = place('Eureka', 40.8, -124.16);
export const SHELTER_COVE = place('Shelter Cove', 40.03, -124.07);
export const SAN_DIEGO = place('San Diego', 32.72, -117.16);
export const DENVER = place('Denver', 39.74, -104.99);

const QUAKE = { lat: 52.2, lon: 160, timeMs: NOON, location: 'KAMCHATKA', magnitude: 8.7, depthKm: 30 };
const CAPE_MENDOCINO = place('Cape Mendocino, California', 40.44, -124.41);

/** Humboldt County has a shore on both of the mainland's stretches. */
export const COASTS = {
  hawaii: {
    product: 'WEHW40',
    coast: 'Hawaii',
    zones: ['HIZ033 Honolulu Metro', 'HIZ053 Big Island East'],
    counties: ['15003 Honolulu, HI', '15001 Hawaii, HI'],
  },
  guam: { product: 'WEGM40', coast: 'Guam', zones: ['GUZ001 Guam'], counties: ['66010 Guam, GU'] },
  north: {
    product: 'WEAK51',
    coast: [CAPE_MENDOCINO, place('The Oregon/Cal. Border', 42, -124.21)],
    zones: ['CAZ101 Coastal Del Norte', 'CAZ103 Northern Humboldt Coast'],
    counties: ['06015 Del Norte, CA', '06023 Humboldt, CA'],
    headline: 'FOR THE COAST FROM CAPE MENDOCINO CALIFORNIA TO THE OREGON/CAL. BORDER',
  },
  south: {
    product: 'WEAK51',
    coast: [place('The Cal./Mexico Border', 32.53, -117.12), CAPE_MENDOCINO],
    zones: ['CAZ043 San Diego County Coast', 'CAZ104 Southwestern Humboldt'],
    counties: ['06073 San Diego, CA', '06023 Humboldt, CA'],
    headline:
      'FOR THE COAST FROM THE CAL./MEXICO BORDER TO CAPE MENDOCINO CALIFORNIA, WHICH IS LOCATED 30 MILES SW OF EUREKA',
  },
};

const SIGNIFICANCE = { Warning: 'W', Advisory: 'Y', Watch: 'A' };

export function relayOf(name, level, sentMs, more = {}) {
  const { product, zones, counties, headline } = COASTS[name];
  const vtec = `${product === 'WEAK51' ? 'PAAQ' : 'PHEB'}.TS.${SIGNIFICANCE[level]}.0001`;
  return { event: `Tsunami ${level}`, severity: 'Extreme', vtec, zones, counties, headline, sentMs, ...more };
}

/** From levels by coast: `{ north: 'Warning', south: 'Cancellation' }`. */
export const under = (levels) => ({
  segments: Object.entries(levels).map(([name, level]) => {
    const { coast, zones } = COASTS[name];
    return { level, coast, zones: zones.map((zone) => zone.slice(0, 6)).join('-') };
  }),
});

/** The real feeds and monitor, on centers and a weather service that publish what a test tells them to. */
export async function createCoastUser(manualLocation, settings = {}) {
  const device = createDevice({ content: 'quiet' });
  const { world, scheduler } = device;
  const enabledSources = ['ptwc', 'ntwc', 'nws'];
  await device.monitor.changeSettings({ alertsOn: true, manualLocation, enabledSources, ...settings });
  const tsunamis = () => device.hazards.catalog.groups.tsunami?.ranked ?? [];
  const places = () => placesOf(device.monitor.settings.get());
  return {
    device,
    world,
    tsunamis,
    places,
    /** Lets time pass, and then issues a product's next bulletin. */
    issue(product, content, afterMs = 30 * MINUTE) {
      const { bulletins } = world.data.tsunami;
      const number = bulletins.filter((earlier) => earlier.product === product).length + 1;
      const eventId = product === 'WEAK51' ? 'u1kamc' : '26900009';
      bulletins.push({ eventId, product, number, issuedMs: (device.now += afterMs), quake: QUAKE, ...content });
      return bulletins.at(-1);
    },
    /** Gives the alerts that were raised. */
    async refresh(afterMs = 2 * MINUTE) {
      device.now += afterMs;
      await Promise.all(enabledSources.map((id) => device.monitor.refreshSource(id, 'manual')));
      return scheduler.shown.splice(0);
    },
    async moveTo(point) {
      await device.monitor.changeSettings({ manualLocation: point });
      return scheduler.shown.splice(0);
    },
    statusAt: ({ name }) => coastsOf(tsunamis(), places()).find((coast) => coast.place.name === name)?.status,
  };
}
