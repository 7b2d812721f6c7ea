import * as v from 'valibot';
import { wrapLongitude } from '@lib/geo/distance';
import type { HazardEvent } from '@lib/model/event';
import { lenient, numberBetween } from '@lib/util/fields';
import { SECOND } from '@lib/util/time';
import type { HttpClient } from './http';
import { readJsonReply } from './parse/records';

/** Material icon names. */
type WeatherIcon =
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
interface WeatherSnapshot {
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

type Condition = readonly [name: string, byDay: WeatherIcon, byNight?: WeatherIcon];

const WMO_CONDITIONS: Record<number, Condition> = {
  0: ['Clear', 'sunny', 'bedtime'],
  1: ['Mostly clear', 'sunny', 'bedtime'],
  2: ['Partly cloudy', 'filter-drama', 'nights-stay'],
  3: ['Overcast', 'cloud'],
  45: ['Fog', 'foggy'],
  48: ['Freezing fog', 'foggy'],
  51: ['Light drizzle', 'grain'],
  53: ['Drizzle', 'grain'],
  55: ['Dense drizzle', 'grain'],
  56: ['Light freezing drizzle', 'grain'],
  57: ['Dense freezing drizzle', 'grain'],
  61: ['Light rain', 'water-drop'],
  63: ['Rain', 'water-drop'],
  65: ['Heavy rain', 'water-drop'],
  66: ['Light freezing rain', 'water-drop'],
  67: ['Heavy freezing rain', 'water-drop'],
  71: ['Light snow', 'cloudy-snowing'],
  73: ['Snow', 'cloudy-snowing'],
  75: ['Heavy snow', 'cloudy-snowing'],
  77: ['Snow grains', 'cloudy-snowing'],
  80: ['Light showers', 'water-drop'],
  81: ['Showers', 'water-drop'],
  82: ['Violent showers', 'water-drop'],
  85: ['Light snow showers', 'cloudy-snowing'],
  86: ['Heavy snow showers', 'cloudy-snowing'],
  95: ['Thunderstorm', 'thunderstorm'],
  // Open-Meteo uses 96 for any strong storm, with or without hail.
  96: ['Strong thunderstorm', 'thunderstorm'],
  99: ['Thunderstorm with hail', 'thunderstorm'],
};
const UNLISTED: Condition = ['Conditions unknown', 'cloud'];

export function conditionOf(code: number, isNight: boolean): Pick<WeatherSnapshot, 'conditionName' | 'icon'> {
  const [conditionName, byDay, byNight = byDay] = WMO_CONDITIONS[code] ?? UNLISTED;
  return { conditionName, icon: isNight ? byNight : byDay };
}

const TIME_LIMIT_MS = 15 * SECOND;

const Forecast = v.object({
  current_units: v.optional(v.object({ temperature_2m: v.literal('°C'), wind_speed_10m: v.literal('km/h') })),
  current: v.object({
    temperature_2m: numberBetween(-100, 70),
    wind_speed_10m: numberBetween(0, 500),
    weather_code: v.pipe(numberBetween(0, 999), v.integer()),
    is_day: lenient(v.number()),
  }),
});

export function createWeatherService(http: HttpClient, now: () => number): WeatherService {
  return {
    async current(event, signal) {
      const reply = await http.text('https://api.open-meteo.com/v1/forecast', {
        params: {
          latitude: event.lat.toFixed(2),
          longitude: wrapLongitude(event.lon).toFixed(2),
          current: 'temperature_2m,weather_code,wind_speed_10m,is_day',
        },
        signal: AbortSignal.any([signal, AbortSignal.timeout(TIME_LIMIT_MS)]),
      });
      const { current } = readJsonReply(Forecast, reply.body);
      return {
        eventId: event.id,
        fetchedAt: new Date(now()).toISOString(),
        tempC: current.temperature_2m,
        windKmh: current.wind_speed_10m,
        code: current.weather_code,
        ...conditionOf(current.weather_code, current.is_day === 0),
      };
    },
  };
}
