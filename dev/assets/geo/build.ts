/** Rebuilds assets/geo from the packages credited in THIRD_PARTY_NOTICES.md: `npx tsx dev/assets/geo/build.ts`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listCountries, readBorders } from './countries';
import { packGazetteer } from './gazetteer';
import { cutIntoParts, packParts } from './grids';
import { addNamingTowns } from './namingTowns';
import { readAtlas } from './shapes';
import { outlineShores, packShores, traceShores } from './shores';
import { readSmallTowns } from './smallTowns';
import { readTowns, tabulateTowns } from './towns';
import { listStates, readCounties, tabulateCounties } from './usAreas';

/** Escaped to ASCII, so that an engine can parse it as one-byte text. */
function write(name: string, content: unknown): void {
  const escape = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const json = JSON.stringify(content).replace(/[^ -~]/g, escape);
  writeFileSync(join(__dirname, '../../../assets/geo', `${name}.json`), `${json}\n`);
}

const states = listStates();
const counties = readCounties();
const countyParts = cutIntoParts(counties);
write('us-states', states);
write('counties', tabulateCounties(counties));
write('county-grid', packParts(countyParts));

const land = readAtlas('world-atlas/land-50m.json', 'land').map((shape) => ({ ...shape, id: 'L' }));
write('land-grid', packParts(cutIntoParts(land)));

const towns = readTowns();
write('towns', tabulateTowns(towns));

const borders = readBorders();
const countryParts = cutIntoParts(borders);
addNamingTowns(countryParts, countyParts, states, towns);
write('countries', listCountries(borders, towns));
write('country-grid', packParts(countryParts));

// Last, because shores and coastal towns are found with the grids written above.
const shores = traceShores(land, towns);
write('shore-grid', packShores(shores));
write('shore-outlines', outlineShores(shores));
write('gazetteer', packGazetteer(towns, readSmallTowns()));
