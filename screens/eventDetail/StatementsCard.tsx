import { Card } from '@components/ui/Card';
import { Tappable } from '@components/ui/Tappable';
import { Text } from '@components/ui/Text';
import type { HazardEvent } from '@lib/model/event';
import { SOURCES } from '@lib/model/sources';
import { SETS_NO_ALERT } from '@lib/model/tsunamiWording';
import { bulletinId, coastsServedBy } from '@lib/tsunami/news';
import { statementsAbout } from '@lib/tsunami/quakes';
import { useHazards } from '@stores/hazards';
import { colors } from '@theme/tokens';
import { useReadBulletin } from './useReadBulletin';

/** Quotes the warning centers on a quake, each with the coast that it speaks for. */
export function StatementsCard({ event }: { event: HazardEvent }) {
  const threads = useHazards((hazards) => hazards.threads);
  const read = useReadBulletin();
  const statements = event.type === 'earthquake' ? statementsAbout(event, threads) : [];
  if (statements.length === 0) return null;
  return (
    <Card title="From the tsunami centers">
      {statements.map(({ thread, bulletin }) => {
        const issuer = `${SOURCES[thread.center].shortName}, for ${coastsServedBy(thread)}`;
        const words = bulletin.statement ? `“${bulletin.statement}”` : SETS_NO_ALERT;
        return (
          <Tappable key={thread.id} label={`${issuer}: ${words}`} onPress={() => read(bulletinId(thread, bulletin))}>
            <Text variant="control" color={colors.accentText}>
              {issuer}
            </Text>
            <Text>{words}</Text>
          </Tappable>
        );
      })}
    </Card>
  );
}
