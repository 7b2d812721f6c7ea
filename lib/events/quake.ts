const SMALLEST_WITH_RADIUS = 3;

export function impactRadiusKm(magnitude: number | undefined): number | undefined {
  return magnitude !== undefined && magnitude >= SMALLEST_WITH_RADIUS ? 10 ** (0.5 * magnitude - 1.8) : undefined;
}

/** How much of the 1.0 to 10.0 scale bar is filled, from 0 to 1. */
export function magnitudeFill(magnitude: number): number {
  return Math.min(1, Math.max(0, (magnitude - 1) / 9));
}

export const magnitudeLabel = (magnitude: number) => `M ${magnitude.toFixed(1)}`;
