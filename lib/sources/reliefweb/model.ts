import type { HazardEvent, HazardType } from '@lib/events/model';
import type { LatLon } from '@lib/geo/distance';
import type { NewsItem } from '@lib/news/model';

export interface Disaster {
  /** The whole GLIDE number: `EQ-2026-000083-PHL`. */
  glide: string;
  type: HazardType;
  /** As ReliefWeb writes it: "Ghana: Floods - Jun 2026". */
  name: string;
  url: string;
  summary: string;
  /** Alpha-2 codes, starting with the country that the disaster is placed in. */
  countries: string[];
  startedMs: number;
  /** The rest come only from the API. */
  updatedMs?: number;
  status?: HazardEvent['status'];
  position?: LatLon;
}

export interface ReliefWebMemory {
  reports: readonly NewsItem[];
  disasters: readonly Disaster[];
}
