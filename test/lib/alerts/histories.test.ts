import { playHistory } from './playHistory';

const HISTORIES = Number(process.env.ALERT_HISTORIES ?? 1000);
const FIRST_SEED = Number(process.env.ALERT_FIRST_SEED ?? 0);

// With this clock still, work is never sliced by the machine's speed, so a seed always plays the same way.
const readClock = performance.now;
beforeAll(() => void (performance.now = () => 0));
afterAll(() => void (performance.now = readClock));

test(
  `${HISTORIES} random histories hold no miss, no needless repeat, and no alert that is unwarranted or wrongly loud`,
  async () => {
    for (let seed = FIRST_SEED; seed < FIRST_SEED + HISTORIES; seed++) {
      const { faults } = await playHistory(seed);
      expect({ seed, faults }).toEqual({ seed, faults: [] });
    }
  },
  60_000 + HISTORIES * 200,
);

test('a few histories already hold every kind of alert', async () => {
  const happened = new Set();
  for (let seed = 0; seed < 80; seed++) (await playHistory(seed)).happened.forEach((kind) => happened.add(kind));
  expect(happened).toEqual(
    new Set([
      'sound',
      'mention',
      'folded',
      'sound after mention',
      'new zones',
      'rise',
      'worsening',
      'easing',
      'skipped',
    ]),
  );
});
