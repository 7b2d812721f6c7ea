import { playHistory } from './play';

const HISTORIES = Number(process.env.TSUNAMI_HISTORIES ?? 60);
const FIRST_SEED = Number(process.env.TSUNAMI_FIRST_SEED ?? 0);
const KINDS = [
  'Warning for',
  'Threat for',
  'Lowered',
  'ended',
  'no longer reported',
  'may include',
  'Newer',
  'with a newer',
];

test(
  `in ${HISTORIES} random histories every coast keeps its issuer’s last readable level, and hears each rise once, aloud`,
  async () => {
    const untold = new Set(KINDS);
    for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed++) {
      const { faults, titles } = await playHistory(seed);
      expect({ seed, faults }).toEqual({ seed, faults: [] });
      for (const kind of KINDS) if (titles.some((title) => title.includes(kind))) untold.delete(kind);
    }
    expect([...untold]).toEqual([]);
  },
  60_000 + HISTORIES * 500,
);
