import * as v from 'valibot';
import { SECOND } from '@lib/format/duration';
import { wrapLongitude } from '@lib/geo/distance';
import type { HttpClient } from '@lib/sources/http/client';
import { lenient, numberBetween } from '@lib/sources/parse/fields';
import { parseJson } from '@lib/sources/parse/json';
import { conditionOf } from './conditions';
import type { WeatherService } from './model';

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
      const { current } = v.parse(Forecast, parseJson(reply.body));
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
