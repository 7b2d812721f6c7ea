import type { Center } from '@lib/tsunami/products';
import type { HttpClient } from '../http/client';
import { UNCACHED } from '../uncached';

export const SITE = 'https://www.tsunami.gov';

export const OFFICES: Record<Center, string> = { ptwc: 'PHEB', ntwc: 'PAAQ' };

export interface Connection {
  http: HttpClient;
  signal: AbortSignal;
}

/** Undefined where the site has no such file. */
export async function requestFile({ http, signal }: Connection, url: string): Promise<string | undefined> {
  const { status, body } = await http.text(url, { signal, headers: UNCACHED, accept: [404] });
  return status === 404 ? undefined : body;
}
