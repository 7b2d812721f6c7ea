import { countryByCode, namesOfCountry } from '@lib/geo/countries';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { mapSliced } from '@lib/util/async';
import { foldText } from '@lib/util/text';

/** Many hotspots read alike, so each distinct text is folded and matched once. */
export interface SearchIndex {
  events: readonly HazardEvent[];
  texts: readonly string[];
  textOfEvent: readonly number[];
}

const wordsOf = ({ title, type, region, country, offset, footprint }: HazardEvent) =>
  [
    title,
    HAZARD_LABELS[type],
    region,
    offset?.from,
    country,
    footprint?.countries?.map((code) => countryByCode(code)?.name),
  ].join(' ');

/** Outlives an index, so that the next one names and folds only the events that are new. */
const knownTexts = new WeakMap<HazardEvent, string>();

export async function buildSearchIndex(events: readonly HazardEvent[]): Promise<SearchIndex> {
  const folded = new Map<string, string>();
  function learnText(event: HazardEvent): string {
    const words = wordsOf(event);
    const text =
      folded.get(words) ?? ` ${foldText([words, ...(event.country ? namesOfCountry(event.country) : [])].join(' '))}`;
    folded.set(words, text);
    knownTexts.set(event, text);
    return text;
  }

  const texts: string[] = [];
  const positions = new Map<string, number>();
  const textOfEvent = await mapSliced(events, (event) => {
    const text = knownTexts.get(event) ?? learnText(event);
    if (!positions.has(text)) positions.set(text, texts.push(text) - 1);
    return positions.get(text)!;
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
