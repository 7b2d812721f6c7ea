import { US_STATES } from '@lib/geo/usAreas';
import type { Stretch } from '@lib/model/bulletin';
import { lazy, memoizeWeak } from '@lib/util/memoize';
import { foldText } from '@lib/util/text';
import { boxHolds, type Ocean } from './areas';
import { ATLANTIC_CANADA, NAMED_WATERS } from './breakPoints';
import { breakPointKm, kmAlong, spanOfStates, type Span } from './coastLine';
import type { Shore } from './shores';

export type Cover = 'yes' | 'maybe' | 'no';

/** A stretch runs "between and including" its ends, so a town at a break point is on both sides of it. */
const AT_BREAK_POINT_KM = 8;
const ANYWHERE: Span = [0, Infinity];

const overlap = (a: Span, b: Span) => Math.max(a[0], b[0]) < Math.min(a[1], b[1]);

const locate = memoizeWeak((shore: Shore) => {
  const states = (/-([A-Z]{2})$/.exec(shore.area)?.[1] ?? ATLANTIC_CANADA).split(' ');
  const state = spanOfStates(shore.ocean, states) ?? ANYWHERE;
  const km = kmAlong(shore.ocean, shore, state);
  const span: Span = [Math.max(state[0], km - AT_BREAK_POINT_KM), Math.min(state[1], km + AT_BREAK_POINT_KM)];
  return { span, waters: NAMED_WATERS.find(({ boxes }) => boxes.some((box) => boxHolds(box, shore))) };
});

/** Where each end may lie: at one point if it is placed or recognised, or else somewhere in its state. */
function endsOf({ name, zones, ends }: Stretch, ocean: Ocean): Span[] {
  const names = name.replace(/^.*\b(including|from) /i, '').split(/\s+to\s+/i);
  const zonedStates = lazy(() =>
    [...new Set(zones.map((zone) => zone.slice(0, 2)))]
      .map((state) => spanOfStates(ocean, [state]))
      .filter((span) => span !== undefined)
      .sort((a, b) => a[0] - b[0] || a[1] - b[1]),
  );
  return [0, -1].map((side) => {
    const end = names.length === 2 ? names.at(side)! : '';
    const km = breakPointKm(ocean, end) ?? (ends && kmAlong(ocean, ends.at(side)!, ANYWHERE));
    if (km !== undefined) return [km, km];
    const named = US_STATES.filter((state) => end.includes(`, ${state.name}`)).map(({ code }) => code);
    return spanOfStates(ocean, named) ?? zonedStates().at(side) ?? ANYWHERE;
  });
}

function measure(stretch: Stretch, ocean: Ocean) {
  const [first, last] = endsOf(stretch, ocean) as [Span, Span];
  const sure: Span = [Math.min(first[1], last[1]), Math.max(first[0], last[0])];
  const possible: Span = [Math.min(first[0], last[0]), Math.max(first[1], last[1])];
  return { sure, possible, wording: `${foldText(stretch.name)} ${stretch.zones.join(' ')}` };
}

const extents = {
  pacific: memoizeWeak((stretch: Stretch) => measure(stretch, 'pacific')),
  atlantic: memoizeWeak((stretch: Stretch) => measure(stretch, 'atlantic')),
};

/** Whether a stretch of the US or Canadian mainland coast takes in a shore on that coast. */
export function stretchCover(stretch: Stretch, shore: Shore): Cover {
  const { sure, possible, wording } = extents[shore.ocean](stretch);
  const { span, waters } = locate(shore);
  if (waters?.called.test(wording)) return 'yes';
  if (overlap(span, sure)) return waters?.apart ? 'no' : 'yes';
  return overlap(span, possible) ? 'maybe' : 'no';
}
