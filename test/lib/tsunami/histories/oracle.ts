import { DAY } from '@lib/util/time';

// What a coast may read and be told, from what its issuers said and what of that was served. It uses none of the app's rules.

export const RANKS = { watch: 1, threat: 2, '0.3-1': 2, advisory: 3, '1-3': 4, 'over-3': 5, warning: 6 };

export const rankIn = ({ levels }, coast) => RANKS[levels[coast]?.toLowerCase()] ?? 0;

/** Only the text has a threat's whole list, and a relay speaks only of the coasts that it names. */
const wasRead = (message, coast) =>
  (message.product === 'WEPA40' ? message.forms.has('txt') : message.forms.size > 0) ||
  (message.relayed && coast in message.levels);

/**
 * `issued` are the bulletins issued, oldest first, each with whether it has been `listed` and `relayed` to the device
 * and which of its `forms` were served. `answeredMs` is when each provider last answered.
 */
export function faultsInStatus(status, coast, product, issued, answeredMs) {
  const of = (code) => issued.filter((message) => message.product === code);
  const hasOwnMessage = of(product).some((message) => wasRead(message, coast));
  const products = coast === 'hawaii' && !hasOwnMessage ? ['WEPA40', product] : [product];
  const thread = of(products[0]);
  const read = thread.findLast((message) => wasRead(message, coast));
  const partlyRead = thread.slice(thread.indexOf(read) + 1).filter(({ forms }) => forms.size > 0);
  const isSilent = ({ issuedMs, listed, relayed }) =>
    (listed && answeredMs.tsunami - issuedMs > DAY) || (relayed && answeredMs.nws - issuedMs > DAY);

  const rank = RANKS[status?.band ?? status?.level] ?? 0;
  const isNone = !status || status.level === 'none';
  const floor = read ? Math.min(rankIn(read, coast), ...partlyRead.map((message) => rankIn(message, coast))) : 0;
  const mayInclude = products
    .map((code) => of(code).findLast((message) => message.listed || wasRead(message, coast)))
    .some(
      (message) =>
        message &&
        !wasRead(message, coast) &&
        !isSilent(message) &&
        (message.forms.size === 0 || rankIn(message, coast) > 0),
    );
  const readsLapsed = mayInclude ? status?.level === 'unknown' : status?.why === 'lapsed';
  return [
    rank < floor && !(readsLapsed && isSilent(read)) && `reads ${rank}, under its issuer's ${floor}`,
    partlyRead.length === 0 && rank > floor && `reads ${rank}, over its issuer's ${floor}`,
    isNone && mayInclude && 'reads none while an unread bulletin may include it',
  ].filter(Boolean);
}

function rankTold({ title, body }) {
  const level = /Tsunami (Watch|Threat|Advisory|Warning) for/.exec(title)?.[1].toLowerCase();
  const band = level === 'threat' && (body.includes('over 3 m') ? 'over-3' : body.includes('1 to 3 m') && '1-3');
  return /ended|no longer reported/.test(title) ? 0 : RANKS[band || level];
}

/** Follows the level that someone believes who has only the notifications. It must keep up with what the app shows. */
export function hear(listener, alerts, status) {
  const faults = [];
  for (const alert of alerts) {
    const told = rankTold(alert);
    if (told === undefined) continue;
    const isEasing = told === 0 || alert.title.startsWith('Lower');
    const settlesDoubt = alert.title.startsWith('Tsunami alert ') && listener.believes === 0;
    const isRight = isEasing
      ? alert.quiet && (told < listener.believes || settlesDoubt)
      : !alert.quiet && told > listener.believes;
    if (!isRight) faults.push(`heard "${alert.title}" at ${listener.believes}`);
    listener.believes = told;
  }
  const shown = RANKS[status?.band ?? status?.level] ?? 0;
  if (status?.level !== 'unknown' && listener.believes !== shown)
    faults.push(`was told ${listener.believes} and reads ${shown}`);
  return faults;
}
