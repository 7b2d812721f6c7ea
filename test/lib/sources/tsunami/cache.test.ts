import { withDownloads } from '@lib/sources/tsunami/cache';
import { planDownloads } from '@lib/sources/tsunami/plan';
import { readCap } from '@lib/sources/tsunami/read/cap';
import { readText } from '@lib/sources/tsunami/read/text';
import { capOf, CARIBBEAN_TEXT, listingOf } from './read/documents';

describe('a cache that an earlier reader filled', () => {
  const listing = listingOf('WECA41');
  const [text, cap] = [readText(CARIBBEAN_TEXT), readCap(capOf('WECA41', [['0.3-1 meters', 'DOMINICA']]))];
  const filed = (cache, readings) => withDownloads(cache, [{ listing, readings, failures: {} }], listing.issuedMs);
  const planned = (cache) => planDownloads(cache, [{ listing, readings: {} }], listing.issuedMs).alerts;
  const old = { ...filed({ threads: [], unfinished: [], tests: [] }, { text, cap }), readerVersion: undefined };

  test('has its newest bulletin read again, once', () => {
    expect(planned(old)).toEqual([{ listing, readings: {} }]);
    expect(planned(filed(old, { text, cap }))).toEqual([]);
  });

  test.each([{}, { cap }])('loses nothing when that finds fewer forms (%#)', (readings) => {
    expect(filed(old, readings).threads).toEqual(old.threads);
  });
});
