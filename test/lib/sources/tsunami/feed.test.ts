import { coastsInForce, newestOf } from '@lib/model/bulletin';
import { highest } from '@lib/model/tsunamiLevels';
import { createTsunamiFeeds } from '@lib/sources/tsunami/feed';
import { DAY, HOUR, MINUTE, SECOND } from '@lib/util/time';
import { tsunamiProvider } from '../../../standins/providers/tsunami';
import { hawaiiUnder } from '../../../standins/providers/tsunamiSample';
import { feedBench } from '../../../support/feedBench';
import { describeRecorded, serveScenes } from '../../../support/recordings';

const NOW = Date.UTC(2026, 6, 20, 14, 20);
const SAMPLE = { WEAK51: 'warning', WEHW40: 'warning', WEPA40: 'threat' };

function setUp(now = NOW, server) {
  const data = tsunamiProvider.sample(now);
  const answer = (request) =>
    site.fault?.(request.url.pathname) || (server?.(request) ?? tsunamiProvider.answer(data, request));
  const benches = createTsunamiFeeds().map((feed) => feedBench(feed, answer, now));
  const hawaii = data.bulletins.find(({ product }) => product === 'WEHW40');
  const site = {
    benches,
    data,
    issue: (level, more) =>
      data.bulletins.push({ ...hawaii, number: 3, issuedMs: now, segments: hawaiiUnder(level), ...more }),
    threads: () => benches.flatMap(({ adapter }) => adapter.data().threads),
    bulletins: (code) => site.threads().find(({ product }) => product === code).bulletins,
    levels: () =>
      Object.fromEntries(site.threads().map((thread) => [thread.product, highest(coastsInForce(thread))?.level])),
    async refresh(laterMs = 0, options) {
      benches.forEach((bench) => Object.assign(bench, { now: bench.now + laterMs, requests: [] }));
      const outcomes = await Promise.allSettled(benches.map((bench) => bench.fetch(7, options)));
      const files = benches.flatMap(({ requests }) => requests.map(({ url }) => url.pathname.split('/').pop()));
      return { files, failures: outcomes.flatMap(({ reason }) => reason?.kind ?? []) };
    },
  };
  return site;
}
const QUIET = { files: ['previous.js'], failures: [] };

