import type { HttpClient } from '../http/client';

/** Always the whole country: a filter by place would tell where the user is. */
export async function requestActiveList(http: HttpClient, signal: AbortSignal): Promise<string> {
  const reply = await http.text('https://api.weather.gov/alerts/active', {
    signal,
    params: { status: 'actual' },
    headers: { Accept: 'application/geo+json' },
  });
  return reply.body;
}
