import { countryByCode } from '@lib/geo/countries';
import { SEPARATOR, TOWN_NUMBER_DIGITS } from '@lib/geo/degreeGrid';
import { boundsHold, SMALL_TOWN, type AreaRow, type Bounds, type Gazetteer, type RegionRow } from '@lib/geo/gazetteer';
import { keyOf } from '@lib/geo/spelling';
import { byPopulation } from '@lib/geo/towns';
import { compareText, foldText } from '@lib/util/text';
import { codesOfRegion, namesOfCountry, namesOfRegion } from './areaNames';
import { addTo, packNumbers } from './grids';
import { ISLANDS } from './islands';
import { keysOf, OTHER_NAMES } from './townNames';
import type { SourceTown } from './towns';

const TOWNS_PER_AREA = 15;
/** Where people name the county or province below the region: "Legazpi, Albay", "Plymouth, Devon". */
const ADDRESSED_BY_COUNTY = ['ES', 'FR', 'GB', 'IE', 'IT', 'PH'];
const COUNTY_TITLE =
  /^(Prov[ií]nci[ae]|Département|Città metropolitana|.*(Borough|County|City|District)) (of |d[aeiu]\w* (la |l')?|d')?/i;
/** Covers the rounding of a small town's position. */
const MARGIN_DEGREES = 0.02;

interface Area {
  names: string[];
  codes?: string;
  extent: AreaRow[2];
  /** Largest first. */
  towns: SourceTown[];
}

function grouped(towns: SourceTown[], groupOf: (town: SourceTown) => string): SourceTown[][] {
  const groups = new Map<string, SourceTown[]>();
  for (const town of towns) addTo(groups, groupOf(town), town);
  return [...groups.values()];
}

function packTown({ name, lat, lon, population }: SourceTown): string {
  const { positionDigits, stepsPerDegree, peoplePerSizeSquared } = SMALL_TOWN;
  const steps = [lat + 90, lon + 180].map((degrees) => Math.round(degrees * stepsPerDegree));
  const size = Math.round(Math.sqrt(population / peoplePerSizeSquared));
  return (
    packNumbers(steps, positionDigits) + packNumbers([size], 1) + name.replace(/[^ -~]|[%;]/gu, encodeURIComponent)
  );
}

/** Every key that finds a town, besides that of its own name. */
function listOtherKeys(towns: SourceTown[]): [key: string, town: SourceTown][] {
  const unclaimed = new Map(Object.entries(OTHER_NAMES));
  return towns.flatMap((town) => {
    const { name, recentName = name, countryCode } = town;
    const names = [name, recentName, ...(unclaimed.get(name) ?? [])];
    unclaimed.delete(name);
    // Panamá is Panama City wherever the country could be meant.
    if (keyOf(name) === keyOf(countryByCode(countryCode)!.name)) names.push(`${name} City`);
    const keys = [...new Set(names.flatMap(keysOf))].filter((key) => key && key !== keyOf(name));
    return keys.map((key): [string, SourceTown] => [key, town]);
  });
}

function listCountries(towns: SourceTown[]): Area[] {
  return grouped(towns, (town) => town.countryCode).map((own) => {
    const country = countryByCode(own[0]!.countryCode)!;
    return { names: namesOfCountry(country), codes: country.code3, extent: country.code, towns: own };
  });
}

function listRegions(regions: SourceTown[][]): Area[] {
  return regions.flatMap((towns, extent) => {
    const { countryCode, region } = towns[0]!;
    if (!region) return [];
    return { names: namesOfRegion(countryCode, region), codes: codesOfRegion(countryCode, region), extent, towns };
  });
}

function around(parts: Bounds[]): Bounds {
  const edges = (side: number) => parts.map((part) => Number(part[side]!.toFixed(2)));
  return [Math.min(...edges(0)), Math.min(...edges(1)), Math.max(...edges(2)), Math.max(...edges(3))];
}

/** A county with a larger town's name, such as Norfolk, narrows a search but offers no towns of its own. */
function listCounties(towns: SourceTown[], listed: SourceTown[]): Area[] {
  const townKeys = new Set([...listed.map(({ name }) => name), ...Object.values(OTHER_NAMES).flat()].map(keyOf));
  const addressed = towns.filter((town) => town.county && ADDRESSED_BY_COUNTY.includes(town.countryCode));
  return grouped(addressed, (town) => `${town.countryCode} ${town.county}`).map((own) => {
    const name = own[0]!.county!.replace(COUNTY_TITLE, '');
    const extent = around(
      own.map(({ lat, lon }) => [
        lat - MARGIN_DEGREES,
        lon - MARGIN_DEGREES,
        lat + MARGIN_DEGREES,
        lon + MARGIN_DEGREES,
      ]),
    );
    return { names: [name], extent, towns: townKeys.has(keyOf(name)) ? [] : own };
  });
}

function listIslands(towns: SourceTown[]): Area[] {
  return Object.entries(ISLANDS).map(([names, [countryCodes, ...parts]]) => {
    const holds = (town: SourceTown) =>
      countryCodes.includes(town.countryCode) && parts.some((part) => boundsHold(part, town));
    return { names: names.split(', '), extent: around(parts), towns: towns.filter(holds) };
  });
}

/** Folded, and also as people shorten them: "St Kitts & Nevis". */
const formsOf = (name: string) =>
  [foldText(name)]
    .flatMap((form) => [form, form.replace(/\bsaint\b/g, 'st')])
    .flatMap((form) => [form, form.replaceAll(' and ', ' ')]);

const peopleIn = ({ towns }: Area) => towns.slice(0, TOWNS_PER_AREA).reduce((sum, town) => sum + town.population, 0);

/** As lib/geo/gazetteer.ts reads it. `listed` are the towns of towns.json, in their order there. */
export function packGazetteer(listed: SourceTown[], small: SourceTown[]): Gazetteer {
  const towns = [...listed, ...small].sort(byPopulation);
  const numbers = new Map(listed.map((town, number) => [town, number]));
  const packed = (some: SourceTown[]) =>
    packNumbers(
      some.map((town) => numbers.get(town)!),
      TOWN_NUMBER_DIGITS,
    );

  const byRegion = grouped(towns, ({ countryCode, region }) => `${countryCode} ${region}`);
  const regions = byRegion.map((own): RegionRow => {
    const { countryCode, region } = own[0]!;
    const unlisted = own.filter((town) => !numbers.has(town));
    const row = [numbers.size, unlisted.map(packTown).join(SEPARATOR.part), countryCode] as const;
    for (const town of unlisted) numbers.set(town, numbers.size);
    return region ? [...row, region] : [...row];
  });

  function packArea({ names, codes = '', extent, towns: own }: Area): AreaRow {
    const forms = [...new Set(names.flatMap(formsOf))].join(SEPARATOR.part);
    const row = [forms, packed(own.slice(0, TOWNS_PER_AREA)), extent] as const;
    return foldText(codes) ? [...row, foldText(codes)] : [...row];
  }

  const inOrder = (keyed: [key: string, town: SourceTown][]) => keyed.sort(([a], [b]) => compareText(a, b));
  const parts = [...listRegions(byRegion), ...listCounties(towns, listed), ...listIslands(towns)].sort(
    (a, b) => peopleIn(b) - peopleIn(a),
  );
  return {
    regions,
    areas: [...listCountries(towns), ...parts].map(packArea),
    byKey: inOrder(towns.map((town) => [keyOf(town.name), town]))
      .map(([, town]) => packed([town]))
      .join(''),
    otherKeys: inOrder(listOtherKeys(towns)).map(([key, town]) => packed([town]) + key),
  };
}
