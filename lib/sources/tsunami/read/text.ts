import type { WaveBand } from '@lib/model/tsunamiLevels';
import { isInformationProduct, isInternational, regionOf } from '@lib/model/tsunamiProducts';
import { sumUp, type Block } from './blocks';
import { originOf } from './fields';
import { oneLine, splitPlaces } from './names';
import type { Reading } from './reading';
import { readRegional, vtecsIn } from './regionalText';
import { conclusionOf, instructionOf, sentencesOf } from './statement';
import { findPosition, readArrivals, readEarliestArrival, readSites, readWaves } from './tables';
import { bulletsOf, paragraphsOf, readStamp, readTeletype, TEST_MARK, type Teletype } from './teletype';

const BANDS: readonly (readonly [RegExp, WaveBand])[] = [
  [/REACHING MORE THAN 3 METERS/, 'over-3'],
  [/REACHING 1 TO 3 METERS/, '1-3'],
  [/REACHING 0\.3 TO 1 METER/, '0.3-1'],
];
const HARMLESS = /LESS THAN 0\.3 METER/;
const HAZARDOUS = /HAZARDOUS TSUNAMI WAVES/;
/** The evaluation keeps this whatever heights are forecast. */
const STOCK_LINE = /HAZARDOUS TSUNAMI WAVES ARE (?:FORECAST|POSSIBLE)(?: FOR SOME COASTS)?\./;
const ADVICE = /\b(?:ACTION SHOULD|ALL.CLEAR|CAUTION)\b/i;
const PASSED = /HAS (?:NOW )?(?:\w+LY )?PASSED|NO (?:LONGER A|FURTHER) TSUNAMI THREAT/;
const REMAINS_OF_FORECAST = /REACHING|ARE POSSIBLE|^HAZARDOUS|\.{3} AND /;
/** A full stop or a forecast's wording inside a list means that two have run together. */
const RUN_ON = /[A-Z]{3}\. |\b(?:TSUNAMI|METERS|LEVEL|POSSIBLE|COASTS|FORECAST)\b/;
const MAX_LIST_LENGTH = 4000;

function readForecast(bullet: string): Block | [] {
  const listAt = bullet.indexOf('COASTS OF ');
  if (listAt < 0) return REMAINS_OF_FORECAST.test(bullet) ? { area: {} } : [];
  const [entry, list] = [bullet.slice(0, listAt), bullet.slice(listAt + 'COASTS OF '.length)];
  const band = BANDS.find(([wording]) => wording.test(entry))?.[1];
  if (!band && HARMLESS.test(entry)) return [];
  if ((!band && !/POSSIBLE/.test(entry)) || list.length > MAX_LIST_LENGTH) return { area: {} };

  const area: Block['area'] = { places: splitPlaces(list).filter((place) => !RUN_ON.test(place.toUpperCase())) };
  const withinKm = Number(/WITHIN (\d+) (?:KM|KILOMETERS)/.exec(entry)?.[1]);
  if (withinKm) area.withinKm = withinKm;
  const isUnfinished = list.endsWith('...') || (band ? !list.endsWith('.') : !HAZARDOUS.test(entry));
  if (isUnfinished || RUN_ON.test(list)) area.partial = true;
  return { category: band ? { level: 'threat', band } : { level: 'threat' }, area };
}

const forecastBullets = ({ section }: Teletype) =>
  bulletsOf(section(/THREAT FORECAST/)).map((bullet) => bullet.toUpperCase());

const readBelowThreat = (teletype: Teletype) =>
  forecastBullets(teletype).flatMap((bullet) => {
    const [entry = '', list = ''] = bullet.split('COASTS OF ');
    return HARMLESS.test(entry) && !RUN_ON.test(list) ? splitPlaces(list) : [];
  });

/** An international message's forecast. One in which every wave stays under 0.3 m leaves no threat in force. */
function readThreat(teletype: Teletype): Block[] {
  const [stray = '', ...bullets] = forecastBullets(teletype);
  const evaluation = bulletsOf(teletype.section(/^EVALUATION/))
    .join(' ')
    .toUpperCase();
  const blocks = bullets.flatMap(readForecast);
  if (stray) blocks.push({ area: {} });

  const isFinal = teletype.headlines.some((headline) => /\bFINAL\b/.test(headline));
  const hasPassed = PASSED.test(evaluation) && !HAZARDOUS.test(evaluation);
  const isHarmless =
    bullets.some((bullet) => HARMLESS.test(bullet)) && !HAZARDOUS.test(evaluation.replace(STOCK_LINE, ''));
  const hasEnded = blocks.length === 0 ? isFinal || isHarmless : isFinal && hasPassed;
  return hasEnded ? [{ category: 'cancellation', area: {} }] : blocks;
}

/** Hawaii's layout has no list of actions, and gives its advice within the evaluation. */
const readInstruction = ({ section }: Teletype) =>
  instructionOf(paragraphsOf(section(/^RECOMMENDED ACTIONS/))) ??
  instructionOf(
    paragraphsOf(section(/^EVALUATION/))
      .flatMap(sentencesOf)
      .filter((sentence) => ADVICE.test(sentence)),
  );

function readOrigin({ text, issuedMs }: Teletype) {
  const field = (label: string) =>
    new RegExp(`^ *(?:[*] ${label}|${label} +-) (.{1,120})`, 'im').exec(text)?.[1]?.trim() ?? '';
  const [depth, depthUnit] = field('DEPTH').split(' ');
  return originOf({
    point: findPosition(field('COORDINATES').toUpperCase())?.point,
    timeMs: readStamp(oneLine(field('ORIGIN TIME')), issuedMs),
    location: field('LOCATION'),
    magnitude: field('MAGNITUDE'),
    depth,
    depthUnit,
  });
}

function readBlocks(teletype: Teletype): Block[] {
  const { product, masthead } = teletype;
  const region = regionOf(product);
  if (region ? isInformationProduct(product) : masthead.includes('INFORMATION STATEMENT')) {
    return [{ category: 'information', area: {} }];
  }
  return isInternational(region) ? readThreat(teletype) : readRegional(teletype);
}

function isTest({ text, masthead, headlines }: Teletype): boolean {
  const vtecs = vtecsIn(text);
  if (vtecs.length > 0 && vtecs.every((vtec) => vtec.isTest)) return true;
  return /\b(?:TEST|EXERCISE)\b/.test(masthead) || headlines.some((headline) => TEST_MARK.test(headline));
}

export function readText(text: string): Reading {
  const teletype = readTeletype(text);
  const { content, doubtful } = sumUp(readBlocks(teletype));
  const origin = readOrigin(teletype);
  return {
    about: { product: teletype.product, number: Number(/NUMBER (\d+)/.exec(teletype.masthead)?.[1]) || undefined },
    test: isTest(teletype),
    doubtful,
    arrivals: readArrivals(teletype),
    content: {
      ...content,
      issuedMs: teletype.issuedMs,
      origin,
      sites: readSites(teletype, content.coasts ?? [], origin),
      waves: readWaves(teletype),
      statement: conclusionOf(bulletsOf(teletype.section(/^EVALUATION/))),
      instruction: readInstruction(teletype),
      earliestArrivalMs: readEarliestArrival(teletype),
      belowThreat: readBelowThreat(teletype),
      text: teletype.text,
    },
  };
}
