import { MapNote } from '@components/map/MapNote';
import type { Overlay } from '@lib/map/overlay';

export function CoastKey({ dots }: { dots: readonly Overlay[] }) {
  return dots.length > 0 && <MapNote text="Coasts under tsunami alert" dots={dots} />;
}
