import { countryByCode, countryByName } from '@lib/geo/countries';
import { stateByCode, US_STATES } from '@lib/geo/usAreas';
import type { Offset } from '@lib/model/event';
import { capitalised } from '@lib/util/text';

const FROM_A_TOWN = /^(\d+) ?km ([NSEW]{1,3}) of (.+)$/;
const NAMED_QUAKE = /^(?:The )?\d{4} (.+) Earthquake(?: Sequence)?$/i;

interface Area {
  label: string;
  country?: string;
  region?: string;
}

const names = new Map<string, ReturnType<typeof readName>>();

/** Reads how a place ends: "CA", "Alaska", "MX", "Burma (Myanmar)", "Japan region". */
function readArea(ending: string): Area {
  const name = ending.replace(/ region$/, '').replace(/^.+\((.+)\)$/, '$1');
  const state = stateByCode(name) ?? US_STATES.find((candidate) => candidate.name === name);
  // Georgia is a state and a country, so the position decides.
  if (name === 'Georgia') return { label: name };
  if (state) return { label: state.name, country: countryByCode('US')?.name, region: state.name };
  const country = (name.length === 2 ? countryByCode(name) : countryByName(name))?.name;
  return { label: country ?? ending, country };
}

/** Thousands of quakes share a few hundred names, so each is read once. */
function readName(text: string): Area & { locality: string } {
  const known = names.get(text);
  if (known) return known;
  const comma = text.lastIndexOf(',');
  const ending = text.slice(comma + 1).trim();
  const { label: area, country, region } = readArea(ending);
  const locality = comma > 0 ? text.slice(0, text.indexOf(',')) : '';
  const alone = ending.endsWith(' region') ? ending : area;
  const name = { label: locality && locality !== area ? `${locality}, ${area}` : alone, locality, country, region };
  names.set(text, name);
  return name;
}

/** Splits "50 km S of Pāhala, Hawaii" into a name fit for a title, its distance, and the land that it names. */
export function readPlace(place: string): Area & { offset?: Offset } {
  const away = FROM_A_TOWN.exec(place);
  const { label, locality, country, region } = readName(
    away?.[3] ?? NAMED_QUAKE.exec(place)?.[1]?.replace(' Peninsula,', ',') ?? place,
  );
  const offset = away ? { km: Number(away[1]), direction: away[2]!, from: locality || label } : undefined;
  return { label: away ? label : capitalised(label), country, region, offset };
}
