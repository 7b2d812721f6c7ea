import { copyOf } from '@lib/events/snapshot';
import { distanceKm } from '@lib/geo/distance';
import { currentOf, newestOf, type Thread } from '@lib/model/bulletin';
import type { HazardEvent } from '@lib/model/event';
import { HOUR, MINUTE, SECOND } from '@lib/util/time';

const NEAR_BULLETIN = { km: 500, ms: 3 * HOUR };
const SAME_QUAKE = { km: 300, ms: 90 * SECOND, magnitude: 1 };
/** A center has been known to date an origin a day early. Its first bulletin still follows the quake closely. */
const MISDATED_MS = 12 * HOUR;
const FIRST_BULLETIN_MS = 30 * MINUTE;

function isAbout(thread: Thread, quake: HazardEvent): boolean {
  const { origin } = newestOf(thread);
  const firstIssuedMs = thread.bulletins[0]!.issuedMs;
  const followsQuake = firstIssuedMs >= quake.startedMs && firstIssuedMs - quake.startedMs <= FIRST_BULLETIN_MS;
  const sameTime =
    Math.abs(origin.timeMs - quake.startedMs) <= SAME_QUAKE.ms ||
    (followsQuake && firstIssuedMs - origin.timeMs > MISDATED_MS);
  return (
    sameTime &&
    Math.abs((origin.magnitude ?? NaN) - (quake.magnitude ?? NaN)) <= SAME_QUAKE.magnitude &&
    distanceKm(origin, quake) <= SAME_QUAKE.km
  );
}

/** Gives the badge to each quake within 500 km and 3 h of a bulletin that sets a level, and links it to that tsunami. */
export function linkQuakes(quakes: readonly HazardEvent[], tsunamis: readonly HazardEvent[]): readonly HazardEvent[] {
  const alerted = tsunamis.flatMap((tsunami) => {
    const threads = tsunami.messages?.threads ?? [];
    const times = threads.flatMap(({ bulletins }) =>
      bulletins.flatMap(({ kind, issuedMs }) => (kind === 'alert' ? issuedMs : [])),
    );
    return times.length > 0 ? { tsunami, threads, times } : [];
  });
  if (alerted.length === 0) return quakes;

  return quakes.map((quake) => {
    const inArea = alerted.filter(({ tsunami }) => distanceKm(tsunami, quake) <= NEAR_BULLETIN.km);
    const raised = inArea.find(({ threads }) => threads.some((thread) => isAbout(thread, quake)));
    const near =
      raised ??
      inArea.find(({ times }) => times.some((issuedMs) => Math.abs(issuedMs - quake.startedMs) <= NEAR_BULLETIN.ms));
    if (!near) return quake;
    const role = raised ? 'source' : quake.tsunamiRisk ? 'risk' : 'bystander';
    return { ...copyOf(quake), tsunamiRisk: true, tsunamiLink: { id: near.tsunami.id, role } };
  });
}

/** What the centers' information statements say about a quake. Each speaks only for its own coast. */
export const statementsAbout = (quake: HazardEvent, threads: readonly Thread[]) =>
  threads.flatMap((thread) => {
    const bulletin = currentOf(thread);
    return bulletin?.kind === 'information' && isAbout(thread, quake) ? { thread, bulletin } : [];
  });
