import { useQuery } from '@tanstack/react-query';
import type { HazardEvent } from '@lib/events/model';
import { MINUTE } from '@lib/format/duration';
import { wiring } from '@platform/wiring';

/** The provider's values step every quarter of an hour. */
const FRESH_MS = 15 * MINUTE;

export const useWeather = (event: HazardEvent) =>
  useQuery({
    queryKey: ['weather', event.lat, event.lon],
    queryFn: ({ signal }) => wiring.weather.current(event, signal),
    staleTime: FRESH_MS,
  });
