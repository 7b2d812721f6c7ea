import { TsunamiCaveat } from '@components/tsunami/TsunamiCaveat';
import { SectionLabel } from '@components/ui/Text';
import type { NewsItem } from '@lib/model/news';
import { BANDS } from '@lib/model/severity';
import { SOURCE_IDS, SOURCES } from '@lib/model/sources';
import { NewsRow } from './NewsRow';

const sourcesOf = (segment: string) => SOURCE_IDS.filter((id) => SOURCES[id].news === segment);
export const SOURCES_OF = { reports: sourcesOf('reports'), alerts: sourcesOf('alerts') };
export type Segment = keyof typeof SOURCES_OF;

export type Entry = NewsItem | 'In force' | 'Earlier' | 'caveat';

/** Tsunamis lead, since they are the alerts in which minutes count. */
const urgencyOf = ({ kind, severity = 'minor' }: NewsItem) => BANDS[severity].from + (kind === 'tsunami' ? 100 : 0);

export function entriesOf(news: readonly NewsItem[], segment: Segment): Entry[] {
  const items = news.filter(({ kind }) => (kind === 'report') === (segment === 'reports'));
  if (segment === 'reports') return items;
  const section = (heading: Entry, members: NewsItem[]) => (members.length > 0 ? [heading, ...members] : []);
  const inForce = items.filter((item) => item.inForce).sort((a, b) => urgencyOf(b) - urgencyOf(a));
  const entries = [
    ...section('In force', inForce),
    ...section(
      'Earlier',
      items.filter((item) => !item.inForce),
    ),
  ];
  const tsunamiCount = inForce.filter(({ kind }) => kind === 'tsunami').length;
  if (tsunamiCount > 0) entries.splice(1 + tsunamiCount, 0, 'caveat');
  return entries;
}

export function renderEntry({ item }: { item: Entry }) {
  if (item === 'caveat') return <TsunamiCaveat />;
  return typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : <NewsRow item={item} />;
}
