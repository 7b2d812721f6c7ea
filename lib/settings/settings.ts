import * as v from 'valibot';
import { NamedPoint } from '@lib/geo/place';
import { DAY_RANGES, HAZARD_TYPES } from '@lib/model/event';
import { SEVERITIES } from '@lib/model/severity';
import { SOURCE_IDS } from '@lib/model/sources';
import type { RecordFormat } from '@lib/storage/userRecord';
import { EpochMs, lenient, listOf } from '@lib/util/fields';
import { UNITS } from '@lib/util/units';

export const RADII_KM = [100, 250, 500, 1000] as const;

const someOf = <const Options extends readonly string[]>(options: Options) =>
  v.fallback(v.pipe(v.custom<unknown>(Array.isArray), listOf(v.picklist(options))), () => [...options]);

const Settings = v.object({
  dayRange: v.fallback(v.picklist(DAY_RANGES), 7),
  enabledSources: someOf(SOURCE_IDS),
  enabledTypes: someOf(HAZARD_TYPES),
  nearbyRadiusKm: v.fallback(v.picklist(RADII_KM), 500),
  units: v.fallback(v.picklist(UNITS), 'metric'),

  alertsOn: v.fallback(v.boolean(), false),
  alertsOnSinceMs: lenient(EpochMs),
  alertOfferAnswered: v.fallback(v.boolean(), false),
  alertMinSeverity: v.fallback(v.picklist(SEVERITIES), 'severe'),
  /** Takes the place of `alertMinSeverity` for a type. */
  typeThresholds: v.fallback(
    v.object(v.entriesFromList(HAZARD_TYPES, lenient(v.picklist([...SEVERITIES, 'off'])))),
    {},
  ),
  watchlistAlerts: v.fallback(v.boolean(), true),

  manualLocation: lenient(NamedPoint),
  lastPosition: lenient(v.object({ ...NamedPoint.entries, seenMs: EpochMs })),
  savedPlaces: listOf(NamedPoint),
});
export type Settings = v.InferOutput<typeof Settings>;

type Fields = Record<string, unknown>;

/** What format 1 could have listed as on. Anything added since was never switched off. */
const FORMAT_1 = {
  sources: ['usgs', 'reliefweb', 'ptwc', 'ntwc', 'nws', 'gdacs', 'usdm', 'asap', 'eonet', 'firms'],
  types: ['earthquake', 'tsunami', 'wildfire', 'storm', 'flood', 'volcano', 'ice', 'drought', 'other'],
};

const allBut = (all: readonly string[], listed: unknown) =>
  Array.isArray(listed) ? all.filter((member) => !listed.includes(member)) : undefined;

function read(data: unknown): Settings {
  const fields = { ...(data as Fields) };
  return v.parse(Settings, {
    enabledSources: allBut(SOURCE_IDS, fields.disabledSources),
    enabledTypes: allBut(HAZARD_TYPES, fields.disabledTypes),
    ...fields,
  });
}

const listingWhatIsOff = (
  { enabledSources, enabledTypes, ...rest }: Fields,
  all: Record<'sources' | 'types', readonly string[]>,
) => ({
  ...rest,
  disabledSources: allBut(all.sources, enabledSources),
  disabledTypes: allBut(all.types, enabledTypes),
});

/** The fields whose defaults would stop alerts. */
const AlertEssentials = v.object({
  alertsOn: v.boolean(),
  manualLocation: v.optional(NamedPoint),
  savedPlaces: v.optional(v.array(NamedPoint)),
});

/** Storage lists the sources and types that are off, so that one added later starts on. */
export const settingsFormat: RecordFormat<Settings> = {
  name: 'settings',
  version: 2,
  read,
  write: (settings) => listingWhatIsOff(settings, { sources: SOURCE_IDS, types: HAZARD_TYPES }),
  upgrade: (data) => listingWhatIsOff(data as Fields, FORMAT_1),
  // A miss is worse than an unwanted alert, so alerts stay on unless they are known to have been off.
  salvage: (data) =>
    v.is(AlertEssentials, data)
      ? undefined
      : { ...read(data), alertsOn: (data as Fields | undefined)?.alertsOn !== false },
};

export const withMember = <Member>(list: readonly Member[], member: Member, included: boolean) => [
  ...list.filter((other) => other !== member),
  ...(included ? [member] : []),
];
