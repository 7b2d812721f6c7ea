import { createReport } from '@lib/events/report';
import { countryByCode, countryInSentence } from '@lib/geo/countries';
import type { HazardEvent } from '@lib/model/event';
import { UNGRADED_SCORE } from '@lib/model/severity';
import { keepIfChanged, type Feed, type Poll } from '../adapter';
import { carryOver, droughtFacts, isFoundClear, KEPT_MS, NO_ASSESSMENT } from '../drought';
import { SourceFailure } from '../failure';
import { UNCACHED, type Reply } from '../http';
import { AsapCache, readHotspots, type CropHotspot } from './parse';
import { unzipTable } from './unzip';

const ASAP_SITE = 'https://agricultural-production-hotspots.ec.europa.eu/';
const ARCHIVE_URL = `${ASAP_SITE}files/hotspots_ts.zip`;
const HEAD_NOT_SERVED = [403, 405, 501];

/** The archive grows with each assessment, so its length serves where the site sends no validator. */
const editionOf = ({ header }: Reply<unknown>) => header('etag') ?? header('last-modified') ?? header('content-length');

/** Gives nothing while the archive is still the edition that the device has read. */
async function requestArchive(
  cachedEdition: string | undefined,
  { http, signal }: Pick<Poll<unknown>, 'http' | 'signal'>,
): Promise<{ zip: Uint8Array; edition?: string } | undefined> {
  if (cachedEdition) {
    const head = await http.head(ARCHIVE_URL, { signal, headers: UNCACHED, accept: HEAD_NOT_SERVED });
    if (editionOf(head) === cachedEdition) return undefined;
  }
  const reply = await http.bytes(ARCHIVE_URL, { signal, headers: UNCACHED });
  return { zip: reply.body, edition: editionOf(reply) };
}

function currentFacts({ major, comment }: CropHotspot) {
  const droughtClass = major ? 'Major hotspot' : 'Hotspot';
  return {
    description: comment || undefined,
    measures: { droughtClass },
    agencyWord: `JRC assessment of farm production: ${droughtClass.toLowerCase()}`,
  };
}

export function toEvent(hotspot: CropHotspot): HazardEvent {
  const { code, name, lat, lon } = countryByCode(hotspot.area)!;
  const place = countryInSentence(name);
  const ended = { description: `The monthly assessment no longer lists ${place} as a hotspot.` };
  return createReport({
    ...droughtFacts(hotspot),
    ...(hotspot.status === 'open' ? currentFacts(hotspot) : ended),
    source: 'asap',
    sourceUrl: ASAP_SITE,
    title: `Crop and pasture stress in ${place}`,
    lat,
    lon,
    placement: 'country',
    footprint: { countries: [code] },
    country: name,
  });
}

async function refresh(poll: Poll<AsapCache>): Promise<void> {
  const { cache } = poll;
  const isOutdated = ({ assessedMs }: AsapCache) => poll.now - assessedMs > KEPT_MS.open;
  // Hotspots that were dropped while the device's clock ran ahead have to be read again.
  const cachedEdition = cache.outdated && !isOutdated(cache) ? undefined : cache.edition;

  const archive = await requestArchive(cachedEdition, poll);
  const latest = archive ? await readHotspots(await unzipTable(archive.zip), poll) : cache;
  const outdated = isOutdated(latest);
  keepIfChanged(poll, { ...carryOver(latest, 'asap', poll), edition: (archive ?? cache).edition, outdated });
  // Dropping old hotspots must not look like good news.
  if (outdated) throw new SourceFailure('stale');
}

export const asapFeed: Feed<AsapCache> = {
  id: 'asap',
  role: { types: ['drought'], topScore: UNGRADED_SCORE },
  version: 1,
  schema: AsapCache,
  empty: NO_ASSESSMENT,
  refresh,
  events: ({ droughts }) => droughts.map(toEvent),
  withdrew: (cache, event) => isFoundClear(cache, 'asap', event),
};
