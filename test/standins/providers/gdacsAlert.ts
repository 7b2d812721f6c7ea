type Level = 'Green' | 'Orange' | 'Red';

export interface GdacsAlert {
  type: 'EQ' | 'TC' | 'FL' | 'VO' | 'DR' | 'WF';
  id: number;
  level: Level;
  lat: number;
  lon: number;
  fromMs: number;
  toMs?: number;
  episodeLevel?: Level;
  current?: boolean;
  /** "ELIDA-26", or a volcano's name. */
  name?: string;
  /** Names, joined by commas. */
  country?: string;
  /** Magnitude, wind in km/h, burnt hectares or square kilometres of drought. */
  size?: number;
  depthKm?: number;
  usgsId?: string;
  glide?: string;
}
