import fc from 'fast-check';
import { forEachCsvRow } from '@lib/sources/parse/csv';
import { yieldToUi } from '@lib/util/async';

jest.mock('@lib/util/async');

async function read(text) {
  const rows = [];
  await forEachCsvRow(text, ['name', 'Size'], (cells, at) => rows.push(`${cells[at.name]}=${cells[at.Size]}`));
  return rows;
}

describe('reading CSV by column name', () => {
  it.each([
    ['plain text', 'name,size\nElm,1\nOak,2\n'],
    ['no final line break', 'name,size\nElm,1\nOak,2'],
    ['another case and order', 'SIZE,note,Name\n1,x,Elm\n2,,Oak\n'],
    ['a BOM and CRLF', '\ufeffname,size\r\nElm,1\r\nOak,2\r\n'],
    ['mixed line breaks', 'name,size\rElm,1\r\nOak,2\n'],
    ['semicolons', 'name;size\nElm;1\nOak;2\n'],
    ['tabs', 'name\tsize\nElm\t1\nOak\t2\n'],
    ['blank rows', '\n\nname,size\n\nElm,1\n,\n  \nOak,2\n\n'],
    ['a title above the header', 'Trees, by size\nname,size\nElm,1\nOak,2\n'],
    ['quotes and spaces', '"name", "size"\n "Elm" , 1\nOak ,"2"'],
  ])('gives the same rows for %s', async (_, text) => {
    expect(await read(text)).toEqual(['Elm=1', 'Oak=2']);
  });

  it('keeps delimiters, quotes and line breaks inside quoted fields, however long the file', async () => {
    const rows = await read(`name,size\n${'"Elm, ""old""\nand\ntall",1\n'.repeat(9000)}`);
    expect(rows).toHaveLength(9000);
    expect(new Set(rows)).toEqual(new Set(['Elm, "old"\nand\ntall=1']));
  });

  it('reads the cells missing from a short row as empty', async () => {
    expect(await read('name,note,size\nElm\nOak,x,2,extra\nAsh')).toEqual(['Elm=', 'Oak=2', 'Ash=']);
  });

  it('lets no broken row cost its neighbours', async () => {
    const brokenRow = fc.string({ unit: fc.constantFrom(',', '"', ' ', 'x') });
    await fc.assert(
      fc.asyncProperty(brokenRow, fc.constantFrom('Oak', '"Oak"'), async (broken, oak) => {
        const rows = await read(`name,note,size\nElm,x,1\n${broken}\n${oak},y,2\n`);
        expect([rows[0], rows.at(-1)]).toEqual(['Elm=1', 'Oak=2']);
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  it('reads quotes, spaces and line breaks that first appear far into the file', async () => {
    const rows = await read(`name,size\n${'Elm,1\n'.repeat(20_000)}"Oak, red" , 2\r\nAsh,3`);
    expect(rows.slice(19_999)).toEqual(['Elm=1', 'Oak, red=2', 'Ash=3']);
  });

  it('reads a last field that runs over a cut', async () => {
    const size = 'very\n'.repeat(10_000);
    expect(await read(`name,size\nElm,"${size}"`)).toEqual([`Elm=${size}`]);
  });

  it.each(['\n', '\r\n', '\r'])(
    'searches little of a file with %j before handing the thread back',
    async (lineBreak) => {
      const text = `name,size${lineBreak}${`${'Elm'.repeat(100)},1${lineBreak}`.repeat(3000)}`;
      const { indexOf, includes } = String.prototype;
      const searched = [0];
      function search(needle, from = 0) {
        const at = indexOf.call(this, needle, from);
        searched[searched.length - 1] += (at === -1 ? this.length : at) - from;
        return at;
      }
      function has(needle, from) {
        return search.call(this, needle, from) !== -1;
      }
      yieldToUi.mockImplementation(async () => void searched.push(0));
      Object.assign(String.prototype, { indexOf: search, includes: has });
      const rows = await read(text).finally(() => Object.assign(String.prototype, { indexOf, includes }));
      expect(rows).toHaveLength(3000);
      expect(Math.max(...searched)).toBeLessThan(250_000);
    },
  );

  it.each(['', 'name,height\nElm,1\n', '<html lang="en">Sign in</html>'])('refuses %j', async (text) => {
    await expect(read(text)).rejects.toMatchObject({ kind: 'unreadable' });
  });
});
