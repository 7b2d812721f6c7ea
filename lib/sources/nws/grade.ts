import type { ReportFacts } from '@lib/events/report';
import type { NwsSeverity } from './parse';

const SEVERITY_SCORES: Record<NwsSeverity, number> = { Minor: 25, Moderate: 50, Severe: 75, Extreme: 95 };

/** The severity field calls a Tsunami Advisory "Moderate", so tsunamis score by their level. */
const TSUNAMI_SCORES = new Map([
  ['Tsunami Warning', 95],
  ['Tsunami Advisory', 75],
  ['Tsunami Watch', 50],
]);

export function gradeOf({ product, severity }: { product: string; severity?: NwsSeverity }): ReportFacts['grade'] {
  const byLevel = TSUNAMI_SCORES.get(product);
  if (byLevel) return { score: byLevel, working: `A ${product.toLowerCase()} scores ${byLevel}` };
  if (!severity) return undefined;
  const score = SEVERITY_SCORES[severity];
  return { score, working: `A weather alert rated ${severity} scores ${score}` };
}
