import { createReport } from '@lib/events/report';
import { stateByCode } from '@lib/geo/usAreas';
import type { HazardEvent } from '@lib/model/event';
import { lazy } from '@lib/util/memoize';
import { nameList } from '@lib/util/text';
import { droughtFacts } from '../drought';
import { QUALIFYING_PERCENT, type StateDrought } from './parse';

const CLASSES_WORST_FIRST = [
  { key: 'exceptional', name: 'Exceptional drought', share: 'in exceptional drought' },
  { key: 'extreme', name: 'Extreme drought', share: 'in extreme drought or worse' },
  { key: 'severe', name: 'Severe drought', share: 'in severe drought or worse' },
] as const;

const mapDates = lazy(
  () => new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' }),
);

function currentFacts({ percent, observedMs, startedMs, beganEarlier }: StateDrought, place: string) {
  const worst = CLASSES_WORST_FIRST.find(({ key }) => percent[key] >= QUALIFYING_PERCENT)!;
  const shares = CLASSES_WORST_FIRST.filter(({ key }) => Math.round(percent[key]) > 0)
    .map(({ key, share }) => `${Math.round(percent[key])}% ${key === 'severe' ? `of ${place} ` : ''}${share}`)
    .reverse();
  const since = `${beganEarlier ? 'at least ' : ''}${mapDates().format(startedMs)}`;
  return {
    description: `The map of ${mapDates().format(observedMs)} has ${nameList(shares)}. Severe drought has covered ${QUALIFYING_PERCENT}% or more of it since ${since}.`,
    measures: { droughtClass: worst.name, droughtPercent: percent[worst.key], beganEarlier },
    agencyWord: `U.S. Drought Monitor class: ${worst.name.toLowerCase()}`,
  };
}

const endedFacts = ({ observedMs, beganEarlier }: StateDrought, place: string) => ({
  measures: { beganEarlier },
  description: `The drought has eased. The map of ${mapDates().format(observedMs)} has less than ${QUALIFYING_PERCENT}% of ${place} in severe drought or worse.`,
});

export function toEvent(drought: StateDrought): HazardEvent {
  const { code, name, lat, lon } = stateByCode(drought.area)!;
  const place = code === 'DC' ? `the ${name}` : name;
  return createReport({
    ...droughtFacts(drought),
    ...(drought.status === 'open' ? currentFacts(drought, place) : endedFacts(drought, place)),
    source: 'usdm',
    sourceUrl: 'https://droughtmonitor.unl.edu/',
    title: `Drought in ${place}`,
    lat,
    lon,
    placement: 'state',
    footprint: { state: code },
    country: 'United States',
    region: name,
    stackName: 'US states in drought',
  });
}
