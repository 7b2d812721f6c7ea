import { countryNames, fullTime } from '@lib/events/describe';
import { namesOfCountry } from '@lib/geo/countries';
import type { Thread } from '@lib/model/bulletin';
import type { NewsItem } from '@lib/model/news';
import type { Settings } from '@lib/settings/settings';
import { newsOfThread } from '@lib/tsunami/news';
import { memoizeWeak } from '@lib/util/memoize';
import { compareText, dotted, foldText } from '@lib/util/text';
import { DAY } from '@lib/util/time';

export const byNewest = (a: NewsItem, b: NewsItem) => compareText(b.publishedAt, a.publishedAt);

/** Any other alert is restated while it lasts, so one that has been silent for the whole day range is not shown as live. */
const outlastsRange = ({ inForce, kind, hazard }: NewsItem) =>
  inForce && (kind === 'tsunami' || hazard === 'drought' || hazard === 'volcano');

const milesFirst = memoizeWeak((item: NewsItem) => (item.imperialBody ? { ...item, body: item.imperialBody } : item));

/** What is within the day range or lasts beyond it, and is of no hidden type, newest first. */
export function currentNews(
  items: readonly NewsItem[],
  threads: readonly Thread[],
  { dayRange, enabledTypes, units }: Settings,
  now: number,
): NewsItem[] {
  const since = new Date(now - dayRange * DAY).toISOString();
  return [...items, ...threads.map((thread) => newsOfThread(thread, units))]
    .filter((item) => item.publishedAt >= since || outlastsRange(item))
    .filter(({ hazard }) => !hazard || enabledTypes.includes(hazard))
    .map((item) => (units === 'imperial' ? milesFirst(item) : item))
    .sort(byNewest);
}

/** An item in its thread. `newest` is the item itself unless it has been superseded. */
export interface FoundNews {
  item: NewsItem;
  newest: NewsItem;
  /** Newest first. */
  earlier: readonly NewsItem[];
  next?: NewsItem;
}

export function findNews(news: readonly NewsItem[], id: string): FoundNews | undefined {
  for (const newest of news) {
    const thread = [newest, ...(newest.earlier ?? [])];
    const index = thread.findIndex((item) => item.id === id);
    if (index >= 0) return { item: thread[index]!, newest, earlier: thread.slice(index + 1), next: thread[index - 1] };
  }
  return undefined;
}

const searchedTextOf = memoizeWeak(({ label, title, body, source, country, countries, hazard }: NewsItem) => {
  const places = [country ?? [], countryNames(countries)].flat().flatMap(namesOfCountry);
  return ` ${foldText([label, title, source, hazard, ...places, body].join(' '))}`;
});

const JOINING_WORD = /^(the|in|of|and|near)$/;

/** The items in which every typed word begins a word, in the singular too. */
export function searchNews(news: readonly NewsItem[], query: string): readonly NewsItem[] {
  const words = (foldText(query).match(/\S+/g) ?? []).filter((word) => !JOINING_WORD.test(word));
  const beginnings = words.map((word) => ` ${word.replace(/(.{4,}?)e?s$/, '$1')}`);
  return news.filter((item) => beginnings.every((beginning) => searchedTextOf(item).includes(beginning)));
}

/** A bulletin that has been replaced says so, since its level may no longer stand. */
export function newsShareMessage({ item, newest }: FoundNews): string {
  const replaced = item === newest ? '' : ' A later bulletin has replaced this one.';
  return `${dotted(item.label, item.title)}. ${item.source}, ${fullTime(Date.parse(item.publishedAt))}.${replaced}\n${item.url}`;
}
