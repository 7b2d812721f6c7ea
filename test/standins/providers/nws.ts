import { HOUR } from '@lib/util/time';
import { digestOf } from './digest';
import { sampleAlerts, type NwsAlert } from './nwsSample';
import type { StandInProvider } from './provider';

export interface NwsData {
  alerts: NwsAlert[];
  /** When the list was made, if not just now. */
  updatedMs?: number;
}

/** NWS writes times with the issuing office's offset. */
const centralTime = (ms: number) => `${new Date(ms - 5 * HOUR).toISOString().slice(0, 19)}-05:00`;

const messageId = (alert: NwsAlert) => `urn:oid:2.49.0.1.840.0.${digestOf(JSON.stringify(alert)).repeat(5)}.001.1`;

function featureOf(alert: NwsAlert) {
  const { event, counties, zones, sentMs, onsetMs = sentMs, endsMs, vtec, action = 'NEW', references = [] } = alert;
  return {
    type: 'Feature',
    geometry: alert.polygon ? { type: 'Polygon', coordinates: [alert.polygon] } : (alert.geometry ?? null),
    properties: {
      id: messageId(alert),
      areaDesc: (zones ?? counties).map((area) => area.replace(/^\w+ /, '')).join('; '),
      geocode: {
        SAME: counties.map((county) => `0${county.slice(0, 5)}`),
        UGC:
          zones?.map((zone) => zone.slice(0, 6)) ??
          counties.map((county) => `${county.slice(-2)}C${county.slice(2, 5)}`),
      },
      references: references.map((earlier) => ({ identifier: messageId(earlier), sent: centralTime(earlier.sentMs) })),
      sent: centralTime(sentMs),
      onset: centralTime(onsetMs),
      expires: centralTime(endsMs ?? sentMs + HOUR),
      ends: endsMs === undefined ? null : centralTime(endsMs),
      status: alert.status ?? 'Actual',
      messageType: action === 'NEW' && references.length === 0 ? 'Alert' : 'Update',
      severity: alert.severity,
      event,
      senderName: 'NWS',
      headline: `${event} issued by NWS`,
      description: alert.description ?? null,
      instruction: alert.instruction ?? null,
      parameters: {
        ...(vtec && { VTEC: [`/O.${action}.${vtec}.000000T0000Z-000000T0000Z/`] }),
        ...(alert.headline && { NWSheadline: [alert.headline] }),
      },
    },
  };
}

export const nwsProvider: StandInProvider<NwsData> = {
  hosts: ['api.weather.gov'],
  sample: (now) => ({ alerts: sampleAlerts(now) }),
  quiet: () => ({ alerts: [] }),
  answer({ alerts, updatedMs }, { url, now }) {
    if (url.pathname !== '/alerts/active')
      return { status: 404, body: JSON.stringify({ title: 'Not Found', status: 404 }) };
    return {
      headers: { 'content-type': 'application/geo+json' },
      body: JSON.stringify({
        type: 'FeatureCollection',
        features: alerts.map(featureOf),
        updated: centralTime(updatedMs ?? now),
      }),
    };
  },
};