describe('the tsunami centers', () => {
  afterEach(() => jest.useRealTimers());

  it('reads every thread, keeps only the newest tables, then asks once and changes nothing', async () => {
    const site = setUp();
    await site.refresh();
    expect(site.levels()).toEqual(SAMPLE);
    const tables = (code) =>
      site
        .bulletins(code)
        .map(({ sites, waves }) => `${sites.length}/${waves.length}`)
        .join();
    expect(['WEAK51', 'WEPA40'].map(tables)).toEqual(['0/0,0/0,26/4', '0/0,20/1']);
    expect(site.threads().every((thread) => newestOf(thread).text)).toBe(true);
    const { threads } = site.benches[0].adapter.data();
    expect([await site.refresh(), await site.refresh(2 * MINUTE)]).toEqual([QUIET, QUIET]);
    expect(site.benches[0].adapter.data().threads).toBe(threads);
  });

  it('shares the list with a later poll although the first was stopped', async () => {
    const [ptwc, ntwc] = setUp().benches;
    const poll = new AbortController();
    const stopped = ptwc.adapter.fetch(7, poll.signal);
    poll.abort();
    await expect(stopped).rejects.toMatchObject({ kind: 'timeout' });
    ntwc.now += SECOND;
    await ntwc.fetch();
    expect(ntwc.requests.filter(({ url }) => url.pathname.endsWith('.js'))).toEqual([]);
  });

  it('skips history in the background, and tests and twins always', async () => {
    const site = setUp();
    site.issue('Cancellation', { test: true, eventId: '26900009' });
    site.issue('Warning', { product: 'WECA50' });
    await site.refresh(0, { trigger: 'background' });
    expect(site.threads().map(({ bulletins }) => bulletins.length)).toEqual([1, 1, 1, 1]);
    expect(await site.refresh(HOUR, { trigger: 'background' })).toEqual(QUIET);
  });

  it('fails on an unread alert, keeps the level and asks again', async () => {
    const site = setUp();
    site.issue('Cancellation');
    site.fault = (path) => path.includes('/3/WEHW40') && { body: '<html></html>' };
    await site.refresh();
    expect(await site.refresh()).toEqual({
      files: ['previous.js', 'WEHW40.txt', 'PHEBCAP.xml', 'PHEB.json'],
      failures: ['unreadable'],
    });
    expect(site.levels()).toEqual(SAMPLE);
    site.fault = undefined;
    expect((await site.refresh(MINUTE)).failures).toEqual([]);
    expect(site.bulletins('WEHW40').at(-1).kind).toBe('ended');
  });

  it('falls back from a failed list without duplicates, but not from a pause', async () => {
    const site = setUp();
    site.fault = () => ({ status: 429, body: '' });
    expect(await site.refresh()).toEqual({ ...QUIET, failures: ['busy', 'busy'] });
    site.fault = (path) => path.endsWith('.js') && { status: 500, body: '' };
    expect((await site.refresh()).failures).toEqual([]);
    expect(site.levels()).toEqual(SAMPLE);
    site.fault = undefined;
    await site.refresh();
    expect(site.bulletins('WEAK51')).toHaveLength(3);
  });

  it.each([/\.js$/, /\/1\//])('delivers alerts when %s hangs', async (hanging) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    const site = setUp();
    site.fault = (path) => hanging.test(path) && new Promise(() => undefined);
    await Promise.all([site.refresh(), jest.advanceTimersByTimeAsync(14 * SECOND)]);
    expect(site.levels()).toEqual(SAMPLE);
  });

  it('finds an ending that was crowded out of the list', async () => {
    const site = setUp();
    await site.refresh();
    site.issue('Cancellation');
    for (let number = 4; number < 44; number++) site.issue('Watch', { product: 'WEGM40', number });
    await site.refresh();
    expect(site.bulletins('WEHW40').at(-1).kind).toBe('ended');
  });

  it('keeps the arrivals that only the text of a Hawaii bulletin has', async () => {
    const site = setUp();
    await site.refresh();
    expect(site.bulletins('WEHW40').at(-1).sites).toHaveLength(6);
  });

  it('leaves a passed arrival on the bulletin that last gave it', async () => {
    const site = setUp();
    site.data.bulletins.at(-1).sites.splice(1, 1);
    await site.refresh();
    expect(site.bulletins('WEPA40')[0].sites).toMatchObject([{ name: 'Petropavlovsk' }]);
  });

  it('asks again for just the text that a threat lacks', async () => {
    const site = setUp();
    site.data.bulletins.at(-1).without = ['text'];
    await site.refresh();
    site.data.bulletins.at(-1).without = [];
    expect((await site.refresh(MINUTE)).files).toEqual(['previous.js', 'WEPA40.txt']);
    expect(await site.refresh(MINUTE)).toEqual(QUIET);
  });

  it('asks for a missing form of the newest bulletin on every refresh, for an hour', async () => {
    const site = setUp();
    site.issue('Advisory', { without: ['text'] });
    await site.refresh();
    const again = { files: ['previous.js', 'WEHW40.txt'], failures: [] };
    expect([await site.refresh(SECOND), await site.refresh(59 * MINUTE)]).toEqual([again, again]);
    expect(await site.refresh(2 * MINUTE)).toEqual(QUIET);
  });

  it('reads a correction that reuses a number, and an unknown product', async () => {
    const site = setUp();
    await site.refresh();
    site.issue('Advisory', { number: 2 });
    site.issue('Watch', { product: 'WEZZ40' });
    await site.refresh();
    expect(site.levels()).toEqual({ ...SAMPLE, WEHW40: 'advisory', WEZZ40: 'watch' });
  });

  it('keeps what the Atom files lead to, and still fails', async () => {
    const site = setUp();
    site.fault = (path) => /(\.js|\.json|CAP\.xml)$/.test(path) && { status: 500, body: '' };
    expect((await site.refresh()).failures).toEqual(['down', 'down']);
    expect(site.levels()).toEqual({ WEAK51: 'warning', WEHW40: 'warning' });
    expect(site.bulletins('WEHW40')[0].sites).toHaveLength(6);
  });

  it('finds an alert whose row in the list is spoilt', async () => {
    const site = setUp(NOW, (request) => {
      const reply = tsunamiProvider.answer(site.data, request);
      return { ...reply, body: reply.body.replace("'WEHW40'", "''") };
    });
    expect((await site.refresh()).failures).toEqual([]);
    expect(site.levels()).toEqual(SAMPLE);
  });

  it('lapses nothing by a device clock that is ahead', async () => {
    const site = setUp(NOW, (request) => tsunamiProvider.answer(site.data, { ...request, now: NOW }));
    await site.refresh(2 * DAY);
    expect(site.levels()).toEqual(SAMPLE);
  });

  it('asks for one form of each old statement, and sheds the oldest texts', async () => {
    const site = setUp(NOW, (request) => {
      const reply = tsunamiProvider.answer(site.data, request);
      return { ...reply, body: reply.body.replace('is needed.', `is needed.${'\n    And nothing more.'.repeat(800)}`) };
    });
    const [statement] = site.data.bulletins;
    site.data.bulletins = Array.from({ length: 40 }, (_, at) => ({ ...statement, number: at + 1 }));
    expect((await site.refresh()).files).toHaveLength(41);
    const texts = site.bulletins('WEAK53').map(({ text }) => text);
    expect(texts.join('').length).toBeLessThanOrEqual(600_000);
    expect([texts[0], texts[39]]).toEqual([undefined, expect.any(String)]);
  });

  it('lapses only on success, and outlives 90 days only if watched', async () => {
    const site = setUp();
    await site.refresh();
    site.fault = () => ({ status: 500, body: '' });
    await site.refresh(2 * DAY);
    expect(site.levels()).toEqual(SAMPLE);
    site.fault = undefined;
    await site.refresh(90 * DAY, { watchedIds: new Set(['ntwc:u4sand']) });
    expect(site.threads()).toMatchObject([{ product: 'WEAK51', lapsed: true }]);
  });
});

