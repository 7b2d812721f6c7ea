import { DAY, HOUR, MINUTE } from '@lib/util/time';

export type Reliability = 'verified' | 'official' | 'satellite';

export const RELIABILITY_LABELS: Record<Reliability, string> = {
  verified: 'Verified',
  official: 'Official',
  satellite: 'Satellite',
};

export type TopicId = 'tsunamis' | 'weather' | 'earthquakes' | 'cyclones' | 'droughts';
export type Coverage = 'everywhere' | 'us' | 'outsideUs' | 'servedCoasts';

interface SourceProfile {
  shortName: string;
  name: string;
  gives: string;
  reliability: Reliability;
  /** The shortest gap between automatic requests. */
  intervalMs: number;
  /** What its reports are, where they are not plain accounts of an event. */
  reports?: 'hotspots' | 'area-warnings' | 'tsunami-bulletins';
  /** What Nearby must hear from it, and for which places, before saying that nothing reaches one. */
  topics?: Partial<Record<TopicId, Coverage>>;
  /** The segment of News that it writes for. */
  news?: 'reports' | 'alerts';
  /** It lists every id that an event has had, so two that share none are two events. */
  uniqueIds?: boolean;
  /** Its floods carry a fixed hour in place of a time. */
  dateOnlyFloods?: boolean;
  site: string;
  /** Every host that it is asked at. */
  hosts: readonly string[];
  /** Where its terms ask for more than its name. */
  credit?: string;
}

/** In order of reliability, which decides the leading report of a merged event. */
const PROFILES = {
  usgs: {
    shortName: 'USGS',
    name: 'U.S. Geological Survey',
    gives: 'Earthquakes from M 2.5',
    reliability: 'verified',
    intervalMs: MINUTE,
    topics: { earthquakes: 'everywhere' },
    uniqueIds: true,
    site: 'https://earthquake.usgs.gov/',
    hosts: ['earthquake.usgs.gov'],
  },
  reliefweb: {
    shortName: 'ReliefWeb',
    name: 'ReliefWeb (UN OCHA)',
    gives: 'Relief reports and disasters',
    reliability: 'verified',
    intervalMs: 30 * MINUTE,
    news: 'reports',
    site: 'https://reliefweb.int/',
    hosts: ['reliefweb.int', 'api.reliefweb.int'],
    credit: 'ReliefWeb, UN OCHA. Rights stay with each publisher',
  },
  ptwc: {
    shortName: 'PTWC',
    name: 'Pacific Tsunami Warning Center',
    gives: 'Tsunami bulletins for the Pacific and Caribbean',
    reliability: 'official',
    intervalMs: MINUTE,
    topics: { tsunamis: 'servedCoasts' },
    reports: 'tsunami-bulletins',
    news: 'alerts',
    site: 'https://www.tsunami.gov/',
    hosts: ['www.tsunami.gov'],
    credit: 'NOAA Pacific Tsunami Warning Center',
  },
  ntwc: {
    shortName: 'NTWC',
    name: 'National Tsunami Warning Center',
    gives: 'Tsunami bulletins for the US and Canada',
    reliability: 'official',
    intervalMs: MINUTE,
    topics: { tsunamis: 'servedCoasts' },
    reports: 'tsunami-bulletins',
    news: 'alerts',
    site: 'https://www.tsunami.gov/',
    hosts: ['www.tsunami.gov'],
    credit: 'NOAA National Tsunami Warning Center',
  },
  nws: {
    shortName: 'NWS',
    name: 'U.S. National Weather Service',
    gives: 'US weather alerts',
    reliability: 'official',
    intervalMs: MINUTE,
    topics: { weather: 'us' },
    reports: 'area-warnings',
    site: 'https://www.weather.gov/',
    hosts: ['api.weather.gov'],
    credit: 'NOAA National Weather Service',
  },
  gdacs: {
    shortName: 'GDACS',
    name: 'Global Disaster Alert and Coordination System',
    gives: 'Disaster alerts worldwide',
    reliability: 'official',
    intervalMs: 5 * MINUTE,
    topics: { cyclones: 'everywhere', droughts: 'outsideUs' },
    news: 'alerts',
    uniqueIds: true,
    dateOnlyFloods: true,
    site: 'https://www.gdacs.org/',
    hosts: ['www.gdacs.org'],
    credit: 'GDACS, CC BY 4.0',
  },
  usdm: {
    shortName: 'USDM',
    name: 'U.S. Drought Monitor',
    gives: 'Drought by US state',
    reliability: 'official',
    intervalMs: 6 * HOUR,
    topics: { droughts: 'us' },
    site: 'https://droughtmonitor.unl.edu/',
    hosts: ['usdmdataservices.unl.edu'],
    credit:
      'U.S. Drought Monitor: National Drought Mitigation Center at the University of Nebraska-Lincoln, USDA, NOAA and NASA',
  },
  asap: {
    shortName: 'JRC ASAP',
    name: 'EU Joint Research Centre ASAP',
    gives: 'Crop and pasture stress by country',
    reliability: 'official',
    intervalMs: 24 * HOUR,
    topics: { droughts: 'outsideUs' },
    site: 'https://agricultural-production-hotspots.ec.europa.eu/',
    hosts: ['agricultural-production-hotspots.ec.europa.eu'],
    credit: 'European Commission Joint Research Centre ASAP, CC BY-IGO',
  },
  eonet: {
    shortName: 'EONET',
    name: 'NASA EONET',
    gives: 'Fires, volcanoes, storms, ice and floods',
    reliability: 'satellite',
    intervalMs: 15 * MINUTE,
    site: 'https://eonet.gsfc.nasa.gov/',
    hosts: ['eonet.gsfc.nasa.gov'],
  },
  firms: {
    shortName: 'FIRMS',
    name: 'NASA FIRMS',
    gives: 'Satellite hotspots',
    reliability: 'satellite',
    intervalMs: 3 * HOUR,
    reports: 'hotspots',
    site: 'https://firms.modaps.eosdis.nasa.gov/',
    hosts: ['firms.modaps.eosdis.nasa.gov'],
  },
} satisfies Record<string, SourceProfile>;

export type SourceId = keyof typeof PROFILES;
export const SOURCES: Record<SourceId, SourceProfile> = PROFILES;
export const SOURCE_IDS = Object.keys(SOURCES) as readonly SourceId[];

/** Heat that a satellite saw in one grid cell on one day. */
export const isHotspot = ({ source }: { source: SourceId }) => SOURCES[source].reports === 'hotspots';

/** An official alert for a stated area and time. */
export const isAreaWarning = ({ source }: { source: SourceId }) => SOURCES[source].reports === 'area-warnings';

export const isTsunamiCenter = (source: SourceId) => SOURCES[source].reports === 'tsunami-bulletins';

/** How long the device keeps an event that nobody watches, whatever the day range. */
export const HISTORY_MS = 90 * DAY;
