import { Readable } from 'node:stream';
import { deflateRawSync, gzipSync } from 'node:zlib';
import { Zip } from 'fflate';
import { serveWorld, syncResult } from '../lib/faults/commandProcess';

const MEGABYTE = Buffer.alloc(1_000_000, ' ');
const served = serveWorld();

/** Node deflates far faster than the archive library does under Jest. */
function zipOf(filename, content) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  const member = { filename, size: content.length, crc: 0, compression: 8 };
  archive.add(member);
  member.ondata(null, deflateRawSync(content), true);
  archive.end();
  return Buffer.concat(chunks);
}

async function refusals(...flags) {
  const { sources, events } = await syncResult([...served.flags, ...flags]);
  expect(events).not.toEqual([]);
  return Object.fromEntries(sources.flatMap(({ source, lastError }) => (lastError ? [[source, lastError]] : [])));
}

test('replies over 50 MB and XML deeper than 64 are refused, and the other sources show', async () => {
  const gigabyteGzipped = Buffer.concat(Array(1000).fill(gzipSync(MEGABYTE)));
  const gzipped = (response) => response.writeHead(200, { 'content-encoding': 'gzip' }).end(gigabyteGzipped);
  const justOver = Buffer.alloc(50_000_001, ' ');
  served.hosts = {
    'earthquake.usgs.gov': (response) => response.end(justOver),
    'api.weather.gov': (response) => Readable.from(Array(1000).fill(MEGABYTE)).pipe(response),
    'usdmdataservices.unl.edu': gzipped,
    'firms.modaps.eosdis.nasa.gov': gzipped,
    'agricultural-production-hotspots.ec.europa.eu': (response) => response.end(zipOf('hotspots_ts.csv', justOver)),
    'reliefweb.int': (response) => response.end(`<rss>${'<a>'.repeat(64)}${'</a>'.repeat(64)}</rss>`),
  };
  const tooLarge = 'The reply is over the 50 MB limit.';
  expect(await refusals()).toEqual({
    usgs: tooLarge,
    nws: tooLarge,
    usdm: tooLarge,
    firms: tooLarge,
    asap: tooLarge,
    reliefweb: 'The reply was refused because its XML is nested deeper than 64 levels.',
  });
});

test('XML with a DOCTYPE is refused', async () => {
  served.hosts = {
    'reliefweb.int': (response) =>
      response.end('<!DOCTYPE rss [<!ENTITY a "a">]><rss><channel><title>&a;</title></channel></rss>'),
  };
  expect(await refusals('--sources', 'usgs,reliefweb')).toEqual({
    reliefweb: 'The reply was refused because its XML declares a DOCTYPE.',
  });
});
