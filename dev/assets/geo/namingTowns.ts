import { KM_PER_DEGREE, RADIANS, wrapLongitude } from '@lib/geo/distance';
import type { Corner } from '@lib/geo/rings';
import type { UsState } from '@lib/geo/usAreas';
import { addTo, type Cells, cornerOfCell, type CutPart, WHOLE_CELL } from './grids';
import { clipRing } from './shapes';
import type { SourceTown } from './towns';

type NumberedTown = SourceTown & { number: number };

/** Far enough for Adak to name the last of the Aleutians, too short for the North Island to name the Kermadecs. */
const NAMING_LIMIT_DEGREES = 800 / KM_PER_DEGREE;

/** The towns that are the nearest to some spot in the cell: those whose Voronoi region meets it. */
function contenders(towns: NumberedTown[], cell: number): number[] {
  const { south, west } = cornerOfCell(cell);
  const squeeze = Math.cos((south + 0.5) * RADIANS);
  const squared = (town: NumberedTown, [x, y]: Corner) =>
    ((wrapLongitude(town.lon - west) - x) * squeeze) ** 2 + (town.lat - south - y) ** 2;
  const fromMiddle = towns.map((town) => Math.sqrt(squared(town, [0.5, 0.5])));
  const limit = Math.min(NAMING_LIMIT_DEGREES, Math.min(...fromMiddle) + Math.SQRT2);
  const near = towns.filter((_, index) => fromMiddle[index]! <= limit);
  const groundOf = (town: NumberedTown) =>
    near.reduce((ground, rival) => clipRing(ground, (spot) => squared(rival, spot) - squared(town, spot)), WHOLE_CELL);
  return near.filter((town) => groundOf(town).length > 0).map((town) => town.number);
}

/** Gives each part of a country the few towns that can name a point in it, and in the US those of each state too. */
export function addNamingTowns(
  countries: Cells<CutPart>,
  counties: Cells<CutPart>,
  states: UsState[],
  towns: SourceTown[],
): void {
  const byCountry = new Map<string, NumberedTown[]>();
  towns.forEach((town, number) => addTo(byCountry, town.countryCode, { ...town, number }));
  for (const [cell, parts] of countries) {
    const statesHere = states.filter(({ fips }) => counties.get(cell)?.some(({ areaId }) => areaId.startsWith(fips)));
    for (const part of parts) {
      const own = byCountry.get(part.areaId) ?? [];
      const byState = statesHere.map(({ name }) => own.filter(({ region }) => region === name));
      part.townNumbers = [...new Set([own, ...byState].flatMap((group) => contenders(group, cell)))];
    }
  }
}
