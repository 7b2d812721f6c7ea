import type { Level } from '@lib/model/tsunamiLevels';
import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import { readVtec } from '../../nws/vtec';
import { categoryOf, setsLevel, territoryOf, type Block, type Category } from './blocks';
import { readZones } from './fields';
import { oneLine, stretchInSentence, stretchName } from './names';
import type { Teletype } from './teletype';

const VTEC_LEVELS: Partial<Record<string, Level>> = { 'TS.W': 'warning', 'TS.Y': 'advisory', 'TS.A': 'watch' };
const BREAK_POINTS = /between and including .{1,300}?(?= \d{3,4} [AP]M)/i;
const LIST_TITLE = /^Tsunami (\w+) in Effect for\b/i;
const CANCELS = /^(?:THE )?TSUNAMI (?:WARNING|ADVISORY|WATCH)\b(?!.*\b(?:NOT|EFFECT)\b).*\bCANCEL|^FINAL TSUNAMI\b/i;
const DECLARES =
  /^(?:A |THE )?TSUNAMI (WARNING|ADVISORY|WATCH)(?:$| SUPPLEMENT| CONTINUES| (?:IS (?:NOW |STILL )?|REMAINS )?IN EFFECT)/;

const blockOf = (category: Category | undefined, name: string, zones: string[] = []): Block => ({
  category,
  area: { stretch: { name, zones } },
});

export const vtecsIn = (text: string) => text.split('\n').flatMap((line) => readVtec(line.trim()) ?? []);

function zonesIn(segment: string): string[] | undefined {
  const start = segment.search(/^[A-Z]{2}Z\d{3}[->]/m);
  const length = start < 0 ? -1 : segment.slice(start).search(/\b\d{6}-/);
  return length < 0 ? undefined : readZones(segment.slice(start, start + length));
}

function codedBlocks(segment: string, territory: string): Block[] {
  const vtecs = vtecsIn(segment);
  const zones = zonesIn(segment);
  const name = stretchName(BREAK_POINTS.exec(oneLine(segment))?.[0] ?? '') || territory;
  // A change of level is written as the end of one alert above the start of another.
  const categories = vtecs
    .filter(({ hasEnded }) => !hasEnded)
    .map(({ key }) => categoryOf(VTEC_LEVELS[key.slice(5, 9)]));
  if (vtecs.length > 0 && categories.length === 0) categories.push('cancellation');
  return categories.map((category) => ({ ...blockOf(category, name, zones), doubtful: !zones }));
}

/** "OREGON, The coast from A to B including C" is "A to B". With no break points it is "Oregon". */
function listedName(bullet: string): string {
  const [, area = bullet, extent = bullet] = /^([A-Z .]+), (.+)/.exec(bullet) ?? [];
  return / to /i.test(extent) ? stretchName(extent).replace(/, (?:and )?[^,]* coast\b.*/, '') : stretchName(area);
}

/** The bullets under each "Tsunami Warning in Effect for;", and those that cancel a stretch. */
function listedBlocks(paragraphs: readonly string[], territory: string): Block[] {
  let level: string | undefined;
  return paragraphs.flatMap((paragraph): Block | [] => {
    if (!paragraph.startsWith('* ')) {
      level = LIST_TITLE.exec(paragraph)?.[1];
      return [];
    }
    const bullet = paragraph.slice(2);
    if (CANCELS.test(bullet)) return blockOf('cancellation', stretchInSentence(bullet) || territory);
    if (level) return blockOf(categoryOf(level), listedName(bullet));
    const hasLostItsTitle = /^[A-Z ]{4,60}, [A-Z][a-z]/.test(bullet);
    return hasLostItsTitle ? { area: {} } : [];
  });
}

/** Levels come from the codes, else the lists, else the headline. The rest is boilerplate that names every level. */
export function readRegional({ product, text, paragraphs, headlines }: Teletype): Block[] {
  const [region, territory] = [regionOf(product), territoryOf(product)];
  const coded = text.split('$$').flatMap((segment) => codedBlocks(segment, territory));
  const blocks = coded.length > 0 ? coded : listedBlocks(paragraphs, territory);
  const cancellation = headlines.find((headline) => CANCELS.test(headline));
  const levels = new Set<string>(blocks.filter(setsLevel).map(({ category }) => category.level));
  const unlisted = headlines
    .flatMap((headline) => DECLARES.exec(headline)?.[1]?.toLowerCase() ?? [])
    .filter((level) => !levels.has(level));

  if (unlisted.length > 0) {
    // An island product's headline speaks for its whole territory. A continent's does not say where.
    const isIslands = region && REGIONS[region].center === 'ptwc';
    const area = isIslands ? { stretch: { name: territory, zones: zonesIn(text) ?? [] } } : { partial: true };
    const declared = [...new Set(unlisted)].map((level) => ({ category: categoryOf(level), area }));
    return [...blocks.filter(({ category }) => category !== 'cancellation'), ...declared];
  }
  if (levels.size > 0) return blocks;
  // A segmented twin has no region of its own, and can be cut between segments without a trace.
  if (!cancellation || !region || headlines.some((headline) => /IN EFFECT/.test(headline))) return [];
  return blocks.length > 0 ? blocks : [blockOf('cancellation', territory, zonesIn(text))];
}
