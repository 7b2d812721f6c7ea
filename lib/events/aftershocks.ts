import { distanceKm, KM_PER_DEGREE } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { memoizeWeak } from '@lib/util/memoize';
import { DAY } from '@lib/util/time';
import { SAME_QUAKE } from './pairs';

/** A quake, and how far and until when its aftershocks are looked for. */
interface Shock {
  quake: HazardEvent;
  magnitude: number;
  km: number;
  untilMs: number;
}

const isLocatedQuake = ({ type, placement, magnitude }: HazardEvent) =>
  type === 'earthquake' && placement === 'point' && magnitude !== undefined;

/**
 * Gardner and Knopoff's (1974) window, widened by the rupture's length (Wells and Coppersmith, 1994): a fault can break
 * for hundreds of kilometres to one side of the epicentre, and aftershocks follow all of it.
 */
function shockOf(quake: HazardEvent): Shock {
  const magnitude = quake.magnitude!;
  const km = 10 ** (0.1238 * magnitude + 0.983) + 10 ** (0.59 * magnitude - 2.44);
  const days = 10 ** (magnitude < 6.5 ? 0.5409 * magnitude - 0.547 : 0.032 * magnitude + 2.7389);
  return { quake, magnitude, km, untilMs: quake.startedMs + days * DAY };
}

const shocksAmong = memoizeWeak((events: readonly HazardEvent[]) => events.filter(isLocatedQuake).map(shockOf));

/** The first seconds are left out: what is listed for them is another report of the main shock itself. */
const follows = ({ quake, magnitude }: Shock, main: Shock) =>
  magnitude <= main.magnitude &&
  quake.startedMs > main.quake.startedMs + SAME_QUAKE.ms &&
  quake.startedMs <= main.untilMs &&
  Math.abs(quake.lat - main.quake.lat) * KM_PER_DEGREE <= main.km &&
  distanceKm(quake, main.quake) <= main.km;

const largestFirst = (a: Shock, b: Shock) => b.magnitude - a.magnitude || a.quake.startedMs - b.quake.startedMs;

/** The largest earlier quake whose window holds this one. Events of other types among `quakes` are passed over. */
export function mainShockOf(quake: HazardEvent, quakes: readonly HazardEvent[]): HazardEvent | undefined {
  if (!isLocatedQuake(quake)) return undefined;
  const own = shockOf(quake);
  return shocksAmong(quakes)
    .filter((other) => follows(own, other))
    .sort(largestFirst)[0]?.quake;
}

/** The quakes whose main shock this is, oldest first. */
export function aftershocksOf(main: HazardEvent, quakes: readonly HazardEvent[]): HazardEvent[] {
  if (!isLocatedQuake(main)) return [];
  const [own, shocks] = [shockOf(main), shocksAmong(quakes)];
  const inWindow = shocks.filter((shock) => follows(shock, own));
  if (inWindow.length === 0) return [];
  const larger = shocks.filter(
    (other) =>
      largestFirst(other, own) < 0 &&
      Math.abs(other.quake.startedMs - main.startedMs) > SAME_QUAKE.ms &&
      distanceKm(other.quake, main) <= other.km + own.km,
  );
  return inWindow
    .filter((shock) => !larger.some((other) => follows(shock, other)))
    .map(({ quake }) => quake)
    .sort((a, b) => a.startedMs - b.startedMs);
}
