import fc from 'fast-check';
import { reliefwebProvider } from '../../../standins/providers/reliefweb';
import { disaster, dataOf, NOW, report, serving } from './bench';

const eventsOf = async (...disasters) => (await dataOf(serving({ disasters: disasters.map(disaster) }))).events;
const rewritten = (answer, rewrite) => (request) => ({ body: rewrite(answer(request).body) });

describe('reading ReliefWeb', () => {
  it('gives a report its publishers, countries and a plain body', async () => {
    const listed = report({
      title: 'Food &amp; water',
      publishers: ['Relief Office', 'River Watch'],
      countries: ['Bolivia (Plurinational State of)', 'Brazil', 'Chile', 'Peru'],
      hazards: ['Flood', 'Tropical Cyclone'],
      html: '<p><img src="a.png"></p><p>Please refer to the attached file.</p><h3>KEY NEEDS</h3><ul><li>WASH kits</li></ul>',
    });
    const url = 'https://reliefweb.int/report/food-amp-water';
    expect((await dataOf(serving({ reports: [listed] }))).news).toEqual([
      {
        id: url,
        url,
        kind: 'report',
        title: 'Food & water',
        body: 'Key Needs\n\n• WASH kits',
        source: 'Relief Office, River Watch',
        country: 'Bolivia, Brazil and 2 more',
        countries: ['BO', 'BR', 'CL', 'PE'],
        glides: [],
        publishedAt: '2026-07-20T11:00:00.000Z',
        hazard: 'storm',
      },
    ]);
  });

  it('places a disaster by its GLIDE number, not by the first country listed', async () => {
    expect(await eventsOf({ glide: 'FL-2026-000002-TGO', countries: ['Benin', 'Togo'] })).toMatchObject([
      {
        id: 'reliefweb:FL-2026-000002-TGO',
        glide: 'FL-2026-000002',
        country: 'Togo',
        placement: 'country',
        footprint: { countries: ['TG', 'BJ'] },
        description: 'Rivers are over their banks.',
        severityScore: 40,
        status: 'open',
      },
    ]);
  });

  it.each([
    ['Ghana: Floods - Jul 2026', 'FL-2026-000001-GHA', 'flood', 'Floods in Ghana'],
    [
      'Philippines: Flash Floods and Landslides - Jul 2026',
      'FF-2026-000001-PHL',
      'flood',
      'Flash floods and landslides in the Philippines',
    ],
    [
      'Indonesia: Mount Ruang Eruption - Jul 2026',
      'VO-2026-000001-IDN',
      'volcano',
      'Mount Ruang eruption in Indonesia',
    ],
    ['Southern Africa: Drought - 2025-2027', 'DR-2026-000001-ZMB', 'drought', 'Drought in Zambia'],
    ['Chile: Wild Fires - Jul 2026', 'FR-2026-000001-CHL', 'wildfire', 'Wild fires in Chile'],
    ['Mongolia: Cold Wave - Jul 2026', 'CW-2026-000001-MNG', 'other', 'Cold wave in Mongolia'],
    ['Tuvalu: Storm Surge - Jul 2026', 'SS-2026-000001-TUV', 'storm', 'Storm surge in Tuvalu'],
    ['Armenia: Hailstorms - Jul 2026', 'OT-2026-000001-ARM', 'storm', 'Hailstorms in Armenia'],
    ['Somalia: Drought (2025-26)', 'CE-2026-000001-SOM', 'drought', 'Drought in Somalia'],
    ['Nepal: Landslides, June-July 2026', 'XY-2026-000001-NPL', 'other', 'Landslides in Nepal'],
    ['Peru: Floods — Dec 2025 - Jul 2026', 'FL-2026-000001-PER', 'flood', 'Floods in Peru'],
  ])('titles %j as a person would', async (name, glide, type, title) => {
    expect(await eventsOf({ name, glide })).toMatchObject([{ type, title, stormName: undefined }]);
  });

  it("takes a disaster's position from the API, and a report's plain body and short publisher", async () => {
    const html = '<p>Wells &amp; pumps are <strong>out of use</strong>.</p>';
    const answer = rewritten(serving({ reports: [report({ html })] }), (json) =>
      json
        .replace('"glide":', '"primary_country":{"location":{"lat":8.25,"lon":-1.05}},$&')
        .replace('{"name":"Relief Office"}', '{"shortname":"RO"}'),
    );
    expect(await dataOf(answer, 'approved')).toMatchObject({
      events: [{ type: 'flood', lat: 8.25, lon: -1.05 }],
      news: [{ source: 'RO', country: 'Ghana', body: 'Wells & pumps are out of use.' }],
    });
  });

  it.each([' - Jul 2026', ': Jul 2026', '-Jul 2026', ' July 2026', ' 2026'])(
    "keeps a storm's name before %j, as other sources know it by that",
    async (date) => {
      const events = await eventsOf({ name: `Tropical Storm Kai-tak${date}`, glide: 'TC-2026-000001-PHL' });
      expect(events).toMatchObject([{ title: 'Tropical Storm Kai-tak', stormName: 'Kai-tak' }]);
    },
  );

  it('passes over what is no natural hazard, and counts a hazard with no country as skipped', async () => {
    const disasters = ['EP-2026-000001-001', 'FR-2026-000002-GHA', 'DR-2026-000003-001'].map((glide) =>
      disaster({ glide }),
    );
    expect(await dataOf(serving({ disasters }))).toMatchObject({ events: [], skipped: 1 });
  });

  it('passes over a vague code whose title names no natural hazard', async () => {
    expect(await eventsOf({ name: 'Sudan: Ceasefire and Displacement - 2026', glide: 'CE-2026-000001-SDN' })).toEqual(
      [],
    );
  });

  it('reads the sample world alike with a BOM, CRLF and blank lines', async () => {
    const answer = serving(reliefwebProvider.sample(NOW));
    const clean = await dataOf(answer);
    expect([clean.news.length, clean.events.length, clean.skipped]).toEqual([10, 3, 0]);
    expect(await dataOf(rewritten(answer, (xml) => `\uFEFF\n${xml}`.replaceAll('\n', '\r\n\r\n')))).toEqual(clean);
  });
});

