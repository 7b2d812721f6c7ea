import { nameList } from '@lib/util/text';
import { MINUTE } from '@lib/util/time';
import type { Units } from '@lib/util/units';
import type { AlertedCoast } from './bulletin';
import type { Danger, Level, WaveBand } from './tsunamiLevels';

export const LEVEL_WORDS: Record<Level, string> = {
  warning: 'Warning',
  threat: 'Threat',
  advisory: 'Advisory',
  watch: 'Watch',
};

export const levelName = (level: Level) => `Tsunami ${LEVEL_WORDS[level]}`;

const HEIGHTS: Record<WaveBand, Record<Units, string>> = {
  'over-3': { metric: 'over 3 m', imperial: 'over 10 ft' },
  '1-3': { metric: 'of 1 to 3 m', imperial: 'of 3 to 10 ft' },
  '0.3-1': { metric: 'of 0.3 to 1 m', imperial: 'of 1 to 3 ft' },
};

/** "Warning", "Waves of 1 to 3 m" */
export function dangerLabel({ level, band }: Danger, units: Units): string {
  if (level !== 'threat') return LEVEL_WORDS[level];
  return band ? `Waves ${HEIGHTS[band][units]}` : 'Hazardous waves';
}

/** The first sentence stands alone where there is room for only one. */
const ACTIONS: Record<Level, readonly [string, string]> = {
  warning: ['Go to high ground or inland', 'Follow local officials'],
  threat: ['Keep away from the shore', 'Follow your national authorities'],
  advisory: ['Stay out of the water and off the shore', 'Follow local officials'],
  watch: ['Get ready to leave the coast', 'Stay alert for updates'],
};

export const briefAction = (level: Level) => ACTIONS[level][0];

/** An international threat is a forecast for governments and not an order, so it is worded as one. */
export function whatToDo(danger: Danger, units: Units): string {
  const [first, second] = ACTIONS[danger.level];
  const forecast =
    danger.level === 'threat' ? ` ${dangerLabel(danger, units)} are forecast as possible on some coasts.` : '';
  return `${first}.${forecast} ${second}.`;
}

export const MAY_BE_INCLUDED =
  'Terrawake cannot tell whether this coast is included. Read the bulletin and follow local officials.';
export const NO_ALL_CLEAR = 'This is not an all-clear. Follow local officials.';
export const SETS_NO_ALERT = 'This statement sets no tsunami alert for the coast that it is written for.';
export const ENDED = 'Strong currents can go on for hours. Wait for local officials before going back.';
export const LAPSED = 'No longer reported: the bulletins stopped without an ending.';
export const NOT_SERVED =
  'Tsunamis can reach this coast, but neither warning center writes for it. Rely on your national tsunami service.';
export const NO_SUBSTITUTE =
  'Terrawake checks about every 30 minutes, when your phone allows. It is no substitute for sirens or official alerts. After strong shaking, leave the shore at once.';

export const cannotWarn = (places: string) => `Terrawake cannot warn ${places} of tsunamis`;

/** What each threshold lets through. Other countries get forecast heights in place of the US and Canadian levels. */
export const ALERTS_FROM = {
  watch: 'Every level, and every international threat',
  advisory: 'Advisories, warnings and every international threat',
  warning: 'Warnings, and international threats from 1 m. A first threat, which has no height yet, will not alert',
};

const namesOfCoast = ({ stretch, places = [] }: AlertedCoast) => (stretch ? [stretch.name] : places);

/** "Chile, Japan and 3 more" */
export function listCoasts(coasts: readonly AlertedCoast[], shown?: number): string {
  const names = coasts.flatMap(namesOfCoast);
  return nameList(
    coasts.some(({ partial }) => partial) ? [...names.slice(0, shown ?? 2), 'possibly others'] : names,
    shown,
  );
}

/** "Tsunami Warning for Honolulu". With no danger, it is the wording of a doubt. */
export const coastHeadline = (danger: Danger | undefined, places: string) =>
  danger ? `${levelName(danger.level)} for ${places}` : `Tsunami alert may include ${places}`;

/** A countdown. Waves go on for hours after the first, so a time that has passed never reads as "over". */
export function arrivalWords(arrivalMs: number, now: number): string {
  const minutes = Math.floor((arrivalMs - now) / MINUTE);
  if (minutes < 1) return 'waves may be arriving now';
  return minutes < 60 ? `in ${minutes}m` : `in ${Math.floor(minutes / 60)}h ${minutes % 60}m`;
}
