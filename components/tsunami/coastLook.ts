import type { Overlay } from '@lib/map/overlay';
import type { Dossier } from '@lib/tsunami/bulletin';
import { alertedPoints } from '@lib/tsunami/coast/outline';
import { severityOfDanger, type Danger } from '@lib/tsunami/levels';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';

export const dangerFill = (danger: Danger) => bandLook[severityOfDanger(danger)].fill;

/** Colours for a banner or card that is filled with a level. A doubt looks like a watch. */
export function panelLook(danger: Danger = { level: 'watch' }) {
  const severity = severityOfDanger(danger);
  return { fill: severity === 'extreme' ? colors.danger : bandLook[severity].fill, onFill: bandLook[severity].onFill };
}

export const coastOverlays = (dossier: Dossier | undefined): Overlay[] =>
  (dossier ? alertedPoints(dossier) : []).map((point) => ({
    kind: 'dot',
    centre: point,
    severity: severityOfDanger(point),
  }));
