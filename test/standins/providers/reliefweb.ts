import type { StandInProvider, StandInReply } from './provider';
import { sampleDisasters, sampleReports, type ReliefDisaster, type ReliefReport } from './reliefwebSample';

export interface ReliefWebData {
  reports: ReliefReport[];
  disasters: ReliefDisaster[];
  /** The one appname that the API accepts. */
  approvedAppName?: string;
}

const RSS_CAP = 20;

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
const tags = (name: string, ...values: string[]) =>
  values.map((value) => `<${name}>${escaped(value)}</${name}>`).join('');
const fact = (kind: string, label: string, values: string[]) =>
  `<div class="tag ${kind}">${label}: ${escaped(values.join(', '))}</div>\n`;
const named = (names: string[] = []) => names.map((name) => ({ name }));
const stamp = (ms: number) => `${new Date(ms).toISOString().slice(0, 19)}+00:00`;

const reportUrl = ({ title }: ReliefReport) =>
  `https://reliefweb.int/report/${title.toLowerCase().replace(/\W+/g, '-')}`;
const disasterUrl = ({ glide }: ReliefDisaster) => `https://reliefweb.int/disaster/${glide.toLowerCase()}`;

const reportItem = (report: ReliefReport) => [
  tags('title', report.title),
  tags('link', reportUrl(report)),
  tags('pubDate', new Date(report.publishedMs).toUTCString()),
  tags(
    'description',
    fact('country', 'Countries', report.countries) + fact('source', 'Sources', report.publishers) + report.html,
  ),
  tags('category', ...report.countries, ...report.publishers, ...(report.hazards ?? [])),
  tags('author', ...report.publishers),
];

const disasterItem = (disaster: ReliefDisaster) => [
  tags('title', disaster.name),
  tags('link', disasterUrl(disaster)),
  tags('pubDate', new Date(disaster.startedMs).toUTCString()),
  tags(
    'description',
    fact('country', 'Affected countries', disaster.countries) +
      fact('glide', 'Glide', [disaster.glide]) +
      disaster.html,
  ),
  tags('category', ...disaster.countries, disaster.glide),
];

const reportFields = (report: ReliefReport) => ({
  title: report.title,
  url_alias: reportUrl(report),
  'body-html': report.html,
  date: { created: stamp(report.publishedMs) },
  source: named(report.publishers),
  primary_country: named(report.countries)[0],
  disaster_type: named(report.hazards),
});

const disasterFields = (disaster: ReliefDisaster) => ({
  name: disaster.name,
  glide: disaster.glide,
  status: disaster.status ?? 'ongoing',
  url_alias: disasterUrl(disaster),
  'description-html': disaster.html,
  date: { event: stamp(disaster.startedMs), changed: stamp(disaster.changedMs ?? disaster.startedMs) },
  country: named(disaster.countries),
});

function rssReply(items: string[][]): StandInReply {
  const listed = items.slice(0, RSS_CAP).map((item) => `<item>\n${item.join('\n')}\n</item>\n`);
  const channel = `<channel>\n${tags('title', 'Sample relief feed')}\n${listed.join('')}</channel>`;
  return { body: `<?xml version="1.0" encoding="utf-8"?>\n<rss version="2.0">${channel}</rss>\n` };
}

export const reliefwebProvider: StandInProvider<ReliefWebData> = {
  hosts: ['reliefweb.int', 'api.reliefweb.int'],
  sample: (now) => ({ reports: sampleReports(now), disasters: sampleDisasters(now) }),
  quiet: () => ({ reports: [], disasters: [] }),
  answer({ reports, disasters, approvedAppName }, { url }) {
    const wantsDisasters = url.pathname.includes('/disasters');
    if (url.pathname.endsWith('/rss.xml'))
      return rssReply(wantsDisasters ? disasters.map(disasterItem) : reports.map(reportItem));
    if (url.searchParams.get('appname') !== approvedAppName) {
      return { status: 403, body: JSON.stringify({ status: 403, error: { message: 'Unknown appname' } }) };
    }
    const rows = wantsDisasters ? disasters.map(disasterFields) : reports.map(reportFields);
    return { body: JSON.stringify({ data: rows.map((fields, index) => ({ id: String(index), fields })) }) };
  },
};
