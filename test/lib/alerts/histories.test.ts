import { playHistory } from './playHistory';

const HISTORIES = Number(process.env.ALERT_HISTORIES ?? 1000);

// With this clock still, work is never sliced by the machine's speed, so a seed always plays the same way.
const readClock = performance.now;
beforeAll(() => void (performance.now = () => 0));
afterAll(() => void (performance.now = readClock));

test(
  `${HISTORIES} random histories hold no repeat, no miss and no unwarranted alert`,
  async () => {
    const happened = new Set();
    for (let seed = 0; seed < HISTORIES; seed++) {
      const { faults, counts } = await playHistory(seed);
      expect({ seed, faults }).toEqual({ seed, faults: [] });
      Object.keys(counts).forEach((name) => counts[name] > 0 && happened.add(name));
    }
    expect([...happened].sort()).toEqual(['kills', 'lost', 'summaries', 'told']);
  },
  HISTORIES * 200,
);
