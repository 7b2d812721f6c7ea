import type { WaveBand } from '@lib/tsunami/levels';
import type { Block } from './blocks';
import { splitPlaces } from './places';
import { bulletsOf, type Teletype } from './teletype';

const BANDS: readonly (readonly [RegExp, WaveBand])[] = [
  [/REACHING MORE THAN 3 METERS/, 'over-3'],
  [/REACHING 1 TO 3 METERS/, '1-3'],
  [/REACHING 0\.3 TO 1 METER/, '0.3-1'],
];
const HARMLESS = /LESS THAN 0\.3 METER/;
const HAZARDOUS = /HAZARDOUS TSUNAMI WAVES/;
const PASSED = /HAS (?:NOW )?(?:\w+LY )?PASSED|NO (?:LONGER A|FURTHER) TSUNAMI THREAT/;
const REMAINS_OF_FORECAST = /REACHING|ARE POSSIBLE|^HAZARDOUS|\.{3} AND /;
/** A full stop or a forecast's wording inside a list means that two have run together. */
const RUN_ON = /[A-Z]{3}\. |\b(?:TSUNAMI|METERS|LEVEL|POSSIBLE|COASTS|FORECAST)\b/;
const MAX_LIST_LENGTH = 4000;

function readForecast(bullet: string): Block | [] {
  const listAt = bullet.indexOf('COASTS OF ');
  if (listAt < 0) return REMAINS_OF_FORECAST.test(bullet) ? { area: {} } : [];
  const [lead, list] = [bullet.slice(0, listAt), bullet.slice(listAt + 'COASTS OF '.length)];
  const band = BANDS.find(([wording]) => wording.test(lead))?.[1];
  if (!band && HARMLESS.test(lead)) return [];
  if ((!band && !/POSSIBLE/.test(lead)) || list.length > MAX_LIST_LENGTH) return { area: {} };

  const area: Block['area'] = { places: splitPlaces(list).filter((place) => !RUN_ON.test(place.toUpperCase())) };
  const withinKm = Number(/WITHIN (\d+) (?:KM|KILOMETERS)/.exec(lead)?.[1]);
  if (withinKm) area.withinKm = withinKm;
  const isUnfinished = list.endsWith('...') || (band ? !list.endsWith('.') : !HAZARDOUS.test(lead));
  if (isUnfinished || RUN_ON.test(list)) area.partial = true;
  return { category: band ? { level: 'threat', band } : { level: 'threat' }, area };
}

/** An international message's forecast. It is `blank` when every wave is to stay under 0.3 m. */
export function readThreat({ section, headlines }: Teletype): { blocks: Block[]; blank?: boolean } {
  const [stray = '', ...bullets] = bulletsOf(section(/THREAT FORECAST/)).map((bullet) => bullet.toUpperCase());
  const evaluation = bulletsOf(section(/^EVALUATION/))
    .join(' ')
    .toUpperCase();
  const blocks = bullets.flatMap(readForecast);
  if (stray) blocks.push({ area: {} });

  const isFinal = headlines.some((headline) => /\bFINAL\b/.test(headline));
  const hasPassed = PASSED.test(evaluation) && !HAZARDOUS.test(evaluation);
  const blank = blocks.length === 0 && bullets.some((bullet) => HARMLESS.test(bullet)) && !HAZARDOUS.test(evaluation);
  const hasEnded = isFinal ? blocks.length === 0 || hasPassed : blank && hasPassed;
  return hasEnded ? { blocks: [{ category: 'cancellation', area: {} }] } : { blocks, blank };
}
