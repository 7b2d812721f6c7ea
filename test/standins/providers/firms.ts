import { DAY, HOUR, MINUTE } from '@lib/util/time';
import { digestOf } from './digest';
import type { StandInProvider } from './provider';
import { seededRandom } from './random';

export interface FirePixel {
  lat: number;
  lon: number;
  powerMw: number;
  timeMs: number;
  confidence?: 'low' | 'nominal' | 'high';
}

export interface FirmsData {
  pixels: FirePixel[];
}

const VIIRS_HEADER =
  'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight';
const MODIS_HEADER = VIIRS_HEADER.replace('bright_ti4', 'brightness').replace('bright_ti5', 'bright_t31');
const MODIS_CONFIDENCE = { low: 12, nominal: 64, high: 95 };
const SATELLITE_CODES: Record<string, string> = { J2_VIIRS_C2: 'N21', J1_VIIRS_C2: 'N20', MODIS_C6_1: 'A' };

const FIRE_REGIONS = [
  { name: 'Kasai', lat: -6.9, lon: 22.4, spread: 3, pixels: 90, peakMw: 352 },
  { name: 'Eastern Angola', lat: -11.6, lon: 19.7, spread: 3, pixels: 70, peakMw: 210 },
  { name: 'Mato Grosso', lat: -11.7, lon: -55.3, spread: 2.5, pixels: 55, peakMw: 418 },
  { name: 'Pará', lat: -7.1, lon: -55.2, spread: 1.5, pixels: 35, peakMw: 341 },
  { name: 'Northern Alberta', lat: 56.9, lon: -111.8, spread: 0.5, pixels: 35, peakMw: 486 },
  { name: 'British Columbia', lat: 58.7, lon: -122.9, spread: 0.4, pixels: 25, peakMw: 377 },
  { name: 'Sakha', lat: 62.3, lon: 129.2, spread: 1.5, pixels: 45, peakMw: 395 },
  { name: 'Top End', lat: -14.6, lon: 132.4, spread: 1.5, pixels: 45, peakMw: 338 },
];

function samplePixels(now: number): FirePixel[] {
  const random = seededRandom(20_260_720);
  const scattered = FIRE_REGIONS.flatMap(({ lat, lon, spread, pixels, peakMw }, index) => {
    const timeMs = now - 3 * HOUR - index * 47 * MINUTE;
    const around = Array.from({ length: pixels - 1 }, () => ({
      lat: lat + (random() - random()) * spread,
      lon: lon + (random() - random()) * spread,
      powerMw: 2 + random() ** 5 * 160,
      timeMs: random() < 0.3 ? timeMs - 12 * HOUR : timeMs,
    }));
    return [{ lat, lon, powerMw: peakMw, timeMs }, ...around];
  });
  const onMaui = { lat: 20.86, lon: -156.45, powerMw: 14, timeMs: now - 4 * HOUR };
  return [...scattered, onMaui];
}

/** A working satellite's file is never empty: this pixel keeps it fresh on any day and makes no event. */
const doubtfulPixel = (now: number): FirePixel => ({
  lat: 30.5,
  lon: 47.5,
  powerMw: 1,
  timeMs: now - (now % DAY),
  confidence: 'low',
});

function csvRow({ lat, lon, powerMw, timeMs, confidence = 'nominal' }: FirePixel, satellite: string): string {
  const stamp = new Date(timeMs).toISOString();
  const pass = `${stamp.slice(0, 10)},${stamp.slice(11, 16).replace(':', '')},${satellite}`;
  const quality = satellite === 'A' ? `${MODIS_CONFIDENCE[confidence]},6.1NRT` : `${confidence},2.0NRT`;
  return `${lat.toFixed(5)},${lon.toFixed(5)},335.2,0.41,0.38,${pass},${quality},294.6,${powerMw.toFixed(2)},D`;
}

export const firmsProvider: StandInProvider<FirmsData> = {
  hosts: ['firms.modaps.eosdis.nasa.gov'],
  sample: (now) => ({ pixels: samplePixels(now) }),
  quiet: () => ({ pixels: [] }),
  answer({ pixels }, { url, now }) {
    const satellite = SATELLITE_CODES[/\/csv\/(\w+)_Global_24h\.csv$/.exec(url.pathname)?.[1] ?? ''];
    if (!satellite) return { status: 404, body: 'Not Found' };
    const yesterdayMs = now - (now % DAY) - DAY;
    const rows = [...pixels.filter(({ timeMs }) => timeMs >= yesterdayMs), doubtfulPixel(now)];
    const header = satellite === 'A' ? MODIS_HEADER : VIIRS_HEADER;
    const body = `${[header, ...rows.map((pixel) => csvRow(pixel, satellite))].join('\n')}\n`;
    return { headers: { 'content-type': 'text/csv', etag: `"${digestOf(body)}"` }, body };
  },
};
