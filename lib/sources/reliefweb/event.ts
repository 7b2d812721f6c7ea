import { createReport } from '@lib/events/report';
import { countryByCode, countryInSentence } from '@lib/geo/countries';
import type { HazardEvent } from '@lib/model/event';
import type { Disaster } from './items';

const MONTH =
  /(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|(?:Nov|Dec)(?:ember)?)\.?/
    .source;
const DATE = String.raw`(?:${MONTH}(?:[-–/]${MONTH})?,? )?(?:19|20)\d\d`;
/** A date or a span of dates, with whatever joins it to the subject. */
const DATE_ENDING = new RegExp(String.raw`[\s:;,|(–—-]+${DATE}(?: ?[-–/] ?(?:${DATE}|\d\d))?\)?$`);
const NAMED_STORM = /\b(?:Typhoon|Hurricane|Cyclone|Storm|Depression) (?!Surge|Storm)([A-Z][\w-]+)$/;
const HAZARD_WORD =
  / (?:Flash|Flood|Flooding|Landslide|Mudslide|Avalanche|Tsunami|Earthquake|Drought|Eruption|Activity|Wave|Surge|Fire|Wildfire|Rain|Wind|Weather|Snowfall|Local|Storm(?! [A-Z]))s?\b/g;

/** "Tanzania: Floods and Landslides - Mar 2026" is about "Floods and landslides". */
function subjectOf(name: string): string {
  const subject = name.replace(DATE_ENDING, '').replace(/^[^:]+: +/, '');
  return subject.replace(HAZARD_WORD, (word) => word.toLowerCase());
}

export function toEvent(disaster: Disaster): HazardEvent {
  const { glide, type, countries, startedMs, status = 'open' } = disaster;
  const country = countryByCode(countries[0]!)!;
  const { lat, lon } = disaster.position ?? country;
  const updatedMs = Math.max(startedMs, disaster.updatedMs ?? startedMs);
  const subject = subjectOf(disaster.name);
  const stormName = type === 'storm' ? NAMED_STORM.exec(subject)?.[1] : undefined;
  return createReport({
    source: 'reliefweb',
    sourceId: glide,
    sourceUrl: disaster.url,
    type,
    title: stormName || subject.includes(country.name) ? subject : `${subject} in ${countryInSentence(country.name)}`,
    description: disaster.summary || undefined,
    status,
    startedMs,
    updatedMs,
    activeMs: type === 'earthquake' ? startedMs : updatedMs,
    ongoing: type === 'drought' && status === 'open',
    lat,
    lon,
    placement: 'country',
    footprint: { countries },
    country: country.name,
    glide: glide.slice(0, glide.lastIndexOf('-')),
    stormName,
  });
}
