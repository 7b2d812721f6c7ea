import { rememberPer } from '@lib/async/remember';
import { mapSliced } from '@lib/async/slices';
import { foldText } from '@lib/format/fold';
import { countryByCode, namesOfCountry } from '@lib/geo/countries';
import { HAZARD_LABELS, type HazardEvent } from './model';

/** Many fire cells read alike, so each distinct text is folded and matched once. */
export interface SearchIndex {
  events: readonly HazardEvent[];
  texts: readonly string[];
  textOfEvent: readonly number[];
}

const wordsOf = rememberPer(({ title, type, region, country, offset, footprint }: HazardEvent) =>
  [
    title,
    HAZARD_LABELS[type],
    region,
    offset?.from,
    country,
    footprint?.countries?.map((code) => countryByCode(code)?.name),
  ].join(' '),
);

export async function buildSearchIndex(events: readonly HazardEvent[]): Promise<SearchIndex> {
  const texts: string[] = [];
  const positions = new Map<string, number>();
  const textOfEvent = await mapSliced(events, (event) => {
    const words = wordsOf(event);
    if (!positions.has(words)) {
      positions.set(words, texts.length);
      texts.push(` ${foldText([words, ...(event.country ? namesOfCountry(event.country) : [])].join(' '))}`);
    }
    return positions.get(words)!;
  });
  return { events, texts, textOfEvent };
}

/** Matches the starts of words, so that "Oman" does not bring Romania; only if that finds nothing, any part of a word. */
export function searchEvents({ events, texts, textOfEvent }: SearchIndex, query: string): readonly HazardEvent[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return [];
  const matching = (parts: string[]) => texts.map((text) => parts.every((part) => text.includes(part)));
  const atWordStarts = matching(words.map((word) => ` ${word}`));
  const matches = atWordStarts.includes(true) ? atWordStarts : matching(words);
  return events.filter((_, position) => matches[textOfEvent[position]!]);
}
