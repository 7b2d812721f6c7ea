import fc from 'fast-check';
import { feedBench } from './feedBench';

const ODD_VALUES = [undefined, null, '', ' ', 'x'.repeat(50_000), '12', true, [], {}, [[]], -1e9, 1e300, 91, 181, 0];

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])])
    : [];

function spoil(record, changes) {
  for (const [pick, value] of changes) {
    const paths = pathsIn(record);
    const path = paths[pick % paths.length];
    path.slice(0, -1).reduce((parent, key) => parent[key], record)[path.at(-1)] = structuredClone(value);
  }
}

/** Answers as `answer` does, after `edit` has changed each JSON reply in place. */
export const editing = (answer, edit) => (request) => {
  const reply = answer(request);
  if (reply.status) return reply;
  const content = JSON.parse(reply.body);
  edit(content);
  return { body: JSON.stringify(content) };
};

/** What holds for every feed of JSON records, tried on its sample world. `listKey` names a reply's list. */
export function itWithstandsBadJson(feed, provider, listKey, now) {
  const sample = provider.sample(now);
  const answer = (request) => provider.answer(sample, request);

  it.each([
    ['an empty body', () => ({ body: '' })],
    ['a sign-in page', () => ({ body: '<!doctype html><html><body>Sign in</body></html>' })],
    ['cut JSON', (request) => ({ body: answer(request).body.slice(0, 300) })],
    ['JSON of another shape', () => ({ body: '{"error":"try later"}' })],
    ['a list with no readable record', () => ({ body: JSON.stringify({ [listKey]: [null, 7, {}] }) })],
  ])('fails on %s and keeps the last good events', async (_, badAnswer) => {
    const bench = feedBench(feed, answer, now);
    const events = await bench.fetch();
    bench.answer = badAnswer;
    await expect(bench.fetch()).rejects.toMatchObject({ kind: 'unreadable' });
    expect(bench.adapter.data().events).toBe(events);
  });

  it('takes a quiet day as a success', async () => {
    const bench = feedBench(feed, (request) => provider.answer(provider.quiet(now), request), now);
    expect(await bench.fetch()).toEqual([]);
  });

  it('reads a reply with a byte-order mark and CRLF as it reads a clean one', async () => {
    const marked = (request) => ({ ...answer(request), body: `\uFEFF${answer(request).body}\r\n` });
    expect(await feedBench(feed, marked, now).fetch()).toEqual(await feedBench(feed, answer, now).fetch());
  });

  it('gives the same events after an unchanged reply, and equal ones after a relaunch', async () => {
    const bench = feedBench(feed, answer, now);
    const events = await bench.fetch();
    expect(await bench.fetch()).toBe(events);
    await bench.restart();
    const restored = bench.adapter.data().events;
    expect(restored).toEqual(events);
    expect(await bench.fetch()).toBe(restored);
  });

  it('deletes nothing when the range narrows', async () => {
    const bench = feedBench(feed, answer, now);
    const week = await bench.fetch(7);
    const season = await bench.fetch(90);
    expect(season.length).toBeGreaterThan(week.length);
    expect(await bench.fetch(7)).toHaveLength(season.length);
  });

  it('loses at most the one record whose fields are missing, null, mistyped, huge or out of range', async () => {
    const clean = await feedBench(feed, answer, now).fetch();
    const change = fc.tuple(fc.nat(), fc.oneof(fc.constantFrom(...ODD_VALUES), fc.jsonValue({ maxDepth: 1 })));
    const property = fc.asyncProperty(fc.nat(), fc.array(change, { minLength: 1 }), async (pick, changes) => {
      let spoilt = false;
      const spoiling = editing(answer, ({ [listKey]: records }) => {
        if (!spoilt) spoil(records[pick % records.length], changes);
        spoilt = true;
      });
      const events = await feedBench(feed, spoiling, now).fetch();
      expect(events.length).toBeGreaterThanOrEqual(clean.length - 1);
      expect(events.filter((event) => !isSound(event))).toEqual([]);
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });
}

const isSound = (event) =>
  Math.abs(event.lat) <= 90 &&
  Math.abs(event.lon) <= 180 &&
  (event.lat !== 0 || event.lon !== 0) &&
  Number.isInteger(event.severityScore) &&
  event.activeMs >= event.startedMs &&
  /^https?:/.test(event.sourceUrl) &&
  event.title.length > 0 &&
  !/undefined|NaN|\[object/.test(JSON.stringify(event)) &&
  JSON.stringify(event).length < 10_000;
