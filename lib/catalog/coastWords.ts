// What the banner and the sheet say about the user's own coasts.
import { timeZoneAt } from '@lib/geo/timeZone';
import { newestOf } from '@lib/model/bulletin';
import { SOURCES, type SourceId } from '@lib/model/sources';
import { rankOf } from '@lib/model/tsunamiLevels';
import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import {
  arrivalWords,
  briefAction,
  coastHeadline,
  dangerLabel,
  ENDED,
  LAPSED,
  LEVEL_WORDS,
  NO_ALL_CLEAR,
  NOT_SERVED,
} from '@lib/model/tsunamiWording';
import { serviceAt, shoresOf } from '@lib/tsunami/coast/shores';
import { dangerOf, issuerOf, type CoastStatus } from '@lib/tsunami/coast/status';
import { homeRegionOf, speaksFor } from '@lib/tsunami/coast/territories';
import { capitalised, dotted, nameList } from '@lib/util/text';
import { MINUTE, zonedMoment } from '@lib/util/time';
import { distanceLabel, heightLabel, type Units } from '@lib/util/units';
import type { MyCoast } from './myCoasts';

const SAME_PLACE_KM = 10;
export const LOWEST_THREAT: Record<Units, string> = { metric: '0.3 m', imperial: '1 ft' };

/** Speaks for the first of the alerted coasts, and names the others by level. */
export function bannerWords(alerted: readonly MyCoast[], now: number) {
  // A place under two tsunamis is named once, at its higher level.
  const coasts = alerted.filter((coast) => coast === alerted.find(({ place }) => place === coast.place));
  const namesAt = (level: CoastStatus['level']) =>
    nameList(coasts.filter(({ status }) => status.level === level).map(({ place }) => place.name));
  const { place, status } = coasts[0]!;
  const danger = dangerOf(status);
  const named = namesAt(status.level);
  const { arrivalMs = 0 } = status.nearestSite ?? {};
  const wave =
    danger &&
    arrivalMs >= now + MINUTE &&
    `First wave ${named === place.name ? '' : `at ${place.name} `}${arrivalWords(arrivalMs, now)}.`;
  const others = coasts
    .filter((coast) => coast.status.level !== status.level)
    .map((coast) => {
      const level = dangerOf(coast.status)?.level;
      const names = namesAt(coast.status.level);
      return level ? `${LEVEL_WORDS[level]} for ${names}.` : `May include ${names}.`;
    });
  return {
    title: coastHeadline(danger, named),
    advice: danger ? briefAction(danger.level) : 'Read the bulletin',
    more: [wave, ...new Set(others)].filter(Boolean).join(' '),
  };
}

/** A note on a bulletin that may have changed the level shown, and where to read it. */
export function unreadableNote(status: CoastStatus): { text: string; url: string } | undefined {
  if (!status.newerUnread) return undefined;
  const { thread, bulletin } = status.newerUnread;
  const which = dangerOf(status) ? 'A newer' : 'The latest';
  return {
    text: `${which} bulletin could not be read. Open ${SOURCES[thread.center].shortName} bulletin ${bulletin.number}`,
    url: bulletin.url,
  };
}

/** The first wave, on the place's own clock, with what it rests on. */
export function forecastWords({ place, status }: MyCoast, units: Units, now: number) {
  if (!status.nearestSite) return undefined;
  const { name, km, arrivalMs, forecastM } = status.nearestSite;
  function basis() {
    if (km === undefined) return `Earliest anywhere in ${name}`;
    return km > SAME_PLACE_KM ? `Forecast for ${name}, ${distanceLabel(km, units)} away` : `Forecast for ${name}`;
  }
  const lines = [
    arrivalMs !== undefined && `First wave ${zonedMoment(arrivalMs, now, timeZoneAt(place))}`,
    arrivalMs !== undefined && capitalised(arrivalWords(arrivalMs, now)),
    forecastM !== undefined && `About ${heightLabel(forecastM, units)} above the tide`,
  ];
  return { basis: basis(), lines: lines.filter((line) => line !== false) };
}

function changeWords({ place, status }: MyCoast, units: Units, now: number): string | undefined {
  const to = dangerOf(status);
  if (!to || !status.change) return undefined;
  const { from, bulletin } = status.change;
  // A threat with no height is neither above nor below one that has a height.
  if (from.level === to.level && !(from.band && to.band)) return undefined;
  const before = from.level === 'threat' ? dangerLabel(from, units).toLowerCase() : LEVEL_WORDS[from.level];
  const way = rankOf(to) > rankOf(from) ? 'Raised' : 'Lowered';
  return `${way} from ${before} at ${zonedMoment(bulletin.issuedMs, now, timeZoneAt(place))}`;
}

/** "Raised from Watch at 2:43 PM HST · PTWC bulletin 3" */
export function groundsWords(coast: MyCoast, units: Units, now: number): string {
  const { bulletin, relay } = coast.status;
  const { shortName } = SOURCES[issuerOf(coast.status, coast.event).source];
  const message = relay || !bulletin ? 'alert' : `bulletin ${bulletin.number}`;
  return dotted(changeWords(coast, units, now), `${shortName} ${message}`);
}

interface SourceHealth {
  source: SourceId;
  enabled: boolean;
  lastError?: string;
}

/** Why the bulletins on the device may not be all that has been said about the place. */
function gapFor({ event, place }: MyCoast, sources: readonly SourceHealth[]): string | undefined {
  const shores = shoresOf(place);
  const centers = sources.filter(({ source }) =>
    shores.some((shore) => REGIONS[homeRegionOf(shore) ?? 'pacific'].center === source),
  );
  const center = ({ source }: SourceHealth) => `${SOURCES[source].shortName}, which writes for this coast,`;
  const off = centers.find(({ enabled }) => !enabled);
  if (off) return `${center(off)} is switched off in Settings.`;
  const isUnreadable = event.messages?.threads.some(
    (thread) =>
      newestOf(thread).kind === 'unread' && shores.some((shore) => speaksFor(regionOf(thread.product), shore)),
  );
  if (isUnreadable) return 'The latest bulletin for this coast could not be read.';
  const failing = centers.find(({ lastError }) => lastError);
  return failing && `${center(failing)} could not be fully checked.`;
}

/** Why a place has no level. None of the reasons means that it is safe. */
export function calmWords(coast: MyCoast, sources: readonly SourceHealth[], units: Units): string {
  const service = serviceAt(coast.place);
  if (service === 'unserved') return NOT_SERVED;
  if (service === 'inland') return 'Inland. Tsunami bulletins cover only coasts, so check them before you go to one.';
  const gap = gapFor(coast, sources);
  const sentences = {
    ended: ['The alert for this coast has ended.', gap, ENDED],
    lapsed: [LAPSED, gap, NO_ALL_CLEAR],
    below: [
      `Waves here are forecast at under ${LOWEST_THREAT[units]}, below the level of a threat.`,
      gap,
      NO_ALL_CLEAR,
    ],
    unnamed: [gap ?? 'Not named in the bulletins.', NO_ALL_CLEAR],
  };
  return sentences[coast.status.level === 'none' ? coast.status.why : 'unnamed'].filter(Boolean).join(' ');
}
