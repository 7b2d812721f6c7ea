import { type Bulletin, currentOf, newestOf, type Thread } from '../bulletin';
import type { CoastStatus } from '../coastStatus';
import { type Danger, rankOf } from '../levels';
import { isInformationProduct } from '../products';
import { cancels, levelsFor, type Viewpoint } from './coverage';
import { mayName } from './territories';

interface History {
  /** The last level that surely covered the place, until a bulletin surely does not. */
  held?: Danger;
  inDoubt?: boolean;
  endedBy?: Bulletin;
  change?: CoastStatus['change'];
}

function advance(history: History, bulletin: Bulletin, viewpoint: Viewpoint): History {
  if (bulletin.kind === 'unread') return history;
  const { held } = history;
  const { sure, possible } = levelsFor(bulletin, viewpoint);
  // A list that was only partly understood never lowers a level that it may still hold.
  if (rankOf(sure) < rankOf(held) && rankOf(possible) >= rankOf(held)) return history;
  if (!sure && possible) return { ...history, inDoubt: true };
  const hasChanged = held && (held.level !== sure?.level || held.band !== sure.band);
  const change = hasChanged ? { from: held, bulletin } : history.change;
  if (sure) return { held: { level: sure.level, band: sure.band }, change };
  if (held) return { endedBy: bulletin, change };
  return { endedBy: history.endedBy ?? (cancels(bulletin, viewpoint) ? bulletin : undefined), change };
}

/** What one thread alone means for a place on its coast. */
export function threadStatus(thread: Thread, viewpoint: Viewpoint): CoastStatus {
  const { held, inDoubt, endedBy, change } = thread.bulletins.reduce<History>(
    (history, bulletin) => advance(history, bulletin, viewpoint),
    {},
  );
  const newest = newestOf(thread);
  const bulletin = currentOf(thread) ?? newest;
  const { region, shores } = viewpoint;
  const mayAlert = !isInformationProduct(thread.product) && shores.some((shore) => mayName(region, shore));
  if (thread.lapsed) {
    if (held) return { level: 'none', why: 'lapsed', thread, bulletin };
  } else if (held && !inDoubt) {
    return { ...held, thread, bulletin, change };
  } else if (inDoubt || (newest.kind === 'unread' && mayAlert)) {
    return { level: 'unknown', thread, bulletin: newest };
  }
  return endedBy
    ? { level: 'none', why: 'ended', thread, bulletin: endedBy, change }
    : { level: 'none', why: 'unnamed', thread, bulletin };
}
