import type { ReportFacts } from '@lib/events/report';
import type { NwsSeverity } from './parse';

const SEVERITY_SCORES: Record<NwsSeverity, number> = { Minor: 25, Moderate: 50, Severe: 75, Extreme: 95 };

export function gradeOf({ severity }: { severity?: NwsSeverity }): ReportFacts['grade'] {
  if (!severity) return undefined;
  const score = SEVERITY_SCORES[severity];
  return { score, working: `A weather alert rated ${severity} scores ${score}` };
}
