import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { unzipTable } from '@lib/sources/asap/unzip';
import { MAX_REPLY_BYTES } from '@lib/sources/http';

const TABLE = Array.from({ length: 4000 }, (_, index) => `Côte d’Ivoire;${index ** 3}`).join('\n');
const STATED_SIZE_OFFSET = 22;

describe('unzipTable', () => {
  it.each([0, 6])('finds the table among other files at compression level %i', async (level) => {
    const other = strToU8('other');
    const files = { 'readme.txt': other, '__MACOSX/._hotspots_ts.csv': other, 'data/hotspots_ts.csv': strToU8(TABLE) };
    expect(await unzipTable(zipSync(files, { level }))).toBe(TABLE);
  });

  it('reads an archive that was written as a stream, with no sizes in its header', async () => {
    const parts = [];
    const [zip, member] = [new Zip((_, part) => parts.push(part)), new ZipDeflate('hotspots_ts.csv')];
    zip.add(member);
    member.push(strToU8(TABLE), true);
    zip.end();
    expect(await unzipTable(new Uint8Array(Buffer.concat(parts)))).toBe(TABLE);
  });

  it.each([
    ['an empty reply', new Uint8Array()],
    ['a web page', strToU8('<html>Sign in</html>')],
    ['an archive without the table', zipSync({ 'readme.txt': strToU8(TABLE) })],
    ['an archive that is cut short', zipSync({ 'hotspots_ts.csv': strToU8(TABLE) }).subarray(0, 9000)],
  ])('refuses %s', (_, zip) => expect(unzipTable(zip)).rejects.toMatchObject({ kind: 'unreadable' }));

  it('refuses a table over 50 MB, whatever size its header states', async () => {
    const zip = zipSync({ 'hotspots_ts.csv': new Uint8Array(MAX_REPLY_BYTES + 1) }, { level: 1 });
    await expect(unzipTable(zip)).rejects.toMatchObject({ kind: 'oversized' });
    new DataView(zip.buffer).setUint32(STATED_SIZE_OFFSET, 1000, true);
    await expect(unzipTable(zip)).rejects.toMatchObject({ kind: 'oversized' });
  });
});
