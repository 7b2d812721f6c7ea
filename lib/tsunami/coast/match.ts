import { rememberPer } from '@lib/async/remember';
import type { Dossier } from '../bulletin';
import { type CoastStatus, dangerOf } from '../coastStatus';
import { rankOf } from '../levels';
import { isInternational, regionOf } from '../products';
import { relayStatuses } from './relays';
import { type Place, shoresOf } from './shores';
import { nearestForecast } from './sites';
import { homeRegionOf, lastRegionalWordMs, speaksFor } from './territories';
import { threadStatus } from './threadStatus';

const UNNAMED: CoastStatus = { level: 'none', why: 'unnamed' };
/** Below every level. One thread's ending is no all-clear while another is in doubt or has fallen silent. */
const WEIGHTS = { unknown: 0, lapsed: -1, ended: -2, unnamed: -3 };

function weightOf(status: CoastStatus): number {
  if (status.level === 'none') return WEIGHTS[status.why];
  return status.level === 'unknown' ? WEIGHTS.unknown : rankOf(dangerOf(status));
}

const isLocal = ({ thread }: CoastStatus) => Number(thread !== undefined && !isInternational(regionOf(thread.product)));
const issuedMsOf = ({ bulletin }: CoastStatus) => bulletin?.issuedMs ?? 0;
const weightiestFirst = (a: CoastStatus, b: CoastStatus) =>
  weightOf(b) - weightOf(a) || isLocal(b) - isLocal(a) || issuedMsOf(b) - issuedMsOf(a);

function workOutStatus(dossier: Dossier, place: Place): CoastStatus {
  if (shoresOf(place).length === 0) return UNNAMED;
  const concerning = dossier.threads.flatMap((thread) => {
    const region = regionOf(thread.product);
    const shores = shoresOf(place).filter((shore) => speaksFor(region, shore));
    return region && shores.length > 0 ? [{ thread, viewpoint: { region, place, shores } }] : [];
  });
  const regionalMs = lastRegionalWordMs(dossier, shoresOf(place));
  const fromCenters = concerning.flatMap(({ thread, viewpoint }) => {
    const isOverridden = isInternational(viewpoint.region) && regionalMs > -Infinity;
    const shores = viewpoint.shores.filter((shore) => !isOverridden || !homeRegionOf(shore));
    return shores.length > 0 ? [threadStatus(thread, { ...viewpoint, shores })] : [];
  });
  const newerRelays = dossier.relays.filter(({ issuedMs }) => issuedMs > regionalMs);
  const status = [...fromCenters, ...relayStatuses(newerRelays, place)].sort(weightiestFirst)[0] ?? UNNAMED;
  const bulletins = concerning.flatMap(({ thread }) => thread.bulletins);
  return { ...status, nearestSite: nearestForecast(bulletins, place) };
}

const statusesOf = rememberPer((dossier: Dossier) => rememberPer((place: Place) => workOutStatus(dossier, place)));

/** What one tsunami means for one place, going by its coast and not by its distance from the origin. */
export const coastStatus = (dossier: Dossier, place: Place): CoastStatus => statusesOf(dossier)(place);
