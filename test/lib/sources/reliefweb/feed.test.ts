import { DAY, HOUR } from '@lib/util/time';
import { benchFor, disaster, NOW, report, serving } from './bench';

const hostsAsked = (bench) => [...new Set(bench.requests.map((request) => request.url.host))];

describe('the ReliefWeb feed', () => {
  it.each([
    [undefined, 'manual', ['reliefweb.int']],
    [' ', 'manual', ['reliefweb.int']],
    ['approved', 'automatic', ['api.reliefweb.int']],
    ['approved', 'background', ['reliefweb.int']],
    ['unapproved', 'manual', ['api.reliefweb.int', 'reliefweb.int']],
  ])('with appname %j on a %s poll asks %j, and finds the same ids', async (appName, trigger, hosts) => {
    const bench = benchFor(serving(), appName);
    expect(await bench.fetch(7, { trigger })).toMatchObject([{ id: 'reliefweb:FL-2026-000001-GHA' }]);
    expect(bench.adapter.data().news).toMatchObject([{ id: 'https://reliefweb.int/report/ghana-flood-update' }]);
    expect(hostsAsked(bench)).toEqual(hosts);
  });

  it.each([
    ['disasters', { body: '' }, 'unreadable', [0, 1]],
    ['disasters', { body: '<feed></feed>' }, 'unreadable', [0, 1]],
    ['updates', { status: 406, body: '{}' }, 'refused', [1, 0]],
  ])('fails when %s answers %j, and keeps the other list though it comes later', async (path, reply, kind, counts) => {
    const later = (request) => new Promise((resolve) => setTimeout(resolve, 5, serving()(request)));
    const bench = benchFor((request) => (request.url.pathname.includes(path) ? reply : later(request)));
    await expect(bench.fetch()).rejects.toMatchObject({ kind });
    const { events, news } = bench.adapter.data();
    expect([events.length, news.length]).toEqual(counts);
  });

  it('rebuilds nothing for unchanged replies, also after a relaunch', async () => {
    const bench = benchFor(serving());
    await bench.fetch();
    await bench.restart();
    const { events, news } = bench.adapter.data();
    expect(events).toHaveLength(1);
    expect(await bench.fetch()).toBe(events);
    expect(bench.adapter.data().news).toBe(news);
  });

  it.each(['past', ' Past ', 'alert-archive'])('does not let RSS reopen what the API calls %j', async (status) => {
    const bench = benchFor(serving({ disasters: [disaster({ status, changedMs: NOW })] }), 'approved');
    await bench.fetch();
    expect(await bench.fetch(7, { trigger: 'background' })).toMatchObject([{ status: 'closed', activeMs: NOW }]);
  });

  it('holds a disaster that leaves the list for 90 days, or for as long as it is watched', async () => {
    const bench = benchFor(serving());
    const [flood] = await bench.fetch();
    bench.answer = serving({ disasters: [] });
    expect(await bench.fetch()).toEqual([flood]);
    bench.now += 91 * DAY;
    expect(await bench.fetch(7, { watchedIds: new Set([flood.id]) })).toEqual([flood]);
    expect(await bench.fetch()).toEqual([]);
    expect(bench.adapter.withdrew(flood)).toBe(false);
  });

  it('keeps the newest 60 reports, each cut to a modest size', async () => {
    const bench = benchFor(serving());
    const html = '<p>The river is rising.</p>'.repeat(400);
    const reports = Array.from({ length: 80 }, (_, age) =>
      report({ title: `Update ${age}`, publishedMs: NOW - age * HOUR, html }),
    );
    for (const newest of [60, 40, 20, 0]) {
      bench.answer = serving({ reports: reports.slice(newest) });
      await bench.fetch();
    }
    const { news } = bench.adapter.data();
    expect(news.map((item) => item.title)).toEqual(reports.slice(0, 60).map((listed) => listed.title));
    expect(JSON.stringify(news).length).toBeLessThan(300_000);
  });
});
