import { isInformationProduct, isInternational, regionOf } from '@lib/tsunami/products';
import { sumUp, type Block } from './blocks';
import { readStamp } from './clock';
import { oneLine } from './names';
import { originOf } from './origin';
import type { Reading } from './reading';
import { readRegional, vtecsIn } from './regionalText';
import { conclusionOf } from './statement';
import { findPosition, readArrivals, readSites, readWaves } from './tables';
import { bulletsOf, readTeletype, TEST_MARK, type Teletype } from './teletype';
import { readThreat } from './threatText';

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

function readBlocks(teletype: Teletype): { blocks: Block[]; blank?: boolean } {
  const { product, masthead } = teletype;
  const region = regionOf(product);
  if (region ? isInformationProduct(product) : masthead.includes('INFORMATION STATEMENT')) {
    return { blocks: [{ category: 'information', area: {} }] };
  }
  return isInternational(region) ? readThreat(teletype) : { blocks: readRegional(teletype) };
}

function isTest({ text, masthead, headlines }: Teletype): boolean {
  const vtecs = vtecsIn(text);
  if (vtecs.length > 0 && vtecs.every((vtec) => vtec.isTest)) return true;
  return /\b(?:TEST|EXERCISE)\b/.test(masthead) || headlines.some((headline) => TEST_MARK.test(headline));
}

export function readText(text: string): Reading {
  const teletype = readTeletype(text);
  const { blocks, blank } = readBlocks(teletype);
  const { content, doubtful } = sumUp(blocks);
  const origin = readOrigin(teletype);
  return {
    about: { product: teletype.product, number: Number(/NUMBER (\d+)/.exec(teletype.masthead)?.[1]) || undefined },
    test: isTest(teletype),
    doubtful,
    blank,
    arrivals: readArrivals(teletype),
    content: {
      ...content,
      issuedMs: teletype.issuedMs,
      origin,
      sites: readSites(teletype, content.coasts ?? [], origin),
      waves: readWaves(teletype),
      statement: conclusionOf(bulletsOf(teletype.section(/^EVALUATION/))),
      text: teletype.text,
    },
  };
}
