import {
  coastOf,
  expiryOf,
  folderOf,
  headlineOf,
  NO_DANGER,
  officeOf,
  senderOf,
  stampOf,
  zoneLineOf,
  type TsunamiBulletin,
} from './tsunamiBulletin';

const SITE = 'http://www.tsunami.gov';
const BAND_EVENTS = { '0.3-1': '0.3-1 meters', '1-3': '1-3 meters', 'over-3': '>3.0 meters' };
const NOWHERE = { name: '', lat: 0, lon: 0 };

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

const elements = (fields: Record<string, string>) =>
  Object.entries(fields)
    .map(([name, text]) => `<${name}>${escaped(text)}</${name}>`)
    .join('\n');

export function renderList(bulletins: readonly TsunamiBulletin[]): string {
  const time = (ms: number) => `${stampOf(ms).replace('T', ' ')}.0`;
  const rows = bulletins.map((bulletin) => {
    const { quake } = bulletin;
    const fields = Object.entries({
      id: bulletin.eventId,
      issueTime: time(bulletin.issuedMs),
      createdDB: time(bulletin.issuedMs),
      URL: folderOf(bulletin).replace(/\/\w+\/$/, ''),
      depth: quake.depthKm,
      depthType: 'kilometers',
      lat: quake.lat,
      lon: quake.lon,
      quakeLocation: quake.location,
      magnitude: quake.magnitude,
      magnitudeType: 'Mwp',
      originTime: time(quake.timeMs),
      TWCID: officeOf(bulletin),
      WMOID: bulletin.product,
      bulletinNumber: bulletin.number,
    }).map(([name, value]) => `'${name}' : ${typeof value === 'string' ? `'${value}'` : value}`);
    return `{\n${fields.join(',\n')} }`;
  });
  return `var prevEvents = {\n 'event' : [\n${rows.join(',\n')} \n]\n};\n`;
}

function blocksOf(bulletin: TsunamiBulletin): { event: string; headline: string; area: string; zones?: string }[] {
  const { segments, threats, final, quake } = bulletin;
  if (final) return [];
  return (
    threats?.map(({ band, places }) => ({
      event: band ? BAND_EVENTS[band] : 'Potential Threat',
      headline: 'PTWC TSUNAMI THREAT MESSAGE',
      // The real files also hold only the tail of the list.
      area: `${places.length > 1 ? ' and ' : ''}${places.at(-1)!.toUpperCase()}.`,
    })) ??
    segments?.map((segment) => ({
      event: segment.level,
      headline: `${headlineOf(segment)}.`,
      area:
        segment.level === 'Cancellation'
          ? quake.location
          : `${typeof segment.coast === 'string' ? '' : 'Coastal areas between and including '}${coastOf(segment)}`,
      zones: zoneLineOf(bulletin, segment),
    })) ?? [{ event: 'Information', headline: NO_DANGER, area: quake.location }]
  );
}

export function renderCap(bulletin: TsunamiBulletin): string {
  const { quake, eventId, number, product, issuedMs } = bulletin;
  const time = (ms: number) => `${stampOf(ms)}-00:00`;
  const infos = blocksOf(bulletin).map(({ event, headline, area, zones }) => {
    const parameters = Object.entries({
      EventLocationName: quake.location,
      EventPreliminaryMagnitude: quake.magnitude.toFixed(1),
      EventPreliminaryMagnitudeType: 'Mwp',
      EventOriginTime: time(quake.timeMs),
      EventDepth: `${quake.depthKm} kilometers`,
      EventLatLon: `${quake.lat.toFixed(3)},${quake.lon.toFixed(3)} 0.000`,
      ...(zones && { NWSUGC: zones }),
    }).map(([valueName, value]) => `<parameter>${elements({ valueName, value })}</parameter>`);
    const fields = elements({
      category: 'Geo',
      event: `Tsunami ${event}`,
      ...(!bulletin.threats && { expires: time(expiryOf(bulletin)) }),
      senderName: senderOf(bulletin),
      headline,
      description: headline,
      instruction: event === 'Information' ? NO_DANGER : 'N/A',
      web: `${SITE}${folderOf(bulletin)}${product}.txt`,
    });
    return `<info>\n${fields}\n${parameters.join('\n')}\n<area>${elements({ areaDesc: area })}</area>\n</info>\n`;
  });
  const head = elements({
    identifier: `${officeOf(bulletin)}-${number}-${eventId}`,
    sender: 'ntwc@noaa.gov',
    sent: time(issuedMs),
    status: bulletin.test ? 'Test' : 'Actual',
    msgType: number === 1 ? 'Alert' : 'Update',
    source: officeOf(bulletin) === 'PAAQ' ? 'NTWC' : 'PTWC',
    scope: 'Public',
    incidents: eventId,
  });
  return `<?xml version="1.0" encoding="UTF-8"?><alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">\n${head}\n${infos.join('')}</alert>`;
}

