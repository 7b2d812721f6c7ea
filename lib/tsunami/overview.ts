import type { AlertedCoast, Bulletin, Thread, TsunamiMessages } from '@lib/model/bulletin';
import { alertsInForce, isOverridden } from './inForce';

/** Everything in force, as one group of coasts per level, highest first. */
export function levelsInForce(messages: TsunamiMessages): AlertedCoast[][] {
  const coasts = alertsInForce(messages).map(({ coast }) => coast);
  const levels = [...new Set(coasts.map(({ level, band }) => band ?? level))];
  return levels.map((wanted) => coasts.filter(({ level, band }) => (band ?? level) === wanted));
}

/** A table is not repeated in every bulletin, so each thread's latest is used. */
const latestTable = <Row>(threads: readonly Thread[], table: (bulletin: Bulletin) => readonly Row[]) =>
  threads.flatMap(
    ({ bulletins }) =>
      bulletins
        .map(table)
        .filter((rows) => rows.length > 0)
        .at(-1) ?? [],
  );

const timedSites = ({ sites }: Bulletin) =>
  sites.flatMap((site) =>
    site.arrivalMs !== undefined && site.coast !== undefined ? { ...site, arrivalMs: site.arrivalMs } : [],
  );

/** Forecast arrivals on alerted coasts: those still to come, soonest first, then those whose time has passed. */
export function arrivalsOf(messages: TsunamiMessages, now: number) {
  const threads = new Set(alertsInForce(messages).flatMap(({ thread }) => thread ?? []));
  const arrivals = [...threads].flatMap((thread) =>
    latestTable([thread], timedSites).filter(({ region }) => !region || !isOverridden(messages, thread, region)),
  );
  return arrivals.sort((a, b) => Number(a.arrivalMs < now) - Number(b.arrivalMs < now) || a.arrivalMs - b.arrivalMs);
}

/** Highest first, with one reading for a gauge that several products list. */
export function wavesOf({ threads }: TsunamiMessages) {
  const waves = latestTable(threads, (bulletin) => bulletin.waves).sort((a, b) => b.heightM - a.heightM);
  return waves.filter(({ name }, index) => waves.findIndex((wave) => wave.name === name) === index);
}
