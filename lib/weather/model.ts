import type { HazardEvent } from '@lib/events/model';

/** Material icon names. */
export type WeatherIcon =
  | 'sunny'
  | 'bedtime'
  | 'filter-drama'
  | 'nights-stay'
  | 'cloud'
  | 'foggy'
  | 'grain'
  | 'water-drop'
  | 'cloudy-snowing'
  | 'thunderstorm';

/** The weather at an event's position now, which is not the weather when it happened. */
export interface WeatherSnapshot {
  eventId: string;
  fetchedAt: string;
  tempC: number;
  windKmh: number;
  /** WMO weather code. */
  code: number;
  conditionName: string;
  icon: WeatherIcon;
}

export interface WeatherService {
  current(event: HazardEvent, signal: AbortSignal): Promise<WeatherSnapshot>;
}
