import { magnitudeLabel } from '@lib/events/report';
import { coastsInForce, type Bulletin, type Thread } from '@lib/model/bulletin';
import { BULLET, type NewsItem } from '@lib/model/news';
import { SOURCES } from '@lib/model/sources';
import { highest, rankOf, severityOfDanger } from '@lib/model/tsunamiLevels';
import { regionOf, REGIONS } from '@lib/model/tsunamiProducts';
import { dangerLabel, LEVEL_WORDS, levelName, listCoasts, SETS_NO_ALERT } from '@lib/model/tsunamiWording';
import { memoizeWeak } from '@lib/util/memoize';
import { capitalised, nameList } from '@lib/util/text';
import type { Units } from '@lib/util/units';
import { isAlertThread } from './event';

export const bulletinId = (thread: Thread, { number, issuedMs }: Bulletin) => `${thread.id}/${number}/${issuedMs}`;

export function coastsServedBy({ product }: Thread): string {
  const region = regionOf(product);
  return region ? REGIONS[region].name : 'other coasts';
}

function titleOf(thread: Thread, bulletin: Bulletin, previous: Bulletin | undefined, units: Units): string {
  const { kind, coasts, origin } = bulletin;
  const cause =
    origin.magnitude === undefined ? origin.place : `${magnitudeLabel(origin.magnitude)} near ${origin.place}`;
  if (kind === 'information') return `Statement on ${cause}`;
  if (kind === 'ended') return `Alert ended for ${coastsServedBy(thread)}`;
  const worst = highest(coasts);
  if (!worst) return `Bulletin on ${cause}`;

  const where = listCoasts(coasts.filter((coast) => rankOf(coast) === rankOf(worst)));
  if (worst.level === 'threat') return `${dangerLabel(worst, units)} possible in ${where}`;
  const [before, ...others] = previous?.coasts ?? [];
  if (
    !before ||
    others.length > 0 ||
    coasts.length > 1 ||
    before.level === worst.level ||
    listCoasts([before]) !== where
  )
    return capitalised(where);
  return `${capitalised(where)} ${rankOf(worst) > rankOf(before) ? 'raised' : 'lowered'} from ${LEVEL_WORDS[before.level]} to ${LEVEL_WORDS[worst.level]}`;
}

/** What the bulletin sets and says. It stands under the center's name, so it holds no advice of the app's. */
function summaryOf({ kind, coasts, cancelled, statement, instruction, text }: Bulletin, units: Units): string {
  if (kind === 'unread') return 'Terrawake could not read this bulletin. Open the original to see what it says.';
  const worstFirst = [...coasts].sort((a, b) => rankOf(b) - rankOf(a));
  const levels = [...new Set(worstFirst.map(({ level }) => level))].map((level) => {
    const lines = worstFirst
      .filter((coast) => coast.level === level)
      .map(
        (coast) =>
          `${BULLET}${level === 'threat' ? `${dangerLabel(coast, units)} possible: ` : ''}${capitalised(listCoasts([coast], Infinity))}`,
      );
    return [`${levelName(level)}:`, ...lines].join('\n');
  });
  const endings =
    cancelled.length > 0 &&
    `Ended for ${nameList(
      cancelled.map(({ name }) => name),
      Infinity,
    )}.`;
  const missing =
    kind !== 'information' &&
    !instruction &&
    !text &&
    'The center’s instructions did not reach this device. Open the original to read them.';
  return [...levels, endings, statement ?? (kind === 'information' && SETS_NO_ALERT), missing]
    .filter(Boolean)
    .join('\n\n');
}

const LABELS = {
  information: 'Tsunami information',
  ended: 'Tsunami alert ended',
  unread: 'Tsunami bulletin could not be read',
  alert: 'Tsunami alert',
};

function itemsOf(thread: Thread, units: Units): NewsItem[] {
  const region = regionOf(thread.product);
  return thread.bulletins.map((bulletin, index) => {
    const worst = highest(bulletin.coasts);
    return {
      id: bulletinId(thread, bulletin),
      kind: 'tsunami',
      hazard: 'tsunami',
      label: worst ? levelName(worst.level) : LABELS[bulletin.kind],
      title: titleOf(thread, bulletin, thread.bulletins[index - 1], units),
      body: summaryOf(bulletin, units),
      number: bulletin.number,
      instruction: bulletin.instruction?.replace(/^/gm, BULLET),
      officialText: bulletin.text,
      source: SOURCES[thread.center].shortName,
      country: region && REGIONS[region].shortName,
      publishedAt: new Date(bulletin.issuedMs).toISOString(),
      url: bulletin.url,
      severity: worst && severityOfDanger(worst),
      eventId: isAlertThread(thread) ? `${thread.center}:${thread.eventId}` : undefined,
    };
  });
}

const inUnits = (units: Units) =>
  memoizeWeak((thread: Thread): NewsItem => {
    const [newest, ...earlier] = itemsOf(thread, units).reverse() as [NewsItem, ...NewsItem[]];
    const mayBeInForce = !thread.lapsed && isAlertThread(thread) && thread.bulletins.at(-1)?.kind === 'unread';
    return { ...newest, earlier, inForce: coastsInForce(thread).length > 0 || mayBeInForce };
  });
const NEWS = { metric: inUnits('metric'), imperial: inUnits('imperial') };

/** A thread's newest bulletin, with the earlier ones behind it. */
export const newsOfThread = (thread: Thread, units: Units) => NEWS[units](thread);
