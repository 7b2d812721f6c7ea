import { DAY } from '@lib/util/time';
import type { StandInProvider, StandInReply } from './provider';
import { productsOf } from './usgsProducts';
import { sampleQuakes, type UsgsQuake } from './usgsSample';

export interface UsgsData {
  quakes: UsgsQuake[];
}

const QUERY_PARAMETERS = ['format', 'starttime', 'endtime', 'minmagnitude', 'eventtype', 'eventid'];
const SUMMARY_REACHES_DOWN_TO = 2.45;

const idsOf = ({ id, formerIds = [] }: UsgsQuake) => [...formerIds, id];

const featureOf = (quake: UsgsQuake) => ({
  type: 'Feature',
  id: quake.id,
  geometry: { type: 'Point', coordinates: [quake.lon, quake.lat, quake.depthKm ?? 10] },
  properties: {
    mag: quake.mag,
    place: quake.place ?? null,
    time: quake.timeMs,
    updated: quake.updatedMs ?? quake.timeMs,
    url: `https://earthquake.usgs.gov/earthquakes/eventpage/${quake.id}`,
    alert: quake.pager ?? null,
    mmi: quake.shakeMap?.peak ?? null,
    felt: quake.felt ?? null,
    types: `,${Object.keys(productsOf(quake)).join(',')},`,
    status: 'reviewed',
    tsunami: quake.tsunami ? 1 : 0,
    ids: `,${idsOf(quake).join(',')},`,
    type: quake.type ?? 'earthquake',
  },
});

function collectionOf(quakes: UsgsQuake[], now: number): StandInReply {
  const features = quakes.sort((a, b) => b.timeMs - a.timeMs).map(featureOf);
  return { body: JSON.stringify({ type: 'FeatureCollection', metadata: { generated: now }, features }) };
}

const NOT_FOUND: StandInReply = { status: 404, body: 'Error 404: Not Found' };

function detailOf(quake: UsgsQuake) {
  const feature = featureOf(quake);
  const products = Object.entries(productsOf(quake)).map(([type, files]) => {
    const folder = `https://earthquake.usgs.gov/product/${type}/${quake.id}/us/${feature.properties.updated}`;
    const links = Object.keys(files).map((name) => [name, { url: `${folder}/${name}` }]);
    return [type, [{ type, status: 'UPDATE', contents: links.length > 0 ? Object.fromEntries(links) : [] }]];
  });
  return { ...feature, properties: { ...feature.properties, products: Object.fromEntries(products) } };
}

/** A quake's detail, or one of the files that it links. */
function documentAt(path: string, quakes: UsgsQuake[]): StandInReply {
  const [, type = '', productId, name = ''] = /^\/product\/(\w+)\/([^/]+)\/us\/\d+\/(.+)$/.exec(path) ?? [];
  const id = productId ?? /\/detail\/([^/]+)\.geojson$/.exec(path)?.[1] ?? '';
  const quake = quakes.find((candidate) => idsOf(candidate).includes(id));
  const content = quake && (productId ? productsOf(quake)[type]?.[name]?.() : detailOf(quake));
  return content ? { body: JSON.stringify(content) } : NOT_FOUND;
}

export const usgsProvider: StandInProvider<UsgsData> = {
  hosts: ['earthquake.usgs.gov'],
  sample: (now) => ({ quakes: sampleQuakes(now) }),
  quiet: () => ({ quakes: [] }),
  answer({ quakes }, { url, now }) {
    const past = quakes.filter(({ timeMs }) => timeMs <= now);
    const since = (startMs: number, minMagnitude: number) =>
      past.filter(({ timeMs, mag }) => timeMs >= startMs && (mag === null || mag >= minMagnitude));
    if (url.pathname.endsWith('/summary/2.5_day.geojson')) {
      return collectionOf(since(now - DAY, SUMMARY_REACHES_DOWN_TO), now);
    }
    if (url.pathname !== '/fdsnws/event/1/query') return documentAt(url.pathname, past);

    const query = Object.fromEntries(url.searchParams);
    if (query.format !== 'geojson' || Object.keys(query).some((name) => !QUERY_PARAMETERS.includes(name))) {
      return { status: 400, body: 'Error 400: Bad Request' };
    }
    const { eventid, eventtype, starttime, endtime, minmagnitude = '-5' } = query;
    if (eventid) {
      const quake = past.find((candidate) => idsOf(candidate).includes(eventid));
      return quake ? { body: JSON.stringify(featureOf(quake)) } : NOT_FOUND;
    }
    const matches = since(starttime ? Date.parse(starttime) : now - 30 * DAY, Number(minmagnitude))
      .filter(({ timeMs }) => !endtime || timeMs <= Date.parse(endtime))
      .filter(({ type = 'earthquake' }) => !eventtype || type === eventtype);
    return collectionOf(matches, now);
  },
};
