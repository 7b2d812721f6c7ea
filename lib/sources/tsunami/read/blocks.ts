import type { AlertedCoast } from '@lib/model/bulletin';
import type { Danger } from '@lib/model/tsunamiLevels';
import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import type { Content } from './reading';

export type Category = Danger | 'cancellation' | 'information';

const CATEGORIES = new Map<string, Category>([
  ['warning', { level: 'warning' }],
  ['advisory', { level: 'advisory' }],
  ['watch', { level: 'watch' }],
  ['potentialthreat', { level: 'threat' }],
  ['0.3-1meters', { level: 'threat', band: '0.3-1' }],
  ['1-3meters', { level: 'threat', band: '1-3' }],
  ['>3meters', { level: 'threat', band: 'over-3' }],
  ['cancellation', 'cancellation'],
  ['information', 'information'],
]);

/** Reads "Tsunami Warning", "Advisory" or "Tsunami >3.0 meters". */
export const categoryOf = (label = '') =>
  CATEGORIES.get(
    label
      .toLowerCase()
      .replace('&gt;', '>')
      .replace(/^tsunami|\s|\.0/g, ''),
  );

export const territoryOf = (product = '') => {
  const region = regionOf(product);
  return region ? REGIONS[region].name : 'the coasts that it covers';
};

/** What a bulletin, in any form, says about one coast. */
export interface Block {
  /** Left out where it is not one that is known. */
  category?: Category;
  area: Omit<AlertedCoast, keyof Danger>;
  doubtful?: boolean;
}

export const setsLevel = (block: Block): block is Omit<Block, 'category'> & { category: Danger } =>
  typeof block.category === 'object';

export const isThreat = (category?: Category) => typeof category === 'object' && category.level === 'threat';

export function sumUp(blocks: readonly Block[]): { content: Content; doubtful: boolean } {
  const coasts = blocks.filter(setsLevel).map(({ category, area }) => ({ ...category, ...area }));
  const endings = blocks.filter(({ category }) => category === 'cancellation');
  const doubtful = blocks.some((block) => !block.category || block.doubtful || block.area.partial);
  const cancelled = doubtful ? [] : endings.flatMap(({ area }) => area.stretch ?? []);

  let kind: Content['kind'] = endings.length > 0 ? 'ended' : 'information';
  if (doubtful || blocks.length === 0) kind = 'unread';
  if (coasts.length > 0) kind = 'alert';
  return { content: { kind, coasts, cancelled }, doubtful };
}
