export const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type Severity = (typeof SEVERITIES)[number];

/** The one definition of the bands. Colours and marker sizes hang off these keys in the theme. */
export const BANDS: Record<Severity, { label: string; from: number }> = {
  minor: { label: 'Minor', from: 0 },
  moderate: { label: 'Moderate', from: 30 },
  severe: { label: 'Severe', from: 60 },
  extreme: { label: 'Extreme', from: 85 },
};

/** The score of an event whose source gives nothing to grade it by. */
export const UNGRADED_SCORE = 40;

/** Rounds once, before banding, so that the number shown and its colour always agree. */
export function wholeScore(rawScore: number): number {
  return rawScore > 100 ? 100 : rawScore > 0 ? Math.round(rawScore) : 0;
}

export function severityOf(score: number): Severity {
  if (score >= BANDS.extreme.from) return 'extreme';
  if (score >= BANDS.severe.from) return 'severe';
  return score >= BANDS.moderate.from ? 'moderate' : 'minor';
}
