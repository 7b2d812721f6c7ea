import { isTrackedCyclone } from '@lib/events/weatherKind';
import { distanceKm } from '@lib/geo/distance';
import type { NamedPoint } from '@lib/geo/place';
import type { HazardEvent, HazardType } from '@lib/model/event';
import { capitalised, dotted, nameList } from '@lib/util/text';
import { distanceLabel, type Units } from '@lib/util/units';
import { beyondReachWords } from './reachWords';
import { shakingAt } from './shaking';
import { windAt } from './wind';

/** Beyond this, whether a cyclone is coming or going says nothing of a place. */
const FAR_FROM_TRACK_KM = 3000;

function answerAt(event: HazardEvent, place: NamedPoint, units: Units, now: number): string | undefined {
  if (event.type === 'earthquake' && !shakingAt(event, place)) return undefined;
  const isFar = (windAt(event, place, now)?.closestKm ?? 0) > FAR_FROM_TRACK_KM;
  return isFar ? 'Far from the forecast track' : beyondReachWords(event, place, units, now);
}

function notKnownAt(event: HazardEvent, places: readonly NamedPoint[], units: Units): string {
  const nearestKm = Math.min(...places.map((place) => distanceKm(event, place)));
  const away = `${distanceLabel(nearestKm, units)} away${places.length > 1 ? ' or more' : ''}`;
  return event.type === 'earthquake' ? dotted('Shaking not known', away) : dotted('Wind not known', `now ${away}`);
}

/** What is said of places that a quake or live cyclone does not reach. Those with the same answer share a row. */
export function unreachedRows(event: HazardEvent, places: readonly NamedPoint[], units: Units, now: number) {
  const isQuake = event.type === 'earthquake' && event.placement === 'point' && !event.unreported;
  if (!isQuake && !(isTrackedCyclone(event) && event.status === 'open')) return [];
  const answers = places.map((place) => answerAt(event, place, units, now));
  return [...new Set(answers)].map((answer) => {
    const sharing = places.filter((_, index) => answers[index] === answer);
    const names = sharing.map(({ name }) => name);
    return { title: capitalised(nameList(names, names.length)), detail: answer ?? notKnownAt(event, sharing, units) };
  });
}

const TYPES_WITH_OUTLINES: readonly HazardType[] = ['flood', 'wildfire', 'drought'];

/** What the inset, and the answers for the user's places, lack while an event's download is not complete. */
export function missingMapDetail(event: HazardEvent): string | undefined {
  const { shakeGrid, contours, forecast, outline } = event.details ?? {};
  if (event.impact?.hasShakeMap && !shakeGrid) return 'ShakeMap';
  if (event.impact?.hasShakeMap && !contours) return 'map of the shaking';
  if (isTrackedCyclone(event) && !forecast) return 'forecast';
  return TYPES_WITH_OUTLINES.includes(event.type) && !outline ? 'outline of the area' : undefined;
}

/** Whether a download that is not complete may still bring `people`. A mapped quake's are in its own card. */
export const awaitsPeople = ({ type, impact, details }: HazardEvent) =>
  !details?.people && type !== 'drought' && !impact?.hasShakeMap && !impact?.pager;
