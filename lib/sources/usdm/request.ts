import { DAY } from '@lib/format/duration';
import { US_STATES } from '@lib/geo/usAreas';
import type { Turn } from '../adapter';

const URL = 'https://usdmdataservices.unl.edu/api/StateStatistics/GetDroughtSeverityStatisticsByAreaPercent';

/** Fourteen weekly maps, whatever the day range, to tell when each drought began. */
const WINDOW_MS = 98 * DAY;
/** Higher codes are territories, which the service is not known to accept. */
const LAST_STATE_FIPS = 56;

function monthDayYear(ms: number): string {
  const date = new Date(ms);
  return `${date.getUTCMonth() + 1}/${date.getUTCDate()}/${date.getUTCFullYear()}`;
}

export async function requestStateTable({ http, signal, now }: Pick<Turn<unknown>, 'http' | 'signal' | 'now'>) {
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
