import type { Relay } from '@lib/tsunami/bulletin';
import { LEVELS } from '@lib/tsunami/levels';
import type { Center } from '@lib/tsunami/products';
import type { AlertRow } from './alertRow';

const CENTERS: Record<string, Center> = { PHEB: 'ptwc', PAAQ: 'ntwc' };

/** A tsunami alert as a copy of a warning center's bulletin. Nothing for any other alert. */
export function relayOf(row: AlertRow, name: string, url: string): Relay | undefined {
  const level = LEVELS.find((word) => row.product.toLowerCase() === `tsunami ${word}`);
  if (!level || !row.tsunami) return undefined;
  return {
    level,
    center: CENTERS[row.tsunami.office ?? ''],
    zones: row.tsunami.zones,
    counties: row.area.counties,
    name,
    startedMs: row.startedMs,
    issuedMs: row.sentMs,
    listed: row.closedMs === undefined,
    url,
  };
}