describe('a spoiled ReliefWeb record', () => {
  const answer = serving({
    reports: [report({ title: 'Spoiled' }), report()],
    disasters: [disaster({ glide: 'EQ-2026-000009-NPL' }), disaster()],
  });
  const junkText = fc.oneof(
    fc.constantFrom('', 'x'.repeat(200_000), 'javascript:run()', '9999-01-01', '1e999'),
    fc.stringMatching(/^[\w :-]*$/),
  );

  async function expectNeighboursToLoad(rewrite, appName) {
    const { events, news } = await dataOf(rewritten(answer, rewrite), appName);
    expect(events.map((event) => event.id)).toContain('reliefweb:FL-2026-000001-GHA');
    expect(news.map((item) => item.title)).toContain('Ghana: Flood update');
    for (const link of [...events.map((event) => event.sourceUrl), ...news.map((item) => item.url)])
      expect(link).toMatch(/^https:/);
    for (const event of events) expect(Math.abs(event.lat)).toBeLessThanOrEqual(90);
    expect(JSON.stringify([events, news])).not.toMatch(/\[object|null|NaN|x{5000}/);
  }

  it('costs no other in RSS', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('title', 'link', 'pubDate', 'description', 'category', 'author'),
        fc.array(fc.oneof(junkText, fc.constant('<b>nested</b>')), { maxLength: 2 }),
        (tag, values) =>
          expectNeighboursToLoad((xml) =>
            xml.replace(
              new RegExp(`(<item>[^]*?)<${tag}>[^<]*</${tag}>`),
              (_, before) => before + values.map((value) => `<${tag}>${value}</${tag}>`).join(''),
            ),
          ),
      ),
      { seed: 13, numRuns: 80 },
    ));

  it('costs no other in the API', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.oneof(junkText, fc.constantFrom(undefined, null, 1e300, [null], {}, { location: { lat: 91, lon: 0 } })),
        (choice, value) =>
          expectNeighboursToLoad((json) => {
            const reply = JSON.parse(json);
            const names = Object.keys(reply.data[0].fields);
            reply.data[0].fields[names[choice % names.length]] = value;
            return JSON.stringify(reply);
          }, 'approved'),
      ),
      { seed: 14, numRuns: 120 },
    ));
});
