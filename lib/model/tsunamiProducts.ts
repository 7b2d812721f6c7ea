export const CENTERS = ['ptwc', 'ntwc'] as const;
export type Center = (typeof CENTERS)[number];

/** The coasts that the centers write for, with the codes of their English alert and information products. */
export const REGIONS = {
  'us-pacific': {
    center: 'ntwc',
    name: 'Alaska, British Columbia and the US West Coast',
    shortName: 'US and Canada, Pacific',
    alert: 'WEAK51',
    information: 'WEAK53',
  },
  'us-atlantic': {
    center: 'ntwc',
    name: 'the US East and Gulf coasts and Atlantic Canada',
    shortName: 'US and Canada, Atlantic',
    alert: 'WEXX30',
    information: 'WEXX32',
  },
  hawaii: { center: 'ptwc', name: 'Hawaii', shortName: 'Hawaii', alert: 'WEHW40', information: 'WEHW42' },
  marianas: {
    center: 'ptwc',
    name: 'Guam and the Northern Marianas',
    shortName: 'Guam',
    alert: 'WEGM40',
    information: 'WEGM42',
  },
  'american-samoa': {
    center: 'ptwc',
    name: 'American Samoa',
    shortName: 'American Samoa',
    alert: 'WEZS40',
    information: 'WEZS42',
  },
  'puerto-rico': {
    center: 'ptwc',
    name: 'Puerto Rico and the Virgin Islands',
    shortName: 'Puerto Rico',
    alert: 'WECA40',
    information: 'WECA42',
  },
  pacific: { center: 'ptwc', name: 'the Pacific', shortName: 'Pacific', alert: 'WEPA40', information: 'WEPA42' },
  caribbean: { center: 'ptwc', name: 'the Caribbean', shortName: 'Caribbean', alert: 'WECA41', information: 'WECA43' },
} as const satisfies Record<
  string,
  { center: Center; name: string; shortName: string; alert: string; information: string }
>;
export type RegionId = keyof typeof REGIONS;

/** These are forecasts for governments, which set their own alert levels. */
export const isInternational = (region: RegionId | undefined) => region === 'pacific' || region === 'caribbean';

/** Undefined for a code that is not known. */
export const regionOf = (product: string) =>
  (Object.keys(REGIONS) as RegionId[]).find(
    (id) => REGIONS[id].alert === product || REGIONS[id].information === product,
  );

export const isInformationProduct = (product: string) =>
  Object.values(REGIONS).some(({ information }) => information === product);
