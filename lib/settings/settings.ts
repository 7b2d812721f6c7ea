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

export const settingsFormat: RecordFormat<Settings> = {
  name: 'settings',
  version: 1,
  read: (data) => v.parse(Settings, { ...(data as object) }),
};

export const withMember = <Member>(list: readonly Member[], member: Member, included: boolean) => [
  ...list.filter((other) => other !== member),
  ...(included ? [member] : []),
];
