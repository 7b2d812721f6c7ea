import { cleanComment } from '@lib/sources/asap/parse';

describe('cleanComment', () => {
  it.each([
    ['Dry in <a href="https://example.org/a]the north</a> and east.', 'Dry in the north and east.'],
    [
      'Dry (<a href="https://example.org/a.pdf]Crop report. Rain is due > 5 mm.',
      'Dry (Crop report). Rain is due > 5 mm.',
    ],
    ['Dry (<a href="https://example.org/]Bulletin (May 2026.', 'Dry (Bulletin, May 2026).'],
    ['Dry (<a href="https://example.org/]Bulletin (May 2026). Rain is due.', 'Dry (Bulletin, May 2026). Rain is due.'],
    ['Dry ([https://example.org/a] Crop report).', 'Dry (Crop report).'],
    ['See the [https://example.org/a" target="_blank] crop survey.', 'See the crop survey.'],
    ['See <a href="https://example.org/a" rel="noopener noreferrer]the map</a> > now.', 'See the map > now.'],
    ['See <a target="_blank" href="https://example.org/a]the map</a>.', 'See the map.'],
    ['See [https://example.org/a" target="_blank">the map</a>.', 'See the map.'],
    ['See <a href="https://example.org/a the map for more.', 'See the map for more.'],
    ['See <a href="https://example.org/a" target="_blank">the map</a>.', 'See the map.'],
    [
      'Fields are bare: https://example.org/s/1 Herds are\nmoving (cf. https://example.org/b).',
      'Fields are bare. Herds are moving.',
    ],
  ])('keeps the prose of %j', (comment, prose) => expect(cleanComment(comment)).toBe(prose));
});