export function renderJson(bulletin: TsunamiBulletin): string {
  const { quake, segments, sites } = bulletin;
  const time = (ms?: number) => (ms === undefined ? '' : `${stampOf(ms)}Z`);
  return JSON.stringify({
    eventDir: folderOf(bulletin),
    TWCID: officeOf(bulletin),
    WMOID: bulletin.product,
    eventMagnitude: quake.magnitude,
    eventMagnitudeType: 'Mwp',
    eventDepth: quake.depthKm,
    eventDepthType: 'kilometers',
    eventLat: quake.lat,
    eventLon: quake.lon,
    originTime: officeOf(bulletin) === 'PAAQ' ? `${stampOf(quake.timeMs)} UTC` : time(quake.timeMs),
    bulletinIssueTime: time(bulletin.issuedMs),
    quakeLocation: quake.location,
    twcEventID: bulletin.eventId,
    bulletinNr: String(bulletin.number),
    segments: blocksOf(bulletin).map(({ event, headline, zones = '' }, at) => {
      const coast = segments?.[at]?.coast;
      const [start, end] = Array.isArray(coast) ? coast : [NOWHERE, NOWHERE];
      return {
        id: at + 1,
        category: event,
        NWSZones: zones,
        headline: bulletin.test ? `TEST...${headline}...TEST` : headline,
        bkp_start_location: start.name,
        bkp_start_lat: start.lat,
        bkp_start_lon: start.lon,
        bkp_end_location: end.name,
        bkp_end_lat: end.lat,
        bkp_end_lon: end.lon,
      };
    }),
    observations: sites?.map((site) => ({
      locationName: site.name,
      locationCountry: site.region,
      siteSegmentID: (site.segment ?? -1) + 1,
      lat: site.lat.toFixed(3),
      lon: site.lon.toFixed(3),
      observedMaxTime: time(site.observed?.timeMs),
      observedPosAmplitude: site.observed ? (site.observed.heightM / 0.3048).toFixed(2) : '0.0',
      observedPosAmplitudeUnits: 'feet',
      predictedPosAmplitude: site.forecastM?.toFixed(2) ?? '0.0',
      predictedPosAmplitudeUnits: 'meters',
      predictedArrivalTime: time(site.arrivalMs),
    })),
  });
}

export function renderAtom(bulletin: TsunamiBulletin): string {
  const { quake, number, product, issuedMs } = bulletin;
  const updated = `${stampOf(issuedMs)}Z`;
  const folder = SITE + folderOf(bulletin);
  return `<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:geo="http://www.w3.org/2003/01/geo/wgs84_pos#">
${elements({ title: `Tsunami Message Number ${number}`, updated })}
<entry>
${elements({ title: quake.location, updated, 'geo:lat': quake.lat.toFixed(3), 'geo:long': quake.lon.toFixed(3) })}
<summary type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">
<strong>Preliminary Magnitude: </strong>${quake.magnitude.toFixed(1)}(Mwp)<br/></div></summary>
<link rel="related" title="CapXML document" href="${folder}${officeOf(bulletin)}CAP.xml" type="application/cap+xml" />
<link rel="alternate" title="Bulletin" href="${folder}${product}.txt" type="application/xml" />
</entry>
</feed>`;
}
