import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { moment } from '@lib/format/time';
import { heightLabel } from '@lib/format/units';
import type { Dossier, ObservedWave } from '@lib/tsunami/bulletin';
import { wavesOf } from '@lib/tsunami/overview';
import { currentTime } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { FigureRow } from './FigureRow';

function Readings({ title, note, waves }: { title: string; note: string; waves: readonly ObservedWave[] }) {
  const units = useSetting('units');
  if (waves.length === 0) return null;
  return (
    <Card title={title}>
      <Text variant="caption">{note}</Text>
      <ShowMore items={waves}>
        {({ name, timeMs, heightM }) => (
          <FigureRow
            key={name}
            name={name}
            detail={timeMs === undefined ? undefined : moment(timeMs, currentTime())}
            figure={heightLabel(heightM, units)}
          />
        )}
      </ShowMore>
    </Card>
  );
}

export function WavesCard({ dossier }: { dossier: Dossier }) {
  const waves = wavesOf(dossier);
  return (
    <>
      <Readings
        title="Observed at the coast"
        note="Height above the tide. Waves on nearby shores can be larger."
        waves={waves.filter(({ deepSea }) => !deepSea)}
      />
      <Readings
        title="Deep-sea buoys"
        note="A tsunami is low in the open ocean and grows as it nears land."
        waves={waves.filter(({ deepSea }) => deepSea)}
      />
    </>
  );
}
