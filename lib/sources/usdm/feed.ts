import { stateAt, US_STATES } from '@lib/geo/usAreas';
import { UNGRADED_SCORE } from '@lib/model/severity';
import { DAY } from '@lib/util/time';
import { keepIfChanged, type Feed, type Poll } from '../adapter';
import { assessmentOf, carryOver, isFoundClear, NO_ASSESSMENT } from '../drought';
import { toEvent } from './event';
import { readStateTable, StateDrought, type UsdmCache } from './parse';

const URL = 'https://usdmdataservices.unl.edu/api/StateStatistics/GetDroughtSeverityStatisticsByAreaPercent';

/** Fourteen weekly maps, whatever the day range, to tell when each drought began. */
const WINDOW_MS = 98 * DAY;
/** Higher codes are territories, which the service is not known to accept. */
const LAST_STATE_FIPS = 56;

function monthDayYear(ms: number): string {
  const date = new Date(ms);
  return `${date.getUTCMonth() + 1}/${date.getUTCDate()}/${date.getUTCFullYear()}`;
}

async function requestStateTable({ http, signal, now }: Pick<Poll<unknown>, 'http' | 'signal' | 'now'>) {
  const states = US_STATES.map(({ fips }) => fips).filter((fips) => Number(fips) <= LAST_STATE_FIPS);
  const reply = await http.text(URL, {
    params: {
      aoi: states.join(),
      startdate: monthDayYear(now - WINDOW_MS),
      enddate: monthDayYear(now),
      statisticsType: 1,
    },
    headers: { Accept: 'text/csv' },
    signal,
  });
  return reply.body;
}

export const usdmFeed: Feed<UsdmCache> = {
  id: 'usdm',
  role: { types: ['drought'], topScore: UNGRADED_SCORE, reaches: (place) => stateAt(place) !== undefined },
  version: 1,
  schema: assessmentOf(StateDrought),
  empty: NO_ASSESSMENT,
  async refresh(poll) {
    const latest = await readStateTable(await requestStateTable(poll), poll);
    keepIfChanged(poll, carryOver(latest, 'usdm', poll));
  },
  events: ({ droughts }) => droughts.map(toEvent),
  withdrew: (cache, event) => isFoundClear(cache, 'usdm', event),
};