describeRecorded('the recorded tsunami scenes', () => {
  const originOf = serveScenes();
  const pacific = { WEPA40: 'threat', WEGM40: 'advisory' };

  it.each([
    ['kamchatka', '2025-07-29T23:40Z', { WEPA40: 'threat', WEHW40: 'watch' }],
    ['kamchatka', '2025-07-30T01:30Z', { ...pacific, WEHW40: 'warning', WEAK51: 'warning' }],
    ['kamchatka', '2025-07-30T19:05Z', { ...pacific, WEAK51: 'warning' }],
    ['vanuatu', '2026-10-24T02:45Z', { WEPA40: 'threat' }],
    ['vanuatu', '2026-10-24T03:35Z', {}],
    ['ordinary', '2026-07-20T14:20Z', {}],
  ])('reads %s at %s, and two hours on asks once', async (scene, time, levels) => {
    const site = setUp(Date.parse(time), async ({ url }) => {
      const reply = await fetch(`${originOf(`${scene}@${time}`)}/${url.host}${url.pathname}`);
      return { status: reply.status, body: await reply.text() };
    });
    expect((await site.refresh()).failures).toEqual([]);
    expect(site.levels()).toEqual(levels);
    expect(await site.refresh(2 * HOUR)).toEqual(QUIET);
  });
});
