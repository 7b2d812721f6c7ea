import { countyName, stateByCode, US_STATES } from '@lib/geo/usAreas';
import type { Relay, Stretch } from '@lib/model/bulletin';
import { REGIONS, type RegionId } from '@lib/model/tsunamiProducts';
import { isMainland } from '@lib/tsunami/coast/territories';
import { commaJoined, nameList } from '@lib/util/text';
import { oneLine, partsIn, stretchName } from '../tsunami/read/names';
import { readArrivals, readEarliestArrival } from '../tsunami/read/tables';
import type { AlertRow } from './alertRow';
import { footprintOf, markerOf, namesByState, pageAt } from './area';
import type { AreaMessage } from './parse';
import { relayedLevelOf } from './products';

/** Every other state's coast is on the Atlantic. */
// prettier-ignore
const REGIONS_BY_STATE: Record<string, RegionId> = {
  AK: 'us-pacific', WA: 'us-pacific', OR: 'us-pacific', CA: 'us-pacific', HI: 'hawaii', GU: 'marianas', MP: 'marianas',
  AS: 'american-samoa', PR: 'puerto-rico', VI: 'puerto-rico',
};

const HINT = /,? WHICH IS .*?(?=,? INCLUDING |$)|\.+$/i;
const CLOSING_STATE = new RegExp(`,? (${US_STATES.map(({ name }) => name).join('|')})(?=,? INCLUDING |$)`, 'i');

/** "FROM CAPE MENDOCINO CALIFORNIA TO THE OREGON/CAL. BORDER", worded as a bulletin's stretch is. */
function stretchIn(headline: string, zones: string[]): Stretch | undefined {
  const ends = /\bFROM (.+?) TO (.+)/i.exec(oneLine(headline))?.slice(1);
  const words = ends?.map((end) => end.replace(HINT, '').replace(CLOSING_STATE, ', $1')).join(' TO ');
  return words ? { name: stretchName(words), parts: partsIn(words), zones } : undefined;
}

const FEW_COUNTIES = 3;

function areaName({ counties }: AreaMessage, stateCodes: string[], region: RegionId): string {
  const states = nameList(
    stateCodes.flatMap((code) => stateByCode(code)?.name ?? []),
    Infinity,
  );
  const names = counties.flatMap((fips) => countyName(fips) ?? []);
  if (names.length > 0 && names.length <= FEW_COUNTIES) return commaJoined(nameList(names), states);
  return isMainland(region) ? `parts of ${states}` : REGIONS[region].name;
}

/** A tsunami alert's messages, as copies of a warning center's bulletins. Nothing for any other alert. */
export function relaysOf({ product, areas }: AlertRow): Relay[] | undefined {
  const level = relayedLevelOf(product);
  if (!level) return undefined;
  return areas.map((message) => {
    const { counties, headline = '', description = '', sentMs: issuedMs, expiresMs, cancels, lapsed } = message;
    const stateCodes = namesByState([message]).map(([code]) => code);
    const region = stateCodes.map((code) => REGIONS_BY_STATE[code]).find(Boolean) ?? 'us-atlantic';
    const zones = message.zones.map(({ code }) => code);
    const stretch = isMainland(region) ? stretchIn(headline, zones) : undefined;
    const text = { text: description, issuedMs, section: () => [] };
    return {
      source: 'nws',
      level,
      state: cancels ? 'ended' : lapsed ? 'lapsed' : 'inForce',
      region,
      zones,
      counties,
      stretch,
      name: stretch?.name ?? areaName(message, stateCodes, region),
      arrivals: readArrivals(text),
      earliestArrivalMs: readEarliestArrival(text),
      issuedMs,
      expiresMs,
      url: pageAt(markerOf(footprintOf([message]))),
    };
  });
}
