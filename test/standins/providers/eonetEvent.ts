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
