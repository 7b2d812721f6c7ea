import type { HazardEvent } from '@lib/events/model';
import { createReport } from '@lib/events/report';
import { countryByCode, countryInSentence } from '@lib/geo/countries';
import { droughtFacts } from '../drought/survey';
import type { Hotspot } from './parse';
import { ASAP_SITE } from './request';

function currentFacts({ major, comment }: Hotspot) {
  const droughtClass = major ? 'Major hotspot' : 'Hotspot';
  return {
    description: comment || undefined,
    measures: { droughtClass },
    agencyWord: `JRC assessment of farm production: ${droughtClass.toLowerCase()}`,
  };
}

export function toEvent(hotspot: Hotspot): HazardEvent {
  const { code, name, lat, lon } = countryByCode(hotspot.area)!;
  const place = countryInSentence(name);
  const ended = { description: `The monthly assessment no longer lists ${place} as a hotspot.` };
  return createReport({
    ...droughtFacts(hotspot),
    ...(hotspot.status === 'open' ? currentFacts(hotspot) : ended),
    source: 'asap',
    sourceUrl: ASAP_SITE,
    title: `Crop and pasture stress in ${place}`,
    lat,
    lon,
    placement: 'country',
    footprint: { countries: [code] },
    country: name,
  });
}
