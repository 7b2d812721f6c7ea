import { distanceTo } from '@lib/events/distance';
import { preloadGazetteer } from '@lib/geo/gazetteer';
import type { Town } from '@lib/geo/towns';
import type { HazardEvent, HazardType } from '@lib/model/event';
import type { NewsItem } from '@lib/model/news';
import { BANDS } from '@lib/model/severity';
import { isAreaWarning, isHotspot } from '@lib/model/sources';
import { forEachSliced } from '@lib/util/async';
import { commaJoined, counted, foldText, nameList, wholeNumber } from '@lib/util/text';
import { hazardsBeginning, type EventTest } from './hazardNames';
import { reachOf } from './reach';
import { concernsArea, mentions, type Area } from './searchAreas';
import { AROUND_TOWN_KM, candidatesFor, groupsOf } from './searchIndex';
import { readQuery } from './searchQuery';
import { beginsAWord, wholeWords } from './searchText';

/** One or two letters begin some name near almost every hotspot. */
const FEWEST_LETTERS_FOR_HOTSPOTS = 3;

/** The place that a search named. */
export interface FoundPlace {
  /** "Japan: 1 tsunami and 12 earthquakes. 1 is severe or worse." */
  summary: string;
  /** What a report about it would call it. */
  names: readonly string[];
}

export interface SearchResult {
  /** In the order given. */
  events: readonly HazardEvent[];
  place?: FoundPlace;
}

const NOUNS: Partial<Record<HazardType | 'hotspot' | 'weather alert', [singular: string, plural?: string]>> = {
  volcano: ['volcano', 'volcanoes'],
  ice: ['ice event'],
  other: ['other event'],
};

function summarise(where: string, events: readonly HazardEvent[]): string {
  const counts = new Map<keyof typeof NOUNS, number>();
  let severe = 0;
  for (const event of events) {
    const kind = isHotspot(event) ? 'hotspot' : isAreaWarning(event) && !event.tsunami ? 'weather alert' : event.type;
    counts.set(kind, (counts.get(kind) ?? 0) + 1);
    if (event.severityScore >= BANDS.severe.from) severe++;
  }
  const kinds = [...counts].map(([kind, count]) => counted(count, NOUNS[kind]?.[0] ?? kind, NOUNS[kind]?.[1]));
  const worst = severe > 0 ? ` ${wholeNumber(severe)} ${severe === 1 ? 'is' : 'are'} severe or worse.` : '';
  return `${where}: ${nameList(kinds, Infinity) || 'no events listed'}.${worst}`;
}

function placeOfAreas(areas: readonly Area[], events: readonly HazardEvent[]): FoundPlace {
  const names = [...new Set(areas.map(({ name }) => name))];
  const isBoth = (name: string) =>
    new Set(areas.filter((area) => area.name === name).map(({ state }) => state)).size > 1;
  const where = nameList(names.map((name) => (isBoth(name) ? `${name} (country and US state)` : name)));
  return { names, summary: summarise(where, events) };
}

const placeOfTown = ({ name, region, country, countryCode }: Town, events: readonly HazardEvent[]): FoundPlace => ({
  names: [name, country],
  summary: summarise(`Around ${commaJoined(name, countryCode === 'US' ? region : country)}`, events),
});

const always: EventTest = () => true;
const anyOf = (tests: readonly EventTest[]) =>
  tests.length > 0 ? tests.reduce((a, b) => (event) => a(event) || b(event)) : always;

/** Does ahead, in slices, what the first key would wait for. */
export async function prepareSearch(events: readonly HazardEvent[]): Promise<void> {
  await preloadGazetteer();
  await groupsOf(events);
}

/** Finds what a typed text asks for, in slices. After `signal` is aborted the result is incomplete. */
export async function searchEvents(
  events: readonly HazardEvent[],
  typed: string,
  now: number,
  signal?: AbortSignal,
): Promise<SearchResult> {
  const query = readQuery(typed);
  const { hazards, areas, phrases } = query;
  if (hazards.length + areas.length + phrases.length === 0) return { events: [] };

  const isOfHazard = anyOf(hazards);
  const isInArea = anyOf(areas.map((area) => concernsArea(area, now)));
  const aroundTown = new Set<HazardEvent>();
  const phraseTests = phrases.map(({ text, town }): EventTest => {
    const isWorded = anyOf([beginsAWord(text), ...hazardsBeginning(text)]);
    return (event) => {
      if (town && (distanceTo(event, town, AROUND_TOWN_KM) ?? reachOf(event, town, now))) {
        aroundTown.add(event);
        return true;
      }
      return isInArea(event) && isWorded(event);
    };
  });
  const isAskedFor = phrases.length > 0 ? phraseTests.reduce((a, b) => (event) => a(event) && b(event)) : isInArea;
  const takesHotspots = areas.length > 0 || foldText(typed).length >= FEWEST_LETTERS_FOR_HOTSPOTS;

  const found: HazardEvent[] = [];
  let stopped = false;
  signal?.addEventListener('abort', () => (stopped = true));
  await forEachSliced(await candidatesFor(query, events, takesHotspots), (event) => {
    if (!stopped && isOfHazard(event) && isAskedFor(event)) found.push(event);
  });

  // Among other words, or when only titles match, a town's name was more likely meant as something else.
  const town = phrases.length === 1 && (aroundTown.size > 0 || found.length === 0) ? phrases[0]!.town : undefined;
  if (town) return { events: found, place: placeOfTown(town, [...aroundTown]) };
  return { events: found, place: areas.length > 0 ? placeOfAreas(areas, found) : undefined };
}

/** The relief reports that are filed under a place, or name it in their title. */
export function reportsAbout({ names }: FoundPlace, news: readonly NewsItem[]): NewsItem[] {
  const tests = names.map(mentions);
  return news.filter(
    ({ kind, country = '', title }) =>
      kind === 'report' && tests.some((isMentionedIn) => isMentionedIn(wholeWords(`${country} ${title}`))),
  );
}
