import fc from 'fast-check';
import { forEachCsvRow } from '@lib/sources/parse/csv';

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

  it.each(['', 'name,height\nElm,1\n', '<html lang="en">Sign in</html>'])('refuses %j', async (text) => {
    await expect(read(text)).rejects.toMatchObject({ kind: 'unreadable' });
  });
});
