import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { Text } from '@components/ui/Text';
import { moment } from '@lib/format/time';
import { heightLabel } from '@lib/format/units';
import { capitalised, commaJoined, dotted } from '@lib/format/words';
import type { Dossier } from '@lib/tsunami/bulletin';
import { arrivalsOf } from '@lib/tsunami/overview';
import { arrivalWords } from '@lib/tsunami/wording';
import { useNow } from '@stores/clock';
import { useSetting } from '@stores/settings';
import { FigureRow } from './FigureRow';

export function ArrivalsCard({ dossier }: { dossier: Dossier }) {
  const now = useNow();
  const units = useSetting('units');
  const arrivals = arrivalsOf(dossier, now);
  if (arrivals.length === 0) return null;
  return (
    <Card title="Expected arrivals">
      <Text variant="caption">In your device’s time. The first wave may come early, and is often not the largest.</Text>
      <ShowMore items={arrivals}>
        {({ name, region, lat, lon, arrivalMs, forecastM }) => (
          <FigureRow
            key={`${name} ${lat} ${lon} ${arrivalMs}`}
            name={commaJoined(name, region)}
            detail={dotted(
              capitalised(arrivalWords(arrivalMs, now)),
              forecastM !== undefined && `about ${heightLabel(forecastM, units)}`,
            )}
            figure={moment(arrivalMs, now)}
          />
        )}
      </ShowMore>
    </Card>
  );
}
