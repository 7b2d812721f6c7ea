import { LOWEST_THREAT } from '@lib/catalog/coastWords';
import { coastHeadline, ENDED, levelName, MAY_BE_INCLUDED, NO_ALL_CLEAR, whatToDo } from '@lib/model/tsunamiWording';
import type { Units } from '@lib/util/units';
import type { CoastTold } from './notice';

function newsWords({ news, danger, before, unread }: CoastTold, places: string, units: Units) {
  if (danger) {
    const lowered = danger.level === before?.level ? 'Lower forecast: ' : 'Lowered to ';
    const title = `${news === 'lowered' ? lowered : ''}${coastHeadline(danger, places)}`;
    const advice = whatToDo(danger, units);
    if (news === 'unread') {
      return {
        title: `Newer tsunami bulletin for ${places}`,
        advice: `It could not be read, and may have changed the ${levelName(danger.level)}. Open it now. ${advice}`,
      };
    }
    if (!unread) return { title, advice };
    const doubt = 'A newer bulletin could not be read, and may have changed this level. Open it now.';
    // Only a warning's advice cannot have become too weak.
    const inOrder = danger.level === 'warning' ? [advice, doubt] : [doubt, advice];
    return { title: `${title}, with a newer bulletin`, advice: inOrder.join(' ') };
  }
  const alert = before ? levelName(before.level) : 'Tsunami alert';
  switch (news) {
    case 'ended':
      return { title: `${alert} ended for ${places}`, advice: ENDED };
    case 'below':
      return {
        title: `Tsunami forecast under ${LOWEST_THREAT[units]} for ${places}`,
        advice: before ? ENDED : NO_ALL_CLEAR,
      };
    case 'lapsed':
      return { title: `${alert} no longer reported for ${places}`, advice: NO_ALL_CLEAR };
    case 'unnamed':
      return { title: `Tsunami bulletins do not name ${places}`, advice: NO_ALL_CLEAR };
    default:
      return { title: coastHeadline(undefined, places), advice: MAY_BE_INCLUDED };
  }
}

/** What a notification says of a coast, before it says who issued that and when. */
export function coastNewsWords(coast: CoastTold, places: string, units: Units) {
  const { stillInForce } = coast;
  const words = newsWords(coast, places, units);
  if (!stillInForce) return words;
  return {
    title: `${levelName(stillInForce.level)} still in force for ${places}`,
    advice: `${whatToDo(stillInForce, units)} For a separate tsunami only: ${words.title}.`,
  };
}

/** Each is followed by the places' names. */
export const COAST_REASONS: Record<CoastTold['news'], string> = {
  raised: 'a bulletin set or raised the level for',
  lowered: 'the issuer lowered the level for',
  below: 'the issuer forecast waves too small to threaten',
  ended: 'the issuer ended the alert for',
  lapsed: 'the bulletins stopped for a day, without an ending, for',
  unread: 'a newer bulletin that could not be read may have changed the level for',
  unknown: 'a bulletin that could not be fully read may have included',
  unnamed: 'a tsunami could have concerned you, and the bulletins did not name',
};
