import * as v from 'valibot';
import { listOf } from '@lib/util/fields';
import type { Poll } from '../adapter';
import { htmlToText } from '../parse/html';
import { readRecords, readReply } from '../parse/records';
import { parseXml, RssTime } from '../parse/xml';
import { Glide, Html, Name, PageLink, Placed, toDisaster, toNewsItem } from './items';

/** A description opens with labelled facts. Their labels change in the plural, so they are known by class. */
const FACT = /<div class="tag \w+">[^<]*<\/div>/g;
const COUNTRY_FACT = /<div class="tag country">[^:<]*:([^<]{1,5000})<\/div>/;

const Rss = v.object({ rss: v.object({ channel: v.object({ item: v.optional(v.array(v.unknown()), []) }) }) });

const Item = v.object({
  title: Name,
  link: PageLink,
  pubDate: RssTime,
  description: Html,
  author: listOf(Name),
  category: listOf(Name),
});

const Report = v.pipe(
  Item,
  v.transform((item) =>
    toNewsItem({
      title: item.title,
      url: item.link,
      html: item.description.replace(FACT, ''),
      publishedMs: item.pubDate,
      publishers: item.author,
      countries: htmlToText(COUNTRY_FACT.exec(item.description)?.[1] ?? '')
        .split(', ')
        .filter(Boolean),
      topics: item.category,
    }),
  ),
);

const Glides = listOf(Glide);

const Disaster = v.pipe(
  Item,
  v.transform(({ title, link, pubDate, description, category }) => {
    const [glide] = v.parse(Glides, [...category, ...link.split('/')]);
    const html = description.replace(FACT, '');
    return glide && toDisaster({ glide, name: title, url: link, startedMs: pubDate, html, countryNames: category });
  }),
  Placed,
);

const itemsOf = (xml: string) => readReply(Rss, parseXml(xml, ['item', 'author', 'category'])).rss.channel.item;

export const readRssReports = (xml: string, poll: Pick<Poll<unknown>, 'skipped'>) =>
  readRecords(Report, itemsOf(xml), poll);
export const readRssDisasters = (xml: string, poll: Pick<Poll<unknown>, 'skipped'>) =>
  readRecords(Disaster, itemsOf(xml), poll);
