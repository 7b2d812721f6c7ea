import { HOUR, MINUTE } from '@lib/util/time';

export interface NwsAlert {
  /** "Flood Warning" */
  event: string;
  severity: 'Minor' | 'Moderate' | 'Severe' | 'Extreme' | 'Unknown';
  /** FIPS code, name and state: "47157 Shelby, TN". */
  counties: string[];
  sentMs: number;
  /** The event's key, for products that have one: "KMEG.FL.W.0010". */
  vtec?: string;
  action?: 'NEW' | 'CON' | 'EXT' | 'CAN' | 'EXP' | 'UPG';
  /** A closed ring of `[lon, lat]`. */
  polygon?: [number, number][];
  /** Any GeoJSON geometry, in place of `polygon`. */
  geometry?: object;
  /** Forecast zones within the counties, by code and name: "HIZ028 Big Island Summits". */
  zones?: string[];
  onsetMs?: number;
  endsMs?: number;
  /** The product's own headline, in capitals. */
  headline?: string;
  description?: string;
  instruction?: string;
  status?: 'Actual' | 'Test';
  /** The earlier messages that this one updates. */
  references?: NwsAlert[];
}

type Row = [event: string, severity: NwsAlert['severity'], vtec: string | undefined, counties: string[], what: string];

const MISSISSIPPI_GAUGES = [
  ['New Madrid', '29143 New Madrid, MO'],
  ['Tiptonville', '47095 Lake, TN'],
  ['Caruthersville', '29155 Pemiscot, MO'],
  ['Osceola', '05093 Mississippi, AR'],
  ['Memphis', '47157 Shelby, TN'],
  ['Tunica', '28143 Tunica, MS'],
  ['Helena', '05107 Phillips, AR'],
] as const;

// prettier-ignore
const OTHERS: Row[] = [
  ['Severe Thunderstorm Warning', 'Severe', 'KICT.SV.W.0212', ['20173 Sedgwick, KS'], 'Gusts to 65 mph and hail the size of\nquarters.'],
  ['Flash Flood Warning', 'Severe', 'KABQ.FF.W.0058', ['35027 Lincoln, NM'], 'Fast water and debris below recent\nburn scars.'],
  ['Red Flag Warning', 'Severe', 'KPDT.FW.W.0009', ['41017 Deschutes, OR', '41013 Crook, OR'], 'Dry west wind with humidity near\n9 percent. Any fire will spread quickly.'],
  ['Extreme Heat Warning', 'Severe', 'KPSR.XH.W.0007', ['04013 Maricopa, AZ', '04021 Pinal, AZ'], 'Afternoon temperatures of 112 to 117,\nwith little relief overnight.'],
  ['Heat Advisory', 'Moderate', 'KFWD.HT.Y.0014', ['48113 Dallas, TX', '48439 Tarrant, TX'], 'Heat index values up to 109.'],
  ['Heat Advisory', 'Moderate', 'KLIX.HT.Y.0011', ['22071 Orleans, LA'], 'Heat index values up to 111.'],
  ['Heat Advisory', 'Moderate', 'KMFL.HT.Y.0019', ['12086 Miami-Dade, FL', '12011 Broward, FL'], 'Heat index values up to 108.'],
  ['Heat Advisory', 'Moderate', 'KHNX.HT.Y.0005', ['06019 Fresno, CA'], 'Afternoon temperatures up to 106.'],
  ['Wind Advisory', 'Moderate', 'KCYS.WI.Y.0021', ['56001 Albany, WY', '56007 Carbon, WY'], 'West wind of 30 mph, gusting to 50.'],
  ['Wind Advisory', 'Moderate', 'KLOX.WI.Y.0033', ['06083 Santa Barbara, CA'], 'North gusts to 45 mph below the passes\nafter sunset.'],
  ['Wind Advisory', 'Moderate', 'KTFX.WI.Y.0016', ['30035 Glacier, MT'], 'Southwest gusts to 55 mph.'],
  ['High Surf Advisory', 'Minor', 'PHFO.SU.Y.0027', ['15003 Honolulu, HI'], 'Surf of 10 to 14 feet along south\nfacing shores.'],
  ['Rip Current Statement', 'Moderate', 'KMHX.RP.S.0031', ['37055 Dare, NC'], 'Strong rip currents around low tide.'],
  ['Coastal Flood Advisory', 'Minor', 'KCHS.CF.Y.0018', ['45019 Charleston, SC'], 'Half a foot of water on low streets at\nthe evening high tide.'],
  ['Dense Fog Advisory', 'Moderate', 'KCAR.FG.Y.0012', ['23009 Hancock, ME'], 'Visibility under a quarter of a mile.'],
  ['Flood Advisory', 'Minor', 'PAJK.FA.Y.0004', ['02110 Juneau, AK'], 'Meltwater over trails beside the\nMendenhall River.'],
  ['Special Weather Statement', 'Moderate', undefined, ['08041 El Paso, CO'], 'A strong storm with small hail is\ndrifting east.'],
];

export function sampleAlerts(now: number): NwsAlert[] {
  const tornado: NwsAlert = {
    event: 'Tornado Warning',
    severity: 'Extreme',
    vtec: 'KOUN.TO.W.0044',
    counties: ['40051 Grady, OK'],
    polygon: [
      [-98.06, 34.9],
      [-97.72, 35.02],
      [-97.8, 35.22],
      [-98.09, 35.02],
      [-98.06, 34.9],
    ],
    sentMs: now - 9 * MINUTE,
    endsMs: now + 36 * MINUTE,
    description:
      'A storm with strong rotation is southwest of Chickasha and moving\nnortheast at 25 mph.\n\nHAZARD...Tornado and large hail.\n\nSOURCE...Radar and trained spotters.',
    instruction:
      'Go to a basement or a small inner room on the lowest floor now. Keep\naway from windows and cover your head. Do not stay in a car or a\nmobile home.',
  };
  const floods = MISSISSIPPI_GAUGES.map(([gauge, county], index): NwsAlert => ({
    event: 'Flood Warning',
    severity: 'Severe',
    vtec: `KMEG.FL.W.006${index}`,
    counties: [county],
    sentMs: now - 2 * HOUR - index * 11 * MINUTE,
    endsMs: now + (48 + index * 12) * HOUR,
    description: `* WHAT...The river is over its banks and still rising.\n\n* WHERE...Mississippi River at ${gauge}.\n\n* IMPACTS...Farmland and roads on the river side of the levee are\nunder water.`,
    instruction: 'Never drive onto a flooded road. Move animals and equipment to\nhigher ground.',
  }));
  const others = OTHERS.map(([event, severity, vtec, counties, what], index): NwsAlert => ({
    event,
    severity,
    ...(vtec && { vtec }),
    counties: [...counties],
    sentMs: now - (18 + index * 23) * MINUTE,
    endsMs: now + (1 + index) * HOUR,
    description: `* WHAT...${what}`,
  }));
  return [tornado, ...floods, ...others];
}
