import type { Stretch } from '@lib/model/bulletin';
import type { Level } from '@lib/model/tsunamiLevels';
import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import { islandsOf } from '@lib/tsunami/coast/islands';
import { commaJoined, nameList } from '@lib/util/text';
import { readVtec } from '../../nws/vtec';
import { categoryOf, setsLevel, territoryOf, type Block, type Category } from './blocks';
import { readZones } from './fields';
import { oneLine, partsIn, stretchInSentence, stretchName } from './names';
import { paragraphsOf, type Teletype } from './teletype';

const VTEC_LEVELS: Partial<Record<string, Level>> = { 'TS.W': 'warning', 'TS.Y': 'advisory', 'TS.A': 'watch' };
const BREAK_POINTS = /between and including .{1,300}?(?= \d{3,4} [AP]M)/i;
const LIST_TITLE = /^Tsunami (\w+) in Effect for\b/i;
const CANCELS = /^(?:THE )?TSUNAMI (?:WARNING|ADVISORY|WATCH)\b(?!.*\b(?:NOT|EFFECT)\b).*\bCANCEL|^FINAL TSUNAMI\b/i;
const DECLARES =
  /^(?:A |THE )?TSUNAMI (WARNING|ADVISORY|WATCH)(?:$| SUPPLEMENT| CONTINUES| (?:IS (?:NOW |STILL )?|REMAINS )?IN EFFECT)/;
const DECLARES_FOR =
  /TSUNAMI (WARNING|ADVISORY|WATCH) (?:IS|REMAINS) (?:NOW |STILL )?(?:IN EFFECT|ISSUED) FOR (.{1,200}?)(?: EFFECTIVE|(?<=\w\w)\. |$)/i;
const WHOLE_COAST = /^(?:the |all )?(?:whole |entire )?coast(?:s|al areas)?\.?$/i;

const stretchOf = (words: string, zones: string[] = []): Stretch => ({
  name: stretchName(words),
  parts: partsIn(words),
  zones,
});

const blockOf = (category: Category | undefined, stretch: Stretch): Block => ({ category, area: { stretch } });

export const vtecsIn = (text: string) => text.split('\n').flatMap((line) => readVtec(line.trim()) ?? []);

function zonesIn(segment: string): string[] | undefined {
  const start = segment.search(/^[A-Z]{2}Z\d{3}[->]/m);
  const length = start < 0 ? -1 : segment.slice(start).search(/\b\d{6}-/);
  return length < 0 ? undefined : readZones(segment.slice(start, start + length));
}

/** The product's territory, or those of its islands that the zones and the declaring sentences are limited to. */
function territoryIn(segment: string, product: string, category: Category | undefined): Stretch {
  const [region, zones = []] = [regionOf(product), zonesIn(segment)];
  const named = paragraphsOf([segment]).flatMap((paragraph) => {
    const [, level, where = ''] = DECLARES_FOR.exec(paragraph) ?? [];
    return level && categoryOf(level) === category ? stretchName(where) : [];
  });
  const islands = region && islandsOf(region, { name: commaJoined(...named), zones });
  return { name: islands ? nameList(islands.map(({ name }) => name)) : territoryOf(product), zones };
}

function codedBlocks(segment: string, product: string): Block[] {
  const vtecs = vtecsIn(segment);
  const zones = zonesIn(segment);
  const [words] = BREAK_POINTS.exec(oneLine(segment)) ?? [];
  // A change of level is written as the end of one alert above the start of another.
  const categories = vtecs
    .filter(({ hasEnded }) => !hasEnded)
    .map(({ key }) => categoryOf(VTEC_LEVELS[key.slice(5, 9)]));
  if (vtecs.length > 0 && categories.length === 0) categories.push('cancellation');
  return categories.map((category) => ({
    ...blockOf(category, words ? stretchOf(words, zones) : territoryIn(segment, product, category)),
    doubtful: !zones,
  }));
}

/** "OREGON, The coast from A to B including C", or with no break points "BRITISH COLUMBIA, The C and the D". */
function listedStretch(bullet: string): Stretch {
  const [, area, extent = bullet] = /^([A-Z .]+), (.+)/.exec(bullet) ?? [];
  if (!area || / to /i.test(extent)) return stretchOf(extent);
  return WHOLE_COAST.test(extent)
    ? stretchOf(area)
    : { name: `parts of ${stretchName(area)}`, parts: extent, zones: [] };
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
    if (CANCELS.test(bullet)) {
      return blockOf('cancellation', { ...stretchOf(bullet), name: stretchInSentence(bullet) || territory });
    }
    if (level) return blockOf(categoryOf(level), listedStretch(bullet));
    const hasLostItsTitle = /^[A-Z ]{4,60}, [A-Z][a-z]/.test(bullet);
    return hasLostItsTitle ? { area: {} } : [];
  });
}

/** Levels come from the codes, else the lists, else the headline. The rest is boilerplate that names every level. */
export function readRegional({ product, text, paragraphs, headlines }: Teletype): Block[] {
  const [region, territory] = [regionOf(product), territoryOf(product)];
  const coded = text.split('$$').flatMap((segment) => codedBlocks(segment, product));
  const blocks = coded.length > 0 ? coded : listedBlocks(paragraphs, territory);
  const cancellation = headlines.find((headline) => CANCELS.test(headline));
  const levels = new Set<string>(blocks.filter(setsLevel).map(({ category }) => category.level));
  const unlisted = headlines
    .flatMap((headline) => DECLARES.exec(headline)?.[1]?.toLowerCase() ?? [])
    .filter((level) => !levels.has(level));

  if (unlisted.length > 0) {
    // An island product's headline speaks for its whole territory. A continent's does not say where.
    const isIslands = region && REGIONS[region].center === 'ptwc';
    const declared = [...new Set(unlisted)].map(categoryOf).map((category) => ({
      category,
      area: isIslands ? { stretch: territoryIn(text, product, category) } : { partial: true },
    }));
    return [...blocks.filter(({ category }) => category !== 'cancellation'), ...declared];
  }
  if (levels.size > 0) return blocks;
  // A segmented twin has no region of its own, and can be cut between segments without a trace.
  if (!cancellation || !region || headlines.some((headline) => /IN EFFECT/.test(headline))) return [];
  return blocks.length > 0 ? blocks : [blockOf('cancellation', territoryIn(text, product, 'cancellation'))];
}
