import type { WeatherIcon, WeatherSnapshot } from './model';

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
