import * as v from 'valibot';
import type { HttpClient } from '../http/client';

const ActiveList = v.object({ features: v.array(v.unknown()) });

/** Always the whole country: a filter by place would tell where the user is. */
export async function requestActiveList(http: HttpClient, signal: AbortSignal): Promise<unknown[]> {
  const reply = await http.text('https://api.weather.gov/alerts/active', {
    signal,
    params: { status: 'actual' },
    headers: { Accept: 'application/geo+json' },
  });
  return v.parse(ActiveList, JSON.parse(reply.body)).features;
}
