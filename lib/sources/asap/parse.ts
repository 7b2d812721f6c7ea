import * as v from 'valibot';
import { countryByName } from '@lib/geo/countries';
import { IsoTime, Text } from '@lib/util/fields';
import type { Poll } from '../adapter';
import { assessmentOf, Drought, Figure, readHistories, startOfRun, type Assessment } from '../drought';
import { excerpt, htmlToText } from '../parse/html';
import { countSkipped } from '../parse/records';

const COMMENT_LENGTH = 1500;

/**
 * Links open as `<a href="address]` or `[address]`, at times with more attributes. Without a `>`, an HTML parser would
 * take the prose for a tag.
 */
const LINK_OPENING = /(?:<a\s[^<>\]]{0,100}?href=|\[)["']?https?:[^\s\]>]*(?:\s+[\w-]+=[^\]<>]{0,100}|\s*)[\]>]/.source;
/** A cited link that ends a sentence has lost its closing bracket too. */
const UNCLOSED_CITATION = new RegExp(String.raw`\(${LINK_OPENING}([^<).]{1,120})\)?(?=\.(?:\s|$))`, 'gi');
const LINK_START = new RegExp(String.raw`${LINK_OPENING}|<a\s+href=[^\s>]*(?=\s|$)(?![^<]*>)`, 'gi');
const BARE_ADDRESS = / ?\((?:cf\.|see)? ?https?:[^\s)]*\)|(:)? https?:\/\/\S*[^\s.,;)]\.?/gi;

/** The analyst's comment as plain prose, with each link reduced to its label. */
export function cleanComment(comment: string): string {
  const html = comment
    .slice(0, 4 * COMMENT_LENGTH)
    .replace(UNCLOSED_CITATION, (_, label: string) => `(${label.trim().replace(' (', ', ')})`)
    .replace(LINK_START, '');
  const prose = htmlToText(html).replace(BARE_ADDRESS, (address, colon) => (colon || address.endsWith('.') ? '.' : ''));
  return excerpt(prose.replaceAll('( ', '('), COMMENT_LENGTH);
}

export const CropHotspot = v.object({
  ...Drought.entries,
  major: v.boolean(),
  comment: v.string(),
});
export type CropHotspot = v.InferOutput<typeof CropHotspot>;

export const AsapCache = v.object({
  ...assessmentOf(CropHotspot).entries,
  /** The archive's ETag, or failing that its date. */
  edition: v.optional(v.string()),
  /** The assessment was too old for its hotspots to be kept. */
  outdated: v.optional(v.boolean()),
});
export type AsapCache = v.InferOutput<typeof AsapCache>;

const CODES = { none: 0, hotspot: 1, major: 2, notAssessed: 3 } as const;
const DRY_WEATHER = /drought|\bdry|deficit|(?:below.average|poor|low|limited)\s+(?:rain|precip)/i;

const Month = v.pipe(
  v.object({
    asap0_name: v.pipe(Text, v.maxLength(100)),
    date: IsoTime,
    hs_code: v.pipe(Figure, v.enum(CODES)),
    comment: v.fallback(v.string(), ''),
    g1_w_any: v.fallback(Figure, 0),
  }),
  v.transform((row) => ({
    area: row.asap0_name,
    dateMs: row.date,
    code: row.hs_code,
    comment: row.comment,
    provincesWarned: row.g1_w_any,
  })),
);
type MonthRow = v.InferOutput<typeof Month>;

const isHotspot = ({ code }: MonthRow) => code === CODES.hotspot || code === CODES.major;

/** A hotspot can also come from floods or conflict, and only the analyst's words tell which. */
const blamesDryWeather = (month: MonthRow) => month.provincesWarned > 0 && DRY_WEATHER.test(month.comment);

export async function readHotspots(csv: string, poll: Poll<AsapCache>): Promise<Assessment<CropHotspot>> {
  const { histories, assessedMs } = await readHistories(csv, Month, poll);
  const assessed = histories.filter(([newest]) => newest.dateMs === assessedMs);
  const placed = assessed.flatMap((months) => {
    const area = countryByName(months[0].area)?.code3;
    return area ? { area, months, newest: months[0] } : [];
  });
  countSkipped(poll, assessed.length - placed.length, assessed.length);

  // A change of wording must not end a drought in a country that is still a hotspot.
  const isOpen = (area: string) =>
    poll.cache.droughts.some((cached) => cached.area === area && cached.status === 'open');
  return {
    droughts: placed
      .filter(({ area, newest }) => isHotspot(newest) && (blamesDryWeather(newest) || isOpen(area)))
      .map(({ area, months, newest }) => ({
        area,
        status: 'open',
        startedMs: startOfRun(months, isHotspot).dateMs,
        observedMs: assessedMs,
        major: newest.code === CODES.major,
        comment: cleanComment(newest.comment),
      })),
    clearAreas: placed.filter(({ newest }) => newest.code === CODES.none).map(({ area }) => area),
    assessedMs,
  };
}
