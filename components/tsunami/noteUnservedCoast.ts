import { showToast } from '@components/ui/toast/showToast';
import type { NamedPoint } from '@lib/places/place';
import { serviceAt } from '@lib/tsunami/coast/service';
import { NOT_SERVED } from '@lib/tsunami/wording';
import { statusColors } from '@theme/severity';

/** Says so at the moment a place is chosen, if no tsunami alert can ever come for it. */
export function noteUnservedCoast(place: NamedPoint): void {
  if (serviceAt(place) !== 'unserved') return;
  showToast({
    important: true,
    icon: 'tsunami',
    color: statusColors.caution,
    title: `No tsunami alerts for ${place.name}`,
    detail: NOT_SERVED,
  });
}
