// Builds assets/atlas.json, the borders and country sizes of the browser's map: npx tsx dev/assets/atlas.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { iso1N3Code } from '@rapideditor/country-coder';
import { mesh } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import countries from '@assets/geo/countries.json';
import type { Ring } from '@lib/geo/rings';
import { thinGroups, type Path } from '@lib/geo/thin';
import type { Atlas } from '@lib/map/atlas';
import { worldX, worldY } from '@lib/map/viewport';
import { areaOf, readAtlas, readPackageJson } from './geo/shapes';

const WORLD = 'world-atlas/countries-50m.json';
const FINENESS = { tolerance: 0.01, mostCorners: 30_000 };

// Natural Earth draws who holds the ground. The app names places as the UN and the hazard feeds do.
const PART_OF: Record<string, string> = { 'N. Cyprus': 'Cyprus', Somaliland: 'Somalia' };
const cutsOffCrimea = (line: Path) => line.every(([lon, lat]) => lon > 33 && lon < 36 && lat > 45 && lat < 47);

function ownerOf({ properties }: GeometryObject): string {
  const { name } = properties as { name: string };
  return PART_OF[name] ?? name;
}

/** The lines where two areas meet, each once. Coasts are left to the imagery. */
function bordersIn(file: string, layer: string): Path[] {
  const topology = readPackageJson<Topology<Record<string, GeometryCollection>>>(file);
  return mesh(topology, topology.objects[layer]!, (a, b) => ownerOf(a) !== ownerOf(b)).coordinates as Path[];
}

const land = readAtlas(WORLD, 'countries');
const drawnArea = (ring: Ring) => areaOf(ring.map(([lon, lat]) => [worldX(lon), worldY(lat)]));

function sideOf(code: string): number {
  const number = iso1N3Code(code, { level: 'territory' });
  const rings = land.flatMap((shape) => (shape.id === number ? shape.rings : []));
  return Number(Math.sqrt(Math.max(0, ...rings.map(drawnArea))).toFixed(4));
}

const [countryBorders = [], stateBorders = []] = thinGroups(
  [
    bordersIn(WORLD, 'countries').filter((line) => !cutsOffCrimea(line)),
    bordersIn('us-atlas/states-10m.json', 'states'),
  ],
  FINENESS,
);
const countrySides = countries.map(({ code }): [string, number] => [code, sideOf(code)]).sort((a, b) => b[1] - a[1]);
const atlas: Atlas = { countryBorders, stateBorders, countrySides };
writeFileSync(path.join(__dirname, '../../assets/atlas.json'), `${JSON.stringify(atlas)}\n`);
