export interface UsgsQuake {
  id: string;
  mag: number | null;
  lat: number;
  lon: number;
  timeMs: number;
  /** "50 km S of Miyako, Japan" */
  place?: string;
  depthKm?: number;
  updatedMs?: number;
  formerIds?: string[];
  pager?: 'green' | 'yellow' | 'orange' | 'red';
  tsunami?: boolean;
  /** "quarry blast", for what is not an earthquake. */
  type?: string;
}
