import { DAY } from '@lib/util/time';
import type { StandInProvider, StandInReply } from './provider';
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
    if (url.pathname !== '/fdsnws/event/1/query') return { status: 404, body: 'Not Found' };

    const query = Object.fromEntries(url.searchParams);
    if (query.format !== 'geojson' || Object.keys(query).some((name) => !QUERY_PARAMETERS.includes(name))) {
      return { status: 400, body: 'Error 400: Bad Request' };
    }
    const { eventid, eventtype, starttime, endtime, minmagnitude = '-5' } = query;
    if (eventid) {
      const quake = past.find((candidate) => idsOf(candidate).includes(eventid));
      return quake ? { body: JSON.stringify(featureOf(quake)) } : { status: 404, body: 'Error 404: Not Found' };
    }
    const matches = since(starttime ? Date.parse(starttime) : now - 30 * DAY, Number(minmagnitude))
      .filter(({ timeMs }) => !endtime || timeMs <= Date.parse(endtime))
      .filter(({ type = 'earthquake' }) => !eventtype || type === eventtype);
    return collectionOf(matches, now);
  },
};
