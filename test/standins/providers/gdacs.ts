import { exportOf, impactFieldsOf, shapesOf } from './gdacsDetails';
import { sampleAlerts, type GdacsAlert } from './gdacsSample';
import type { StandInProvider, StandInReply } from './provider';

export interface GdacsData {
  alerts: GdacsAlert[];
}

const PAGE_SIZE = 100;
const NO_MATCH: StandInReply = { status: 204, body: '' };

const lastSeen = ({ fromMs, toMs = fromMs }: GdacsAlert) => toMs;
const zoneless = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 19);
const dayOf = (timeMs: number) => zoneless(timeMs).slice(0, 10);

function severityText({ type, size = 0, depthKm = 10, level }: GdacsAlert): string {
  const stormClass = size >= 119 ? 'Hurricane/Typhoon > 74 mph' : 'Tropical Storm';
  return {
    EQ: `Magnitude ${size}M, Depth:${depthKm}km`,
    TC: `${stormClass} (maximum wind speed of ${Math.round(size)} km/h)`,
    FL: 'Magnitude 0 ',
    VO: '',
    DR: `Medium impact for agricultural drought in ${size} km2`,
    WF: `${level} impact for forestfire in ${size} ha`,
  }[type];
}

const fieldsOf = (alert: GdacsAlert, stamp: (timeMs: number) => string) => ({
  eventtype: alert.type,
  eventid: alert.id,
  episodeid: alert.episode ?? 1,
  eventname: alert.name ?? '',
  glide: alert.glide ?? '',
  alertlevel: alert.level,
  episodealertlevel: alert.episodeLevel ?? alert.level,
  iscurrent: String(alert.current ?? true),
  country: alert.country ?? '',
  fromdate: stamp(alert.fromMs),
  todate: stamp(lastSeen(alert)),
});

const featureOf = (alert: GdacsAlert, more?: object) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [alert.lon, alert.lat] },
  properties: {
    ...fieldsOf(alert, zoneless),
    source: alert.type === 'EQ' ? 'NEIC' : '',
    sourceid: '',
    Class: 'Point_Centroid',
    severitydata: { severity: alert.size ?? 0, severitytext: severityText(alert) },
    ...more,
  },
});

function rssItemOf(alert: GdacsAlert): string {
  const fields = { ...fieldsOf(alert, (timeMs) => new Date(timeMs).toUTCString()), severity: severityText(alert) };
  const tags = Object.entries(fields).map(([name, value]) => `<gdacs:${name}><![CDATA[${value}]]></gdacs:${name}>`);
  const point = `<geo:Point><geo:lat>${alert.lat}</geo:lat><geo:long>${alert.lon}</geo:long></geo:Point>`;
  const guid = `<guid isPermaLink="false">${alert.type}${alert.id}</guid>`;
  const population = `<gdacs:population unit="" value="${alert.people ?? 0}" />`;
  return `<item>${guid}${point}${population}${tags.join('')}</item>`;
}

function search(alerts: GdacsAlert[], query: Record<string, string>): StandInReply {
  const { alertlevel = 'orange;red', eventlist, fromDate, toDate, pageNumber = '1' } = query;
  const first = (Number(pageNumber) - 1) * PAGE_SIZE;
  const features = alerts
    .filter(({ level, type }) => alertlevel.includes(level.toLowerCase()) && (!eventlist || eventlist.includes(type)))
    .filter((alert) => (!fromDate || dayOf(lastSeen(alert)) >= fromDate) && (!toDate || dayOf(alert.fromMs) <= toDate))
    .sort((a, b) => lastSeen(b) - lastSeen(a))
    .slice(first, first + PAGE_SIZE)
    .map((alert) => featureOf(alert));
  return features.length > 0 ? { body: JSON.stringify({ type: 'FeatureCollection', features }) } : NO_MATCH;
}

const DOCUMENTS: Record<string, (alert: GdacsAlert) => unknown> = {
  '/gdacsapi/api/events/geteventdata': (alert) =>
    featureOf(alert, { sourceid: alert.usgsId ?? '', ...impactFieldsOf(alert) }),
  '/gdacsapi/api/polygons/getgeometry': (alert) => ({
    type: 'FeatureCollection',
    features: [featureOf(alert), ...shapesOf(alert)],
  }),
  '/gdacsapi/api/export/gettimeline': exportOf,
  '/gdacsapi/api/export/getimpact': exportOf,
};

export const gdacsProvider: StandInProvider<GdacsData> = {
  hosts: ['www.gdacs.org'],
  sample: (now) => ({ alerts: sampleAlerts(now) }),
  quiet: () => ({ alerts: [] }),
  answer({ alerts }, { url, now }) {
    const past = alerts.filter(({ fromMs }) => fromMs <= now);
    const query = Object.fromEntries(url.searchParams);
    if (url.pathname.endsWith('/geteventlist/SEARCH')) return search(past, query);
    const describe = DOCUMENTS[url.pathname];
    if (describe) {
      const alert = past.find(({ type, id }) =>
        query.id ? String(id) === query.id : type === query.eventtype && String(id) === query.eventid,
      );
      return alert ? { body: JSON.stringify(describe(alert)) } : NO_MATCH;
    }
    if (url.pathname !== '/xml/rss.xml') return { status: 404, body: 'Not Found' };
    const channel = `<channel><title>GDACS</title>${past.map(rssItemOf).join('')}</channel>`;
    return { body: `\uFEFF<?xml version="1.0" encoding="utf-8"?><rss version="2.0">${channel}</rss>` };
  },
};
