import { showToast } from '@components/ui/toast/showToast';
import type { NamedPoint } from '@lib/geo/place';
import { NOT_SERVED } from '@lib/model/tsunamiWording';
import { serviceAt } from '@lib/tsunami/coast/shores';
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
