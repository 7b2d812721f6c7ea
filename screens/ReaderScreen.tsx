import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { EmptyState } from '@components/ui/EmptyState';
import { IconButton } from '@components/ui/IconButton';
import { share } from '@components/ui/share';
import { StackPage } from '@components/ui/StackPage';
import type { StackRoutes } from '@hooks/routes';
import { findNews, newsShareMessage } from '@lib/catalog/news';
import { newsOfThread } from '@lib/tsunami/news';
import { useHazards } from '@stores/hazards';
import { useSetting } from '@stores/settings';
import { Article } from './reader/Article';
import { ReaderBar } from './reader/ReaderBar';

/** The item being read. It stays up if a refresh drops it from the list. */
function useReaderState(id: string) {
  const news = useHazards((hazards) => hazards.news);
  const threads = useHazards((hazards) => hazards.threads);
  const units = useSetting('units');
  // An event's sheet links to bulletins from before the day range too.
  const found = useMemo(
    () => findNews([...news, ...threads.map((thread) => newsOfThread(thread, units))], id),
    [news, threads, units, id],
  );
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);
  return found ?? last;
}

const TITLES = { report: 'Report', alert: 'Alert', tsunami: 'Bulletin' };

export function ReaderScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Reader'>) {
  const found = useReaderState(route.params.id);
  if (!found) {
    return (
      <StackPage title="News">
        <EmptyState
          icon="newspaper"
          title="This item is no longer on the device"
          advice="Go back to News for the latest."
        />
      </StackPage>
    );
  }
  const { item } = found;
  const open = (id: string) => navigation.setParams({ id });
  return (
    <StackPage
      key={item.id}
      title={[TITLES[item.kind], item.number].filter(Boolean).join(' ')}
      action={<IconButton icon="ios-share" label="Share" onPress={() => share(newsShareMessage(found))} />}
      footer={<ReaderBar {...found} onOpen={open} />}
    >
      <Article {...found} onOpen={open} />
    </StackPage>
  );
}
