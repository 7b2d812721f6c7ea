import { currentOf, newestOf, type Bulletin, type Thread } from '@lib/model/bulletin';
import { rankOf, type Danger } from '@lib/model/tsunamiLevels';
import { isInformationProduct } from '@lib/model/tsunamiProducts';
import { cancels, isBelowThreat, levelsFor, type ServedPlace } from './coverage';
import type { CoastStatus } from './status';
import { mayName } from './territories';

interface History {
  /** The last level that surely covered the place, until a bulletin surely does not. */
  held?: Danger;
  inDoubt?: boolean;
  /** The bulletin that left the place without a level, and how. */
  calm?: { why: 'ended' | 'below'; bulletin: Bulletin };
  change?: CoastStatus['change'];
}

function advance(history: History, bulletin: Bulletin, served: ServedPlace): History {
  if (bulletin.kind === 'unread') return history;
  const { held } = history;
  const { sure, possible } = levelsFor(bulletin, served);
  // A list that was only partly understood never lowers a level that it may still hold.
  if (rankOf(sure) < rankOf(held) && rankOf(possible) >= rankOf(held)) return history;
  if (!sure && possible) return { ...history, inDoubt: true };
  const hasChanged = held && (held.level !== sure?.level || held.band !== sure.band);
  const change = hasChanged ? { from: held, bulletin } : history.change;
  if (sure) return { held: { level: sure.level, band: sure.band }, change };
  if (isBelowThreat(bulletin, served)) return { calm: { why: 'below', bulletin }, change };
  const hasEnded = held ?? (!history.calm && cancels(bulletin, served));
  return { calm: hasEnded ? { why: 'ended', bulletin } : history.calm, change };
}

/** What one thread alone means for a place on its coast. */
export function threadStatus(thread: Thread, served: ServedPlace): CoastStatus {
  const { held, inDoubt, calm, change } = thread.bulletins.reduce<History>(
    (history, bulletin) => advance(history, bulletin, served),
    {},
  );
  const newest = newestOf(thread);
  const bulletin = currentOf(thread) ?? newest;
  const { region, shores } = served;
  const mayAlert = !isInformationProduct(thread.product) && shores.some((shore) => mayName(region, shore));
  const newerUnread = newest.kind === 'unread' && mayAlert ? { thread, bulletin: newest } : undefined;
  if (thread.lapsed && (held || inDoubt || newerUnread)) return { level: 'none', why: 'lapsed', thread, bulletin };
  if (held && !inDoubt) return { ...held, thread, bulletin, change, newerUnread };
  if (inDoubt || newerUnread) return { level: 'unknown', thread, bulletin: newest, newerUnread };
  return calm ? { level: 'none', ...calm, thread, change } : { level: 'none', why: 'unnamed', thread, bulletin };
}
