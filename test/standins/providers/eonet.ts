import { DAY } from '@lib/util/time';
import { sampleEvents, type EonetEvent } from './eonetSample';
import type { StandInProvider } from './provider';

export interface EonetData {
  events: EonetEvent[];
}

const EVENTS_PATH = '/api/v3/events';

const recordOf = (event: EonetEvent) => ({
  id: event.id,
  title: event.title,
  description: event.description ?? null,
  closed: event.closedMs ? new Date(event.closedMs).toISOString() : null,
  categories: [{ id: event.category }],
  sources: (event.links ?? []).map((url) => ({ url })),
  geometry: [...(event.earlier ?? []), event].map((seen) => ({
    magnitudeValue: seen.size ?? null,
    magnitudeUnit: event.unit ?? null,
    date: new Date(seen.timeMs).toISOString(),
    ...(seen === event && event.ring
      ? { type: 'Polygon', coordinates: [event.ring] }
      : { type: 'Point', coordinates: [seen.lon, seen.lat] }),
  })),
});

export const eonetProvider: StandInProvider<EonetData> = {
  hosts: ['eonet.gsfc.nasa.gov'],
  sample: (now) => ({ events: sampleEvents(now) }),
  quiet: () => ({ events: [] }),
  answer({ events }, { url, now }) {
    const past = events.filter(({ timeMs }) => timeMs <= now);
    if (url.pathname !== EVENTS_PATH) {
      const event = past.find(({ id }) => url.pathname === `${EVENTS_PATH}/${id}`);
      return event ? { body: JSON.stringify(recordOf(event)) } : { status: 404, body: 'Not Found' };
    }
    const { status = 'open', category: categories, days, limit } = Object.fromEntries(url.searchParams);
    const matches = past
      .filter(({ closedMs }) => status === 'all' || (status === 'closed') === Boolean(closedMs))
      .filter(({ category }) => !categories || categories.split(',').includes(category))
      .filter(({ timeMs }) => !days || timeMs >= now - Number(days) * DAY)
      .slice(0, Number(limit ?? Infinity));
    return { body: JSON.stringify({ title: 'EONET Events', events: matches.map(recordOf) }) };
  },
};
