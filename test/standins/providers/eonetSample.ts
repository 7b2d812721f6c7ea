import { DAY } from '@lib/util/time';
import { sampleCyclones } from './cycloneSample';

interface Observation {
  lat: number;
  lon: number;
  timeMs: number;
  size?: number;
}

export interface EonetEvent extends Observation {
  /** "EONET_21399" */
  id: string;
  title: string;
  category: 'wildfires' | 'severeStorms' | 'volcanoes' | 'seaLakeIce' | 'floods';
  description?: string;
  closedMs?: number;
  links?: string[];
  unit?: 'kts' | 'acres' | 'hectare' | 'NM^2';
  /** The observations before the latest, oldest first. */
  earlier?: Observation[];
  /** Sent as written, in place of the latest position. */
  ring?: [number, number][];
}

type Row = [title: string, lat: number, lon: number, daysAgo: number, more?: Partial<EonetEvent>];

const copyOf = (type: string, id: number) => ({
  links: [`https://www.gdacs.org/report.aspx?eventtype=${type}&eventid=${id}`],
});

const VOLCANOES: Row[] = [
  ['Kilauea Volcano, Hawaii', 19.421, -155.287, 41],
  ['Etna Volcano, Italy', 37.748, 14.999, 12],
  ['Fuego Volcano, Guatemala', 14.473, -90.88, 210],
  ['Sheveluch Volcano, Russia', 56.653, 161.36, 130],
  ['Aira Volcano, Japan', 31.577, 130.659, 75],
  ['Mayon Volcano, Philippines', 13.257, 123.685, 23],
  ['Sangay Volcano, Ecuador', -2.005, -78.341, 160],
  ['Nyamulagira Volcano, DR Congo', -1.408, 29.2, 58],
  ['Lewotobi Volcano, Indonesia', -8.542, 122.775, 2, copyOf('VO', 9005001)],
];

const FIRES: Row[] = [
  ['Wildfire MANZANITA, Tuolumne, California', 37.93, -120.05, 1.2, { size: 14200 }],
  ['Wildfire 0412 JUNIPER FLAT, Wasco, Oregon', 45.1, -121.25, 2.5, { size: 5600 }],
  ['Wildfire Saddle Mesa, Gila, Arizona', 34.12, -111.1, 3.4, { size: 2300 }],
  ['Wildfire Lodgepole, Lemhi, Idaho', 45.05, -114.4, 24, { size: 8800 }],
  ['Wildfire in Australia 9004002', -17.2, 126.4, 1.5, copyOf('WF', 9004002)],
];

const ICEBERGS: Row[] = [
  ['Iceberg A91', -58.4, -44.2, 2, { size: 310 }],
  ['Iceberg B51A', -71.8, -118.6, 2, { size: 96 }],
  ['Iceberg D41', -65.9, 77.3, 5, { size: 54 }],
];

const cycloneTracks = (now: number) =>
  sampleCyclones(now).map(({ kind, name, earlier, latest }, index): EonetEvent => ({
    id: `EONET_${90100 + index}`,
    title: `${kind} ${name}`,
    category: 'severeStorms',
    unit: 'kts',
    earlier,
    ...latest,
  }));

export function sampleEvents(now: number): EonetEvent[] {
  const listed = (rows: Row[], firstId: number, category: EonetEvent['category'], unit?: EonetEvent['unit']) =>
    rows.map(([title, lat, lon, daysAgo, more], index) => {
      const timeMs = now - Math.round(daysAgo * DAY);
      return { id: `EONET_${firstId + index}`, title, category, unit, lat, lon, timeMs, ...more };
    });
  return [
    ...cycloneTracks(now),
    ...listed(VOLCANOES, 90200, 'volcanoes'),
    ...listed(FIRES, 90300, 'wildfires', 'acres'),
    ...listed(ICEBERGS, 90400, 'seaLakeIce', 'NM^2'),
  ];
}
