import * as v from 'valibot';
import { countryAt, countryByName } from '@lib/geo/countries';
import { HAZARD_TYPES } from '@lib/model/event';
import { capitalised } from '@lib/util/text';
import { countriesPhrase, properName, regionPhrase } from '../parse/names';

export type Ring = [lon: number, lat: number][];

/** What the device keeps of an EONET event. */
export const EonetRecord = v.object({
  id: v.string(),
  type: v.picklist(HAZARD_TYPES),
  title: v.string(),
  description: v.optional(v.string()),
  closed: v.boolean(),
  lat: v.number(),
  lon: v.number(),
  firstMs: v.number(),
  lastMs: v.number(),
  page: v.optional(v.string()),
  /** `WF1028649` */
  gdacsIds: v.optional(v.array(v.string())),
  outline: v.optional(v.array(v.tuple([v.number(), v.number()]))),
  areaKm2: v.optional(v.number()),
  /** Storms only, oldest first. */
  track: v.optional(
    v.array(v.pipe(v.tuple([v.number(), v.number(), v.number(), v.nullable(v.number())]), v.readonly())),
  ),
});
export type EonetRecord = v.InferOutput<typeof EonetRecord>;

/** A volcano's one date is the start of its eruption, however long that lasts. */
export const isErupting = ({ type, closed }: EonetRecord) => type === 'volcano' && !closed;

/** "Flood in Peru 1104145", sometimes followed by a local name in brackets. */
const COPIED_FROM_GDACS = /^(\w+) in (.*?) ?\d{6,}(?: \((.+)\))?$/;
const NAMED_STORM = /^(?:[\w-]+ ){0,2}?(?:Storm|Depression|Cyclone|Hurricane|Typhoon) ([\w-]+)$/i;
const ENDS_IN_A_PLACE = /, ([^,]+)$/;

export const stormNameIn = (title: string) => NAMED_STORM.exec(title)?.[1];

/** The countries in the title of an event copied from GDACS. */
export function countriesIn(title: string): string[] {
  const names = COPIED_FROM_GDACS.exec(title)?.[2]?.split(',') ?? [];
  return names.flatMap((name) => countryByName(name)?.name ?? []);
}

export function countryOf({ type, title }: EonetRecord): string | undefined {
  return type === 'volcano' ? countryByName(ENDS_IN_A_PLACE.exec(title)?.[1] ?? '')?.name : countriesIn(title)[0];
}

/** "Wildfire 0450 COVE CREEK, Wheeler, Oregon" and "COVE CREEK (53) Wildfire, Wheeler, Oregon" lose their codes and county. */
function incidentTitle(title: string): string {
  const [incident = '', ...places] = title.split(', ');
  if (!/^Wildfire (?!in )|(Wildfire|Incident Complex)$|^Incident Complex /.test(incident)) return title;
  const bare = incident.replace(/\b(Wildfire|Incident Complex|Fire)\b|\(\d+\)|(^| )0\d{2,}\b|^.*\d - |~/gi, '');
  const name = capitalised(properName(bare.replace(/[\s_]+/g, ' ').trim()));
  return [name ? `${name} Fire` : 'Wildfire', ...places.slice(-1)].join(', ');
}

export function titleOf(record: EonetRecord): string {
  const { type, title } = record;
  const [, hazard, , localName] = COPIED_FROM_GDACS.exec(title) ?? [];
  if (!hazard || localName) return type === 'wildfire' ? incidentTitle(localName ?? title) : (localName ?? title);

  const named = countriesIn(title);
  const countries = named.length > 0 ? named : [countryAt(record)?.name ?? []].flat();
  const where = (type === 'wildfire' && regionPhrase(record, countries[0])) || countriesPhrase(countries);
  return where ? `${hazard} in ${where}` : hazard;
}
