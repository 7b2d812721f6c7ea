import type { LatLon } from '@lib/geo/distance';
import { US_STATES } from '@lib/geo/usAreas';
import type { Stretch } from '@lib/model/bulletin';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import type { Ocean } from './areas';
import { ATLANTIC_CANADA } from './breakPoints';
import { breakPointKm, kmAlong, spanOfStates, type Span } from './coastLine';
import { namesWaters, watersAt } from './namedWaters';
import { phrasesOf } from './placeNames';
import type { Shore } from './shores';

export type Cover = 'yes' | 'maybe' | 'no';

/** A stretch runs "between and including" its ends, so a town at a break point is on both sides of it. */
const AT_BREAK_POINT_KM = 8;
const ANYWHERE: Span = [0, Infinity];
const NOWHERE: Span = [0, 0];

const overlap = (a: Span, b: Span) => Math.max(a[0], b[0]) < Math.min(a[1], b[1]);

const stateNames = lazy(() =>
  [...US_STATES, { code: 'BC', name: 'British Columbia' }].map(({ code, name }) => ({ code, name: foldText(name) })),
);
const isState = (phrase: string) => stateNames().some(({ name }) => name === phrase);

function statesIn(words: string): string[] {
  const folded = foldText(words);
  return stateNames().flatMap(({ code, name }) => (folded.includes(name) ? code : []));
}

const locate = memoizeWeak((shore: Shore) => {
  const states = (/-([A-Z]{2})$/.exec(shore.area)?.[1] ?? ATLANTIC_CANADA).split(' ');
  const state = spanOfStates(shore.ocean, states) ?? ANYWHERE;
  const km = kmAlong(shore.ocean, shore, state);
  const span: Span = [Math.max(state[0], km - AT_BREAK_POINT_KM), Math.min(state[1], km + AT_BREAK_POINT_KM)];
  return { span, state };
});

interface Extent {
  /** The outer coast that the stretch surely takes in, and that it may. */
  sure: Span;
  possible: Span;
  /** Its named parts lie in the states along here. */
  around: Span;
}

/** Each end lies at one point if it is placed or recognised, or else somewhere in its state. */
function betweenEnds(names: readonly string[], zoned: string[], { ends }: Stretch, ocean: Ocean): Extent {
  const zonedSpans = zoned
    .map((state) => spanOfStates(ocean, [state]))
    .filter((span) => span !== undefined)
    .sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const [first, last] = [0, -1].map((side): Span => {
    const end = names.length === 2 ? names.at(side)! : '';
    const km = breakPointKm(ocean, end) ?? (ends && kmAlong(ocean, ends.at(side)!, ANYWHERE));
    if (km !== undefined) return [km, km];
    return spanOfStates(ocean, statesIn(end.replace(/^[^,]*/, ''))) ?? zonedSpans.at(side) ?? ANYWHERE;
  }) as [Span, Span];
  const possible: Span = [Math.min(first[0], last[0]), Math.max(first[1], last[1])];
  return { sure: [Math.min(first[1], last[1]), Math.max(first[0], last[0])], possible, around: possible };
}

/** A state's name beside a list of zones may mean only some of its coast. */
function withoutEnds(zoned: string[], { name }: Stretch, ocean: Ocean): Extent {
  const states = spanOfStates(ocean, zoned) ?? spanOfStates(ocean, statesIn(name));
  const around = states ?? ANYWHERE;
  const possible = phrasesOf(name).every(isState) ? around : NOWHERE;
  return { sure: states && zoned.length === 0 ? possible : NOWHERE, possible, around };
}

function measure(stretch: Stretch, ocean: Ocean) {
  const { name, parts = '', zones, ends } = stretch;
  const names = name.replace(/^.*\b(including|from) /i, '').split(/\s+to\s+/i);
  const zoned = [...new Set(zones.map((zone) => zone.slice(0, 2)))];
  const hasEnds = names.length > 1 || ends !== undefined;
  const named = phrasesOf(parts || (hasEnds ? '' : name));
  return {
    ...(hasEnds ? betweenEnds(names, zoned, stretch, ocean) : withoutEnds(zoned, stretch, ocean)),
    hasUnknownPart: named.some((phrase) => !isState(phrase) && !namesWaters(phrase)),
    wording: `${foldText(`${name} ${parts}`)} ${zones.join(' ')}`,
  };
}

const extents = {
  pacific: memoizeWeak((stretch: Stretch) => measure(stretch, 'pacific')),
  atlantic: memoizeWeak((stretch: Stretch) => measure(stretch, 'atlantic')),
};

/** Whether a stretch of the US or Canadian mainland coast takes in a place's shore on that coast. */
export function stretchCover(stretch: Stretch, shore: Shore, place: LatLon = shore): Cover {
  const { sure, possible, around, hasUnknownPart, wording } = extents[shore.ocean](stretch);
  const { span, state } = locate(shore);
  const waters = watersAt(place, shore);
  // Each side of a strait or an estuary is alerted with its own state.
  if (waters?.called.test(wording) && (waters.inner || overlap(state, around))) return 'yes';
  if (!waters?.inner && overlap(span, possible)) return overlap(span, sure) ? 'yes' : 'maybe';
  return hasUnknownPart && overlap(state, around) ? 'maybe' : 'no';
}
