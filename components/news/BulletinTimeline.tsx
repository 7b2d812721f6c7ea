import { Card } from '@components/ui/Card';
import { ShowMore } from '@components/ui/ShowMore';
import { TimelineRow } from '@components/ui/TimelineRow';
import type { NewsItem } from '@lib/model/news';
import { dotted } from '@lib/util/text';
import { zonedMoment } from '@lib/util/time';
import { currentTime } from '@stores/clock';
import { newsLook } from './NewsLabel';

export function BulletinTimeline({
  title,
  items,
  onOpen,
}: {
  title: string;
  items: readonly NewsItem[];
  onOpen: (id: string) => void;
}) {
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      <ShowMore items={items}>
        {(item, isLast) => (
          <TimelineRow
            key={item.id}
            color={newsLook(item).edge}
            title={item.title}
            detail={dotted(
              item.label,
              `${item.source} no. ${item.number}`,
              zonedMoment(Date.parse(item.publishedAt), currentTime()),
            )}
            isLast={isLast}
            onPress={() => onOpen(item.id)}
          />
        )}
      </ShowMore>
    </Card>
  );
}
