import { rememberPer } from '@lib/async/remember';
import { coastsInForce, currentOf, type Dossier, type Thread } from '../bulletin';
import { type CoastStatus, dangerOf } from '../coastStatus';
import { rankOf } from '../levels';
import { isInternational, regionOf } from '../products';
import { oceanAt } from './oceans';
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

/** An alert under a product code that is not known could be for any coast of its ocean. */
function doubtFromUnknownProduct(thread: Thread, place: Place): CoastStatus[] {
  if (regionOf(thread.product) || coastsInForce(thread).length === 0) return [];
  const bulletin = currentOf(thread)!;
  const ocean = oceanAt(bulletin.origin);
  return shoresOf(place).some((shore) => !ocean || shore.ocean === ocean)
    ? [{ level: 'unknown', thread, bulletin }]
    : [];
}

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
  const doubts = dossier.threads.flatMap((thread) => doubtFromUnknownProduct(thread, place));
  const status = [...fromCenters, ...doubts, ...relayStatuses(newerRelays, place)].sort(weightiestFirst)[0] ?? UNNAMED;
  const bulletins = concerning.flatMap(({ thread }) => thread.bulletins);
  return { ...status, nearestSite: nearestForecast(bulletins, place) };
}

const statusesOf = rememberPer((dossier: Dossier) => rememberPer((place: Place) => workOutStatus(dossier, place)));

/** What one tsunami means for one place, going by its coast and not by its distance from the origin. */
export const coastStatus = (dossier: Dossier, place: Place): CoastStatus => statusesOf(dossier)(place);
