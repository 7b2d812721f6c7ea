import { DAY, HOUR, MINUTE } from '@lib/util/time';

/** In order of reliability, which decides the leading report of a merged event. */
export const SOURCE_IDS = [
  'usgs',
  'reliefweb',
  'ptwc',
  'ntwc',
  'nws',
  'gdacs',
  'usdm',
  'asap',
  'eonet',
  'firms',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export type Reliability = 'verified' | 'official' | 'satellite';

export const RELIABILITY_LABELS: Record<Reliability, string> = {
  verified: 'Verified',
  official: 'Official',
  satellite: 'Satellite',
};

interface SourceProfile {
  shortName: string;
  name: string;
  gives: string;
  reliability: Reliability;
  /** The shortest gap between automatic requests. */
  intervalMs: number;
}

export const SOURCES: Record<SourceId, SourceProfile> = {
  usgs: {
    shortName: 'USGS',
    name: 'U.S. Geological Survey',
    gives: 'Earthquakes from M 2.5',
    reliability: 'verified',
    intervalMs: MINUTE,
  },
  reliefweb: {
    shortName: 'ReliefWeb',
    name: 'ReliefWeb (UN OCHA)',
    gives: 'Relief reports and disasters',
    reliability: 'verified',
    intervalMs: 30 * MINUTE,
  },
  ptwc: {
    shortName: 'PTWC',
    name: 'Pacific Tsunami Warning Center',
    gives: 'Tsunami bulletins for the Pacific and Caribbean',
    reliability: 'official',
    intervalMs: MINUTE,
  },
  ntwc: {
    shortName: 'NTWC',
    name: 'National Tsunami Warning Center',
    gives: 'Tsunami bulletins for the US and Canada',
    reliability: 'official',
    intervalMs: MINUTE,
  },
  nws: {
    shortName: 'NWS',
    name: 'U.S. National Weather Service',
    gives: 'US weather alerts',
    reliability: 'official',
    intervalMs: MINUTE,
  },
  gdacs: {
    shortName: 'GDACS',
    name: 'Global Disaster Alert and Coordination System',
    gives: 'Disaster alerts worldwide',
    reliability: 'official',
    intervalMs: 5 * MINUTE,
  },
  usdm: {
    shortName: 'USDM',
    name: 'U.S. Drought Monitor',
    gives: 'Drought by US state',
    reliability: 'official',
    intervalMs: 6 * HOUR,
  },
  asap: {
    shortName: 'JRC ASAP',
    name: 'EU Joint Research Centre ASAP',
    gives: 'Crop and pasture stress by country',
    reliability: 'official',
    intervalMs: 24 * HOUR,
  },
  eonet: {
    shortName: 'EONET',
    name: 'NASA EONET',
    gives: 'Fires, volcanoes, storms, ice and floods',
    reliability: 'satellite',
    intervalMs: 15 * MINUTE,
  },
  firms: {
    shortName: 'FIRMS',
    name: 'NASA FIRMS',
    gives: 'Heat seen by satellite',
    reliability: 'satellite',
    intervalMs: 3 * HOUR,
  },
};

/** How long the device keeps an event that nobody watches, whatever the day range. */
export const HISTORY_MS = 90 * DAY;
