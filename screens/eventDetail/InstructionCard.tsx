import { Prose } from '@components/news/Prose';
import { Card } from '@components/ui/Card';
import type { HazardEvent } from '@lib/events/model';
import { bandLook } from '@theme/severity';
import { translucent } from '@theme/tokens';

export function InstructionCard({ event }: { event: HazardEvent }) {
  if (!event.instruction || event.status === 'closed') return null;
  return (
    <Card title="Official instructions" style={{ borderColor: translucent(bandLook[event.severity].fill, 0.6) }}>
      <Prose text={event.instruction} />
    </Card>
  );
}
