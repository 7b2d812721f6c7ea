import { MapNote } from '@components/map/MapNote';
import type { Dot } from '@lib/map/dots';
import type { TsunamiMessages } from '@lib/model/bulletin';
import { severityOfDanger, type Danger } from '@lib/model/tsunamiLevels';
import { alertedPoints } from '@lib/tsunami/coast/outline';
import { bandLook } from '@theme/severity';
import { colors } from '@theme/tokens';

export const dangerFill = (danger: Danger) => bandLook[severityOfDanger(danger)].fill;

/** Colours for a banner or card that is filled with a level. A doubt looks like a watch. */
export function panelLook(danger: Danger = { level: 'watch' }) {
  const severity = severityOfDanger(danger);
  return { fill: severity === 'extreme' ? colors.danger : bandLook[severity].fill, onFill: bandLook[severity].onFill };
}

export const coastDots = (messages: TsunamiMessages | undefined): Dot[] =>
  (messages ? alertedPoints(messages) : []).map((point) => ({
    centre: point,
    severity: severityOfDanger(point),
  }));

export function CoastKey({ dots }: { dots: readonly Dot[] }) {
  return dots.length > 0 && <MapNote text="Coasts under tsunami alert" dots={dots} />;
}
