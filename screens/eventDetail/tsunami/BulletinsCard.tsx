import { BulletinTimeline } from '@components/news/BulletinTimeline';
import { byNewest } from '@lib/news/current';
import type { Dossier } from '@lib/tsunami/bulletin';
import { newsOfThread } from '@lib/tsunami/news';
import { useSetting } from '@stores/settings';
import { useReadBulletin } from '../useReadBulletin';

export function BulletinsCard({ dossier }: { dossier: Dossier }) {
  const units = useSetting('units');
  const items = dossier.threads
    .map((thread) => newsOfThread(thread, units))
    .flatMap((newest) => [newest, ...(newest.earlier ?? [])]);
  return <BulletinTimeline title="Bulletins" items={items.sort(byNewest)} onOpen={useReadBulletin()} />;
}
