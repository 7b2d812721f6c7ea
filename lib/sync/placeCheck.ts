// What stands behind "nothing reaches this place": which sources were heard, and when.
import { ageWords, servicesAt } from '@lib/catalog/nearbyWords';
import type { NamedPoint } from '@lib/geo/place';
import type { HazardType } from '@lib/model/event';
import { SOURCE_IDS, SOURCES, type Coverage, type SourceId, type TopicId } from '@lib/model/sources';
import { NO_ALL_CLEAR } from '@lib/model/tsunamiWording';
import { capitalised } from '@lib/util/text';
import { MINUTE } from '@lib/util/time';
import type { SourceState } from './poller';
import { failureLabel } from './status';

interface Topic {
  name: string;
  sources: readonly SourceId[];
  types: readonly HazardType[];
}

const TOPICS: readonly (Omit<Topic, 'sources'> & { id: TopicId })[] = [
  { id: 'tsunamis', name: 'Tsunami alerts', types: ['tsunami'] },
  { id: 'weather', name: 'Weather warnings', types: ['storm', 'flood', 'ice', 'other'] },
  { id: 'earthquakes', name: 'Earthquakes', types: ['earthquake'] },
  { id: 'cyclones', name: 'Cyclones', types: ['storm'] },
  { id: 'droughts', name: 'Droughts', types: ['drought'] },
];

function topicsAt(place: NamedPoint): Topic[] {
  const { inUs, coast } = servicesAt(place);
  const holds: Record<Coverage, boolean> = {
    everywhere: true,
    us: inUs,
    outsideUs: !inUs,
    servedCoasts: coast === 'served',
  };
  return TOPICS.map(({ id, ...topic }) => {
    const sources = SOURCE_IDS.filter((source) => {
      const coverage = SOURCES[source].topics?.[id];
      return coverage && holds[coverage];
    });
    return { ...topic, sources };
  }).filter(({ sources }) => sources.length > 0);
}

/** How long past its interval a source's last answer still speaks for the present. */
const OVERDUE_MS = 15 * MINUTE;

/** Worst first. */
const OUTCOMES = ['gap', 'waiting', 'checked'] as const;

export interface Finding {
  outcome: (typeof OUTCOMES)[number];
  words: string;
}

interface Facts {
  sources: readonly SourceState[];
  offline: boolean;
  enabledTypes: readonly HazardType[];
  /** A forecast or ShakeMap that could matter to the place is missing. */
  lacksDetails: boolean;
  now: number;
}

const heardMs = ({ lastSuccessAt }: SourceState) => (lastSuccessAt ? Date.parse(lastSuccessAt) : 0);

function checkSource(state: SourceState, { offline, now }: Facts): Finding {
  const { shortName, intervalMs } = SOURCES[state.source];
  const age = state.lastSuccessAt ? capitalised(ageWords(heardMs(state), now)) : 'Not checked';
  if (!state.enabled) return { outcome: 'gap', words: `${shortName} is off` };
  if (offline) return { outcome: 'gap', words: age };
  if (state.lastError) return { outcome: 'gap', words: failureLabel(state) };
  if (now - heardMs(state) <= intervalMs + OVERDUE_MS) return { outcome: 'checked', words: age };
  return state.status === 'ok' ? { outcome: 'gap', words: age } : { outcome: 'waiting', words: 'Checking…' };
}

/** A topic is only as well checked as the worst, and then the oldest, of its sources. */
function checkTopic({ sources, types }: Topic, facts: Facts): Finding {
  const hidden = types.filter((type) => !facts.enabledTypes.includes(type));
  if (hidden.length > 0) return { outcome: 'gap', words: hidden.length < types.length ? 'Partly hidden' : 'Hidden' };
  return facts.sources
    .filter(({ source }) => sources.includes(source))
    .sort((a, b) => heardMs(a) - heardMs(b))
    .map((state) => checkSource(state, facts))
    .reduce((worst, next) => (OUTCOMES.indexOf(next.outcome) < OUTCOMES.indexOf(worst.outcome) ? next : worst));
}

function verdictOn(name: string, findings: readonly Finding[], { offline, lacksDetails }: Facts) {
  const any = (outcome: Finding['outcome']) => findings.some((finding) => finding.outcome === outcome);
  if (offline)
    return {
      headline: `Cannot check ${name} while offline`,
      advice: 'Connect to the internet. Follow local officials.',
    };
  if (any('waiting')) return { headline: `Checking what reaches ${name}…`, advice: 'Some sources are yet to answer.' };
  if (!any('checked')) return { headline: `Could not check ${name}`, advice: NO_ALL_CLEAR };
  const isPartial = any('gap') || lacksDetails;
  return {
    headline: isPartial ? capitalised(`${name} is only partly checked`) : `Nothing is known to reach ${name}`,
    advice: NO_ALL_CLEAR,
  };
}

/** What to say of a place that nothing is known to reach. Only a full and fresh check says so. */
export function checkPlace(place: NamedPoint, facts: Facts) {
  const findings = topicsAt(place).map((topic) => ({
    topic: topic.name,
    sources: topic.sources.map((source) => SOURCES[source].shortName).join(', '),
    ...checkTopic(topic, facts),
  }));
  return { ...verdictOn(place.name, findings, facts), findings };
}
