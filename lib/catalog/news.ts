import type { Thread } from '@lib/model/bulletin';
import type { NewsItem } from '@lib/model/news';
import type { Settings } from '@lib/settings/settings';
import { newsOfThread } from '@lib/tsunami/news';
import { compareText } from '@lib/util/text';
import { DAY } from '@lib/util/time';

export const byNewest = (a: NewsItem, b: NewsItem) => compareText(b.publishedAt, a.publishedAt);

/** Any other alert is restated while it lasts, so one that has been silent for the whole day range is not shown as live. */
const outlastsRange = ({ inForce, kind, hazard }: NewsItem) =>
  inForce && (kind === 'tsunami' || hazard === 'drought' || hazard === 'volcano');

/** What is within the day range or lasts beyond it, newest first. */
export function currentNews(
  items: readonly NewsItem[],
  threads: readonly Thread[],
  { dayRange, units }: Settings,
  now: number,
): NewsItem[] {
  const since = new Date(now - dayRange * DAY).toISOString();
  return [...items, ...threads.map((thread) => newsOfThread(thread, units))]
    .filter((item) => item.publishedAt >= since || outlastsRange(item))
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
