import type { AreaPart } from '@lib/geo/areaGrid';
import { countryAt, countryByCode, countryGrid, namesOfCountry } from '@lib/geo/countries';
import { townsByNumber } from '@lib/geo/towns';
import type { Stretch, TsunamiMessages } from '@lib/model/bulletin';
import { HAZARD_LABELS, type HazardEvent } from '@lib/model/event';
import { isHotspot } from '@lib/model/sources';
import { memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';

// Texts here are folded and have a space before each word, so that ` ${word}` finds only the beginnings of words.

export const wholeWords = (text: string) => ` ${foldText(text)} `;

const foldedCountries = new Map<string | undefined, string>([[undefined, '']]);

function countryText(name: string | undefined): string {
  if (!foldedCountries.has(name)) foldedCountries.set(name, ` ${foldText(namesOfCountry(name!).join(' '))}`);
  return foldedCountries.get(name)!;
}

const countriesText = (codes: readonly string[] = []) =>
  codes.map((code) => countryText(countryByCode(code)?.name)).join('');

/** Every coast that has been under a level, by name and by forecast zone. */
export const coastsAlerted = ({ threads, relays }: TsunamiMessages): Stretch[] => [
  ...threads
    .flatMap(({ bulletins }) => bulletins.flatMap(({ coasts }) => coasts))
    .flatMap(({ stretch, places = [] }) =>
      stretch ? [stretch] : places.map((name): Stretch => ({ name, zones: [] })),
    ),
  ...relays,
];

export const titleAndRegion = memoizeWeak(({ title, region = '' }: HazardEvent) => wholeWords(`${title} ${region}`));

const textOf = memoizeWeak((event: HazardEvent) => {
  const { type, offset, messages, country, footprint } = event;
  const elsewhere = messages
    ? coastsAlerted(messages)
        .map(({ name }) => name)
        .join(' ')
    : offset?.from;
  const kind = HAZARD_LABELS[type].toLowerCase();
  return `${titleAndRegion(event)}${kind} ${elsewhere ? foldText(elsewhere) : ''}${countryText(country)}${countriesText(footprint?.countries)}`;
});

const EVERY_HOTSPOT = ' satellite hotspot wildfire';

/** All that a spot in a one-degree cell could be named after. */
const namesInCell = memoizeWeak((parts: readonly AreaPart[]) => {
  const towns = townsByNumber(parts.flatMap(({ townNumbers }) => townNumbers));
  const names = new Set(towns.flatMap(({ name, region }) => [name, region]));
  return ` ${foldText([...names].join(' '))}${countriesText(parts.map(({ areaId }) => areaId))}`;
});

/** Every word that an event may be found by. It is the same for all the hotspots of a one-degree cell. */
export function possibleWords(event: HazardEvent): string {
  if (!isHotspot(event)) return textOf(event);
  const cell = countryGrid(event.lat, event.lon);
  return EVERY_HOTSPOT + (cell ? namesInCell(cell) : titleAndRegion(event));
}

/** Tests for words that begin with a folded phrase. Naming a hotspot takes a lookup, so only those that may match are named. */
export function beginsAWord(phrase: string) {
  const start = ` ${phrase}`;
  const fitsEveryHotspot = EVERY_HOTSPOT.includes(start);
  return (event: HazardEvent): boolean => {
    if (!isHotspot(event)) return textOf(event).includes(start);
    if (fitsEveryHotspot) return true;
    const cell = countryGrid(event.lat, event.lon);
    if (cell && !namesInCell(cell).includes(start)) return false;
    return countryText(countryAt(event)?.name).includes(start) || titleAndRegion(event).includes(start);
  };
}
