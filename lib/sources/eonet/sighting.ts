import type { HazardType } from '@lib/events/model';

export type Ring = [lon: number, lat: number][];

/** What the device keeps of an EONET event. */
export interface Sighting {
  id: string;
  type: HazardType;
  title: string;
  description?: string;
  closed: boolean;
  lat: number;
  lon: number;
  firstMs: number;
  lastMs: number;
  page?: string;
  /** `WF1028649` */
  gdacsIds?: string[];
  outline?: Ring;
  areaKm2?: number;
  /** Storms only, oldest first. */
  track?: (readonly [timeMs: number, lat: number, lon: number, knots: number | null])[];
}

/** A volcano's one date is the start of its eruption, however long that lasts. */
export const isErupting = ({ type, closed }: Sighting) => type === 'volcano' && !closed;
