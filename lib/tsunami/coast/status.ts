import type { Bulletin, Relay, Thread } from '@lib/model/bulletin';
import type { SourceId } from '@lib/model/sources';
import { rankOf, type Danger } from '@lib/model/tsunamiLevels';
import { isInternational, regionOf } from '@lib/model/tsunamiProducts';
import type { Forecast } from './sites';

/** What one tsunami means for one place. */
export type CoastStatus = Grounds &
  (
    | Danger
    /** An alert is or may be in force, and it cannot be worked out whether it includes the place. */
    | { level: 'unknown' }
    | {
        level: 'none';
        /**
         * `ended`: an earlier bulletin or relay covered the place, and the issuer has since cancelled or left it out.
         * `below`: its waves are forecast at under 0.3 m, which is no threat.
         * `lapsed`: it was or may have been covered, and the bulletins stopped without an ending.
         * `unnamed`: no bulletin has covered it.
         */
        why: 'ended' | 'below' | 'lapsed' | 'unnamed';
      }
  );

/** What the status rests on. */
interface Grounds {
  thread?: Thread;
  bulletin?: Bulletin;
  /** Set in place of a bulletin when the weather service's relay stands in. */
  relay?: Relay;
  /** A listed bulletin that could not be read, and may have changed the place's level. */
  newerUnread?: { thread: Thread; bulletin: Bulletin };
  /** A forecast site on the place's own coast, or else the earliest arrival in its country or territory. */
  nearestSite?: Forecast;
  /** The level before the present one, and the bulletin that changed it. */
  change?: { from: Danger; bulletin: Bulletin };
}

export const dangerOf = (status: CoastStatus): Danger | undefined =>
  status.level === 'none' || status.level === 'unknown' ? undefined : { level: status.level, band: status.band };

/** Below every level. One thread's ending is no all-clear while another is in doubt or has fallen silent. */
const WEIGHTS = { unknown: 0, lapsed: -1, ended: -2, below: -3, unnamed: -4 };

/** Of two statuses for one place, the one with the greater weight holds. */
export function weightOf(status: CoastStatus): number {
  if (status.level === 'none') return WEIGHTS[status.why];
  return status.level === 'unknown' ? WEIGHTS.unknown : rankOf(dangerOf(status));
}

export const isRegional = ({ product }: Thread) =>
  regionOf(product) !== undefined && !isInternational(regionOf(product));

/** Who said so, and when. */
export function issuerOf({ thread, bulletin, relay }: CoastStatus, event: { source: SourceId; activeMs: number }) {
  return {
    source: relay?.source ?? thread?.center ?? event.source,
    issuedMs: (relay ?? bulletin)?.issuedMs ?? event.activeMs,
    expiresMs: (relay ?? bulletin)?.expiresMs,
  };
}
