import type { LatLon } from '@lib/geo/distance';
import type { Severity } from '@lib/model/severity';
import { onScreen, pointOf, shortWay, type Point, type Viewport } from './viewport';

/** A spot under the markers, in a band's colour. */
export interface Dot {
  centre: LatLon;
  severity: Severity;
}

const DOT_GAP = 13;

/** Leaves out each dot that a later one would overlap, so the worst must come last. */
export function spaceDots(dots: readonly Dot[], worldWidth: number): Dot[] {
  const taken: Point[] = [];
  function takesRoom({ centre }: Dot): boolean {
    const { x, y } = pointOf(centre);
    const isFree = taken.every((dot) => Math.hypot(shortWay(dot.x - x), dot.y - y) * worldWidth >= DOT_GAP);
    if (isFree) taken.push({ x, y });
    return isFree;
  }
  return [...dots].reverse().filter(takesRoom).reverse();
}

export const dotsInView = (dots: readonly Dot[], viewport: Viewport) =>
  dots.filter(({ centre }) => {
    const { x, y } = onScreen(pointOf(centre), viewport);
    return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
  });
