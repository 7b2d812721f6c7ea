import { DAY } from '@lib/util/time';
import type { Detail, DetailOffer, Get } from '../details';
import type { RowCache } from '../rowCache';
import { FORECAST_MS, GRADES, type Alert, type Kind } from './alert';
import { alertEvent } from './event';
import { parseForecast, parseOutline } from './geometry';
import { PEOPLE_READERS } from './people';
import { geometryUrl } from './request';

const KINDS_WITH_GEOMETRY: readonly Kind[] = ['TC', 'FL', 'WF', 'DR'];
/** Of each kind. More than are ever current at once, and fewer than the device keeps. */
const MOST_WORLDWIDE = 24;

const episodeOf = (alert: Alert) => ({ report: alertEvent(alert), revision: String(alert.episode ?? alert.toMs) });

function geometryOf(alert: Alert): Detail {
  const reading =
    <Content>(parse: (body: string) => Content | Promise<Content>) =>
    async (get: Get) => {
      const body = await get(geometryUrl(alert));
      return body === undefined ? undefined : parse(body);
    };
  return alert.kind === 'TC'
    ? { ...episodeOf(alert), part: 'forecast', download: reading(parseForecast) }
    : { ...episodeOf(alert), part: 'outline', download: reading(parseOutline) };
}

function peopleOf(alert: Alert): Detail[] {
  const read = PEOPLE_READERS[alert.kind];
  if (!read) return [];
  const download = (get: Get) => read(alert, get).then((people) => (people.length > 0 ? people : undefined));
  return [{ ...episodeOf(alert), part: 'people', wifiOnly: alert.kind === 'VO', download }];
}

/** A forecast is up to 440 kB, four times a day. */
const mobileLimitsOf = ({ level, countries }: Alert) =>
  level === 'green' ? { wifiOnly: countries.length === 0, mobileIntervalMs: DAY } : undefined;

const byUrgency = (a: Alert, b: Alert) =>
  GRADES[b.level].score - GRADES[a.level].score || b.countries.length - a.countries.length;

export const alertDetails: DetailOffer<RowCache<Alert>> = {
  worldwide({ rows }, now) {
    // A cyclone can be flagged as current long after its last forecast has run out.
    const cyclones = rows.filter(({ kind, current, toMs }) => kind === 'TC' && current && toMs >= now - FORECAST_MS);
    const droughts = rows.filter(({ kind, current, level }) => kind === 'DR' && current && level !== 'green');
    return [cyclones, droughts]
      .flatMap((alerts) => alerts.sort(byUrgency).slice(0, MOST_WORLDWIDE))
      .map((alert) => ({ ...geometryOf(alert), ...mobileLimitsOf(alert) }));
  },

  about({ rows }, sourceIds) {
    const alert = rows.find(({ id }) => sourceIds.includes(id));
    if (!alert) return [];
    return [...(KINDS_WITH_GEOMETRY.includes(alert.kind) ? [geometryOf(alert)] : []), ...peopleOf(alert)];
  },
};
